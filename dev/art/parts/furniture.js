import {
  BRASS,
  CANE,
  CREAM,
  darker,
  GLASS,
  gleam,
  groundShadow,
  INK,
  lighter,
  MARIGOLD,
  shade,
  WHITE,
} from '../colors.js';
import {
  arch,
  bothSides,
  dot,
  downward,
  line,
  move,
  oval,
  rect,
  shape,
  slab,
  times,
} from '../svg.js';
import { books, ornament } from './decor.js';
import { caneChair, splayedLegs } from './seating.js';

const tableTop = (height, width, wood) => [
  shape(`M${-width / 2} ${-height}l9-9H${width / 2 - 9}l9 9Z`, lighter(wood)),
  slab(-height, width, 5, wood, 1),
];

export const chaiGlass = [
  shape('M-3.5-10h7L2.5 0h-5Z', WHITE),
  shape('M-2.7-7h5.4L2-1H-2Z', '#c58a52'),
];

export const roundTable = ({ wood }, radius = 40, height = 38) => [
  groundShadow(radius * 1.8),
  line(`M0-7V${-height}`, darker(wood, 0.3), 3.5),
  splayedLegs(radius * 0.75, height, wood),
  oval(0, 3 - height, radius, radius / 4.5, darker(wood, 0.1)),
  oval(0, -height, radius, radius / 4.5, lighter(wood)),
];

const trunkTable = ({ wood }) => [
  groundShadow(92),
  slab(-32, 86, 31, darker(wood, 0.1), 2),
  tableTop(34, 90, wood),
  bothSides(rect(27, -34, 4, 33, BRASS)),
  slab(-31, 7, 10, BRASS, 2),
];

const plankTable = ({ wood }) => [
  groundShadow(96),
  splayedLegs(42, 32, wood),
  tableTop(34, 100, wood),
];

export const coffeeTable = (look) => [
  look.random.pick([roundTable, trunkTable, plankTable])(look),
  move(-14, -38, ornament(look), 0.8),
  [12, 23].map((x) => move(x, -37, chaiGlass)),
];

export const fruitBowl = ({ pop }) => [
  [-8, 8, 0].map((x) => oval(x, x ? -10 : -13, 6, 5, x ? MARIGOLD : '#f6cd4c')),
  shape('M-17-9H17Q14 0 6 0H-6Q-14 0-17-9Z', pop),
];

export const diningTable = (look) => [
  groundShadow(160),
  [-28, 28].map((x) => move(x, -10, caneChair(look))),
  bothSides([
    line('M88-1 84-46 90-96M52-1 55-44H84', look.wood, 4),
    rect(50, -52, 35, 7, look.accent, 3.5),
  ]),
  splayedLegs(62, 70, look.wood),
  tableTop(72, 140, look.wood),
  shape('M-13-81h26l3 9v17l-16 7-16-7v-17Z', CREAM),
  move(0, -75, fruitBowl(look)),
];

export const desk = ({ wood, feature }) => [
  groundShadow(104),
  splayedLegs(47, 70, wood),
  slab(-68, 96, 15, darker(wood, 0.1), 2),
  bothSides([rect(2, -65, 42, 10, feature, 1), dot(23, -60, 1.6, BRASS)]),
  tableTop(72, 108, wood),
];

export const sideboard = ({ wood, random, accent }, doors = 4) => {
  const width = doors * 38 + 6;
  const front = random.pick([CANE, WHITE, lighter(wood), lighter(accent)]);
  return [
    groundShadow(width),
    splayedLegs(width / 2 - 5, 14, wood),
    slab(-50, width, 38, wood, 2),
    shape(`M${-width / 2}-49l4-6H${width / 2 - 4}l4 6Z`, lighter(wood)),
    times(doors, (index) =>
      move(22 - width / 2 + index * 38, 0, [
        slab(-45, 35, 29, front, 2),
        slab(-40, 10, 1.8, darker(BRASS), 1),
      ]),
    ),
  ];
};

export const bookshelf = (look) => [
  groundShadow(80),
  slab(-182, 78, 182, look.wood, 2),
  times(5, (shelf) => {
    const side = shelf % 2 ? 1 : -1;
    return move(0, -8 - shelf * 35, [
      slab(-30, 70, 30, downward(darker(look.wood, 0.45), darker(look.wood, 0.2))),
      move(side * 15, 0, books(look, 7)),
      move(side * -20, 0, ornament(look), 0.75),
    ]);
  }),
];

export const wardrobe = ({ wood, random, accent }, doors = 3) => {
  const width = doors * 42 + 6;
  const front = random.pick([lighter(wood, 0.15), lighter(accent, 0.5), CREAM]);
  const inlay = random.pick([
    move(0, -52, arch(27, 140, CANE)),
    slab(-192, 28, 140, shade(0.08), 2),
    slab(-128, 40, 26, darker(wood)),
  ]);
  const mirror = [
    slab(-194, 30, 144, downward(GLASS, WHITE), 2),
    line('M-8-150 8-170M-8-138 8-158', gleam(0.8), 2),
  ];
  return [
    groundShadow(width),
    rect(-width / 2, -203, width + 6, 200, shade()),
    slab(-206, width, 206, wood, 2),
    slab(-210, width + 6, 6, darker(wood), 2),
    times(doors, (index) =>
      move(24 - width / 2 + index * 42, 0, [
        slab(-201, 40, 158, front, 1),
        index === 1 && doors > 2 ? mirror : inlay,
        slab(-40, 40, 32, front, 1),
        line(`M${index ? -17 : 17}-124v18M-6-26H6`, INK, 1.6),
      ]),
    ),
  ];
};
