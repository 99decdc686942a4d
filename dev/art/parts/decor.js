import {
  BRASS,
  CANE,
  CREAM,
  darker,
  GLASS,
  gleam,
  INK,
  LEAVES,
  MARIGOLD,
  shade,
  WHITE,
} from '../colors.js';
import {
  arch,
  dot,
  downward,
  line,
  move,
  rect,
  ring,
  shape,
  slab,
  spread,
  times,
  turn,
} from '../svg.js';
import { leaf, tablePlant } from './plants.js';

export const books = ({ random, fabric, accent, pop, feature }, count = 5) =>
  times(count, (index) => {
    const height = random.int(17, 25);
    return move((index - (count - 1) / 2) * 5.4, 0, [
      slab(-height, 5, height, random.pick([fabric, accent, pop, feature, CREAM]), 0.6),
      slab(4 - height, 3, 1.5, gleam(0.7)),
    ]);
  });

export const vase = ({ pop, accent }) => [
  spread(4, -24, 24, (angle) =>
    move(0, -14, turn(angle, [line('M0 0V-17', LEAVES[1], 0.8), dot(0, -18, 3.2, accent)])),
  ),
  shape('M-3-18h6v4C11-9 8 0 4 0H-4C-8 0-11-9-3-14Z', pop),
];

export const ornament = (look) => look.random.pick([books, vase, tablePlant])(look);

export const mandala = ({ pop, accent, fabric }) => [
  times(12, (index) => turn(index * 30, leaf(20, 5, index % 2 ? pop : fabric))),
  times(12, (index) => turn(index * 30 + 15, dot(0, -19, 1.4, accent))),
  dot(0, 0, 5.5, accent),
];

const PRINTS = [
  mandala,
  ({ accent, pop, fabric }) => [
    dot(7, -11, 8, accent),
    shape('M-20 24V4Q-8-10 4 6T20 4V24Z', pop),
    shape('M-20 24V16Q4 2 20 16V24Z', fabric),
  ],
  ({ pop, accent }) => [
    [-70, 70, -36, 36, 0].map((angle, index) =>
      move(0, 8, turn(angle, leaf(21 + index, 8, index % 4 < 2 ? pop : accent))),
    ),
    line('M0 8V22M-12 18q12 6 24 0', LEAVES[1], 1.5),
  ],
  ({ pop, accent, fabric }) =>
    move(0, 22, [arch(36, 44, fabric), arch(24, 34, accent), arch(12, 22, pop)]),
];

const framed = (look, print) => [
  rect(-25, -30, 54, 65, shade()),
  slab(-33, 54, 66, darker(look.wood), 1),
  slab(-30.5, 49, 61, WHITE),
  print(look),
];

export const poster = (look) => framed(look, look.random.pick(PRINTS));

const printRow = (look) => {
  const prints = look.random.shuffle(PRINTS);
  const count = look.random.int(2, 3);
  return times(count, (index) =>
    move((index - (count - 1) / 2) * 54, 0, framed(look, prints[index]), 0.85),
  );
};

const wallPlates = (look) =>
  [
    [-44, 6, 0.7],
    [0, -6, 1],
    [42, 12, 0.6],
    [42, -22, 0.42],
  ].map(([x, y, size], index) =>
    move(
      x,
      y,
      [dot(1.5, 2, 25, shade()), dot(0, 0, 25, index % 2 ? WHITE : CANE), mandala(look)],
      size,
    ),
  );

export const roundMirror = () => [
  dot(2, 2, 33, shade()),
  dot(0, 0, 33, BRASS),
  dot(0, 0, 30.5, downward(GLASS, '#eef8f8')),
  line('M-18 2 2-18M-12 11 12-13', gleam(0.7), 2.5),
];

export const wallShelf = (look) => [
  move(-30, 0, books(look)),
  move(4, 0, vase(look), 0.8),
  move(34, 0, tablePlant(look)),
  slab(3, 100, 4, shade()),
  slab(0, 104, 4, look.wood, 1),
];

export const wallArt = (look) =>
  look.random.pick([printRow, printRow, wallPlates, roundMirror, wallShelf])(look);

export const clock = ({ wood }) => [
  dot(0, 0, 13, WHITE),
  ring(0, 0, 13, wood, 2.4),
  line('M-5-4 0 0 7-6', INK, 1.2),
];

export const toran = (width) => [
  spread(Math.round(width / 11), 4 - width / 2, width / 2 - 4, (x) =>
    move(x, 0, turn(180, leaf(15, 4.5, LEAVES[2]))),
  ),
  spread(Math.round(width / 5), -width / 2, width / 2, (x, index) =>
    dot(x, 0, 3, index % 3 ? MARIGOLD : '#ffd447'),
  ),
];

// Hangs things along a sagging string that starts at the origin.
export const festoon = ({ width, sag, count }, draw) => [
  line(`M0 0Q${width / 2} ${sag * 2} ${width} 0`, shade(0.6), 0.8),
  spread(count, 0.04, 0.96, (along, index) =>
    move(along * width, 4 * sag * along * (1 - along), draw(index)),
  ),
];
