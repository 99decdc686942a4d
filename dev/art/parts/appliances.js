import {
  CANE,
  darker,
  GLASS,
  gleam,
  groundShadow,
  INK,
  lighter,
  shade,
  STEEL,
  WHITE,
} from '../colors.js';
import {
  across,
  bothSides,
  dot,
  downward,
  line,
  move,
  oval,
  rect,
  ring,
  shape,
  slab,
  spread,
  times,
  turn,
} from '../svg.js';

const DISPLAY = '#7fe3d0';

const casing = (width, height, paint) => [
  groundShadow(width),
  bothSides(rect(width / 2 - 11, -3, 6, 3, INK, 1)),
  slab(-height, width, height - 2, across(lighter(paint, 0.22), darker(paint, 0.08)), width / 14),
];

const knob = (x, y, radius) => [
  dot(x, y, radius, STEEL),
  dot(x, y, radius * 0.75, WHITE),
  line(`M${x} ${y}v${-radius * 0.6}`, INK, 0.5),
];

export const fridge = ({ random, pop, accent }) => [
  casing(68, 170, random.pick([pop, '#9c2f45', '#3c6d9c', '#7fb8ad'])),
  slab(-116, 68, 2, shade(0.45)),
  line('M-26-146v22M-26-106v36', WHITE, 2.6),
  line('M28-160v36M28-106v90', gleam(0.2), 3),
  move(
    6,
    -98,
    turn(6, [
      slab(0, 16, 20, WHITE),
      line('M-5 8H5M-5 12H5M-5 16H1', STEEL, 0.9),
      dot(0, 1, 2.4, accent),
    ]),
  ),
  dot(12, -140, 3.2, accent),
];

export const washingMachine = ({ pop }) => [
  casing(62, 86, '#f6fafc'),
  line('M-30-69H30M-30-10H30', STEEL, 0.6),
  rect(-26, -80, 16, 7, '#dbe6ec', 1.5),
  knob(0, -77, 4.6),
  rect(10, -80, 16, 7, INK, 1.5),
  line('M13-76.5h4m3 0h3', DISPLAY, 1.6),
  dot(0, -40, 23, across('#e8eef2', '#9fb0bd')),
  dot(0, -40, 19, INK),
  dot(0, -40, 15.5, downward('#35597a', '#6fb4d6')),
  shape('M-15-37q7-7 15-1t15 0A15.3 15.3 0 0 1-15-37Z', lighter(pop)),
  line('M-11-45a12 12 0 0 1 9-7', gleam(0.7), 1.8),
];

export const microwave = ({ pop }) => [
  casing(52, 32, pop),
  rect(-23, -29, 35, 24, INK, 2),
  rect(-20, -26, 26, 18, downward('#8a6a45', '#f0c679'), 1.5),
  shape('M-14-15H0Q-1-10-5-10H-9Q-13-10-14-15Z', WHITE),
  shape('M-20-12v-6l8-8h6Z', gleam(0.2)),
  line('M9-25V-9', STEEL, 1.4),
  rect(14.5, -28, 9, 4.5, INK, 1),
  line('M16.5-25.7h1.5m2 0h1.5', DISPLAY, 1.2),
  [-18, -9.5].map((y) => knob(19, y, 3.2)),
];

export const airCooler = ({ pop }) => [
  casing(60, 102, '#f8f6ee'),
  slab(-102, 60, 16, pop, 4),
  [-16, 0, 16].map((x) => knob(x, -94, 4)),
  slab(-81, 50, 48, INK, 5),
  move(0, -57, [
    times(5, (index) => turn(index * 72, oval(3, -11, 6.5, 10, lighter(pop)))),
    dot(0, 0, 4.5, WHITE),
  ]),
  spread(8, -77, -37, (y) => slab(y, 50, 1.2, gleam(0.85))),
  slab(-26, 7, 18, GLASS, 3.5),
  slab(-18, 7, 10, '#3d9bd0', 3.5),
  bothSides(spread(4, -23, -11, (y) => line(`M11 ${y}h12`, CANE, 1))),
];

export const geyser = ({ pop }) => [
  line('M-7 0v16h-8M7 0v16h8', STEEL, 2),
  rect(-17, -46, 40, 50, shade(), 14),
  slab(-48, 40, 50, across('#ffffff', '#e4ecef'), 14),
  ring(0, -20, 6, pop, 2),
  dot(0, -7, 1.5, '#e5533d'),
];
