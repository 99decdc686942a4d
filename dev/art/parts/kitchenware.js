import {
  BRASS,
  CLAY,
  darker,
  gleam,
  INK,
  lighter,
  MARIGOLD,
  shade,
  STEEL,
  WHITE,
} from '../colors.js';
import {
  across,
  bothSides,
  dot,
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
import { mandala } from './decor.js';

export const POLISHED = across('#f3f7f9', '#93a5b3');

export const cooker = () => [
  line('M12-17H33M12-21l21 2M-13-17h-5', INK, 2.8),
  shape('M-14-19H14V-4Q14 0 10 0H-10Q-14 0-14-4Z', POLISHED),
  shape('M-14-20Q0-28 14-20Z', POLISHED),
  slab(-20.5, 30, 2, darker(STEEL), 1),
  slab(-28, 2.4, 4.5, darker(STEEL)),
  slab(-31, 4.6, 4, INK, 1.4),
  line('M-9.5-15V-5', gleam(0.9), 1.6),
  line('M-1-34q-3-3 0-6t0-5M3-34q3-3 1-6', gleam(0.85), 1.2),
];

export const mixer = ({ pop }) => [
  bothSides(rect(6, -1.5, 4, 1.5, INK, 0.5)),
  line('M-7.5-17h15L11-3H-11Z', WHITE, 3, WHITE),
  shape('M-11.7-6.5h23.4l.8 3.5q0 1.8-2 1.8h-21q-2 0-2-1.8Z', pop),
  dot(0, -11, 3.6, pop),
  line('M0-11l1.5-2', WHITE, 0.8),
  line('M8-38h5q2 0 1.5 3L13-28H7', INK, 1.8),
  shape('M-9-40H9L6.5-21h-13Z', POLISHED),
  line('M-5.5-37-4-25', gleam(0.9), 1.1),
  slab(-22, 15, 4, INK, 1),
  shape('M-8-41Q0-49 8-41Z', lighter(pop, 0.4)),
  slab(-41.5, 20, 2, pop, 1),
];

export const stove = [
  bothSides([rect(22, -3, 4, 3, INK), line('M7-11H25M10-11v3M22-11v3', INK, 1.5)]),
  slab(-8, 62, 6, INK, 2),
  bothSides(dot(9, -5, 1.7, STEEL)),
];

export const matka = [
  dot(0, -14, 14, CLAY),
  slab(-31, 14, 6, darker(CLAY), 2),
  line('M-12-17q12 5 24 0', gleam(0.7), 1.2),
  oval(0, -31, 9, 1.8, STEEL),
];

export const spiceJars = ({ random }, count) =>
  times(count, (index) => {
    const height = random.int(12, 19);
    return move((index - (count - 1) / 2) * 13, 0, [
      slab(-height, 10, height, '#eaf4f3', 2),
      slab(
        4 - height,
        8,
        height - 5,
        random.pick([MARIGOLD, '#c7402d', '#7c9a48', '#8a5a3a', '#edd29a']),
        1.5,
      ),
      slab(-height - 2, 10, 3, BRASS, 1),
    ]);
  });

export const ladleRail = [
  line('M-24 0H24', INK, 1.4),
  spread(4, -17, 17, (x, index) => {
    const metal = index % 2 ? BRASS : darker(STEEL, 0.25);
    return [line(`M${x} 0v20`, metal, 1.4), oval(x, 21 + index, 3.6, 4.5, metal)];
  }),
];

export const tap = line('M0 0V-22a7 7 0 0 1 14 0v3M0-7H-6', darker(STEEL, 0.3), 2.6);

export const dinnerSet = (look) => {
  const bowl = [
    shape('M-11-9H11Q10 0 4 0H-4Q-10 0-11-9Z', across(WHITE, '#e4dccd')),
    slab(-9.5, 23, 2, look.pop, 1),
  ];
  const plate = [
    dot(1, 0.5, 26, shade()),
    dot(0, 0, 26, WHITE),
    ring(0, 0, 24.5, look.pop, 2),
    times(20, (index) => turn(index * 18, dot(0, -20, 1.1, look.pop))),
    move(0, 0, mandala(look), 0.7),
  ];
  return [
    bothSides(move(23, -21, plate, 0.72)),
    move(0, -29, plate),
    [-4, 0, 4].map((y) => move(-27, y, bowl)),
    move(0, 6, bowl),
    [21, 35].map((x) =>
      move(x, 5, [
        ring(5, -6, 2.8, look.pop, 1.3),
        slab(-11, 10, 11, look.pop, 2.5),
        slab(-8, 10, 1.4, WHITE),
      ]),
    ),
  ];
};
