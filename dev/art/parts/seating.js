import {
  BRASS,
  CANE,
  CREAM,
  darker,
  gleam,
  groundShadow,
  INK,
  lighter,
  shade,
  STEEL,
} from '../colors.js';
import {
  bothSides,
  dot,
  downward,
  line,
  move,
  oval,
  rect,
  shape,
  slab,
  spread,
  turn,
} from '../svg.js';

const CUSHION_PRINTS = [
  [line('M0-28 11-17 0-6-11-17Z', gleam(0.75), 1.4), dot(0, -17, 3, gleam(0.75))],
  line('M-9-30V-4M0-30V-4M9-30V-4', gleam(0.55), 2),
  spread(3, -9, 9, (x) => spread(3, -26, -8, (y) => dot(x, y, 1.8, gleam(0.7)))),
  line('M-13-20l6-5 7 5 7-5 6 5M-13-10l6-5 7 5 7-5 6 5', gleam(0.7), 1.5),
];

export const cushion = ({ random }, fill) => {
  const outline = 'M-18-35Q0-31 18-35 15-17 18 0 0-2-18 0-15-17-18-35Z';
  return turn(random.int(-9, 9), [
    move(2, 1.5, shape(outline, shade(0.18))),
    line(outline, fill, 2, fill),
    random.pick(CUSHION_PRINTS),
  ]);
};

export const splayedLegs = (reach, height, wood) =>
  bothSides(shape(`M${reach - 8} ${-height}h6L${reach + 2} 0h-3Z`, darker(wood)));

const seatPads = ({ fabric }, seats, width) => {
  const pad = width / seats;
  return spread(seats, -width / 2, width / 2 - pad, (x) => [
    rect(x + 0.6, -92, pad - 1.2, 46, downward(lighter(fabric, 0.1), darker(fabric, 0.1)), 9),
    rect(x + 0.4, -51, pad - 0.8, 22, fabric, 6),
    rect(x + 0.4, -51, pad - 0.8, 10, lighter(fabric, 0.2), 5),
  ]);
};

const upholstered = (look, seats, width) => [
  splayedLegs(width / 2 + 6, 16, look.wood),
  slab(-84, width + 16, 70, darker(look.fabric, 0.22), 9),
  seatPads(look, seats, width),
  bothSides(
    rect(
      width / 2 - 2,
      -66,
      19,
      52,
      downward(lighter(look.fabric, 0.14), darker(look.fabric, 0.12)),
      9,
    ),
  ),
];

const teakFramed = (look, seats, width) => [
  slab(-97, width + 6, 70, darker(look.wood), 5),
  seatPads(look, seats, width),
  slab(-30, width + 14, 9, look.wood, 2),
  bothSides(line(`M${width / 2 + 9}-2V-62l-7-10M${width / 2 + 3}-62h12`, look.wood, 5.5)),
];

const shellBacked = ({ fabric }, seats, width) => [
  splayedLegs(width / 2, 20, BRASS),
  spread(seats * 3 + 1, -width / 2 + 7, width / 2 - 7, (x, index) => {
    const height = 72 - (x / width) ** 2 * 85;
    return rect(x - 12, -32 - height, 24, height, darker(fabric, index % 2 ? 0.14 : 0.05), 12);
  }),
  slab(-50, width + 22, 32, fabric, 14),
  slab(-52, width + 14, 14, lighter(fabric), 7),
];

const seat = (look, seats) => [
  groundShadow(seats * 58 + 40),
  look.random.pick([upholstered, upholstered, teakFramed, shellBacked])(look, seats, seats * 58),
];

export const sofa = (look, seats = 3) => [
  seat(look, seats),
  move(22 - seats * 29, -47, cushion(look, look.accent)),
  seats > 2 && move(-36, -46, cushion(look, look.pop), 0.82),
  move(seats * 29 - 23, -47, cushion(look, look.random.pick([look.pop, look.accent]))),
];

export const armchair = (look) => [
  seat({ ...look, fabric: look.accent }, 1),
  move(0, -48, cushion(look, look.pop), 0.8),
];

export const jhoola = (look, ceiling) => [
  groundShadow(140),
  slab(-98, 136, 7, look.wood, 3),
  shape('M-40-97Q-14-100 0-112 14-100 40-97Z', look.wood),
  spread(13, -63, 63, (x) => [
    line(`M${x}-92V-54`, look.wood, 2.4),
    oval(x, -76, 2.6, 5, look.wood),
  ]),
  slab(-58, 138, 14, look.fabric, 6),
  move(-42, -55, cushion(look, look.accent), 0.9),
  move(42, -55, cushion(look, look.pop), 0.9),
  slab(-46, 156, 9, darker(look.wood, 0.08), 3),
  spread(9, -64, 64, (x) => dot(x, -41.5, 1.6, BRASS)),
  bothSides([
    line(`M73-36V${-ceiling}`, darker(BRASS), 1.5),
    spread(12, -32, 3 - ceiling, (y) => oval(73, y, 2.6, 4.5, BRASS)),
  ]),
];

export const pouf = ({ pop }) => [
  groundShadow(50),
  slab(-32, 52, 32, pop, 14),
  oval(0, -28, 22, 6, lighter(pop)),
  bothSides(line('M6-21q2 10 0 19M17-23q4 10 0 19', gleam(), 1)),
];

export const mudda = ({ pop }) => [
  groundShadow(40),
  shape('M-19-40Q-8-20-19 0H19Q8-20 19-40Z', CANE),
  bothSides(spread(4, -17, 0, (x) => line(`M${x}-38 ${x + 17}-2`, darker(CANE, 0.3), 0.8))),
  slab(-4, 40, 4, pop, 2),
  oval(0, -40, 21, 5.5, pop),
  oval(0, -41, 15, 3, CREAM),
];

export const caneChair = ({ wood, accent }) => [
  groundShadow(44),
  bothSides([line('M16-8V-88', darker(wood), 3.4), line('M20-1 18-44', wood, 3.8)]),
  slab(-96, 42, 34, wood, 9),
  slab(-92, 34, 26, CANE, 6),
  spread(6, -12, 12, (x) => line(`M${x}-90v22`, shade(0.15), 0.8)),
  slab(-46, 44, 5, wood, 2),
  slab(-52, 44, 8, accent, 4),
];

export const officeChair = ({ fabric }) => [
  groundShadow(60),
  line('M0-44V-14', STEEL, 5),
  bothSides([
    line('M0-15 27-8M0-15 12-5M20-48l9-3V-68M25-69h9', INK, 3.6),
    dot(27, -4, 3.4, INK),
    dot(12, -1.5, 3.4, INK),
  ]),
  line('M0-44V-112', INK, 6),
  slab(-104, 46, 48, INK, 13),
  slab(-101, 40, 42, downward(lighter(fabric), fabric), 11),
  spread(6, -94, -66, (y) => line(`M-15 ${y}q15 3 30 0`, shade(0.2), 0.8)),
  slab(-120, 28, 12, fabric, 6),
  slab(-53, 52, 12, darker(fabric), 6),
  slab(-54, 48, 7, lighter(fabric, 0.1), 4),
];
