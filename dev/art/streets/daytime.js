import {
  CANE,
  CLAY,
  darker,
  gleam,
  groundShadow,
  INK,
  lighter,
  MARIGOLD,
  shade,
  WHITE,
} from '../colors.js';
import { backdrop, GROUND, road, streetTree } from '../parts/outdoors.js';
import { person } from '../parts/people.js';
import { bush, tree } from '../parts/plants.js';
import { autoRickshaw } from '../parts/vehicles.js';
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
  times,
} from '../svg.js';
import { lampPost, terrace } from './terrace.js';

const bench = ({ wood }) => [
  groundShadow(150),
  bothSides(line('M62 0V-84M62-42h12V0', INK, 5)),
  [-86, -72, -58, -42].map((y) => slab(y, 156, 10, wood, 3)),
];

const swings = ({ pop, accent }) => [
  groundShadow(220),
  bothSides([
    line('M28-190V-46M70-190V-46', INK, 2),
    rect(22, -48, 54, 9, accent, 4),
    line('M0-192H100L128 0M100-192 88-8', pop, 8),
  ]),
];

const kite = ({ pop, accent }) => [
  line('M0 30Q-30 300-148 448', gleam(0.9), 1.5),
  shape('M0-44 40 0 0 44-40 0ZM0 40l13 20h-26Z', pop),
  shape('M0-44 40 0 0 44Z', accent),
];

export const park = (look) => [
  backdrop(look),
  shape('M590 600Q470 660 300 800H760Q600 690 650 600Z', '#f0dab0'),
  move(150, 650, tree(look, '#ee5f3a'), 2.4),
  move(1100, 630, streetTree(look), 2.1),
  move(420, 640, lampPost(false), 0.7),
  move(880, 670, swings(look), 1.15),
  move(250, 700, bench(look), 1.25),
  move(770, 180, kite(look)),
  move(520, 700, person(look, true), 1.35),
  move(604, 696, person(look, false), 0.85),
  [20, 90, 1040, 1110, 1180].map((x) => move(x, 805, bush(look, MARIGOLD), 2.2)),
];

const PRODUCE = ['#e2452f', MARIGOLD, '#6aa84a', '#6d3f86', '#f5d04c', '#c9718a'];

const basket = (fill) => [
  times(3, (row) =>
    times(5 - row, (index) =>
      dot((index - (4 - row) / 2) * 11, -17 - row * 9, 6.3, darker(fill, (index % 2) * 0.12)),
    ),
  ),
  shape('M-30-15H30L24 0H-24Z', CANE),
];

const stall = (look, cloth) => [
  groundShadow(210),
  bothSides(line('M98 0V-205', darker(look.wood), 5)),
  move(look.random.pick([-33, 33]), -8, person(look)),
  slab(-64, 204, 56, look.wood, 3),
  line('M-100-46H100M-100-27H100', shade(0.2), 1.5),
  look.random
    .shuffle(PRODUCE)
    .slice(0, 3)
    .map((fill, index) => move(index * 66 - 66, -62, basket(fill))),
  spread(8, -112, 84, (x, index) =>
    shape(`M${x * 0.85}-240h23.8L${x + 28}-200a14 11 0 0 1-28 0Z`, index % 2 ? WHITE : cloth),
  ),
];

export const market = (look) => [
  backdrop(look),
  terrace(look),
  rect(0, GROUND, 1200, 180, downward('#dcc099', '#efdcba')),
  [look.pop, '#2f8a57', MARIGOLD].map((cloth, index) =>
    move(215 + index * 385, 680, stall(look, cloth), 1.5),
  ),
  [405, 800].map((x, index) => move(x, 735, person(look, index === 0), 1.6)),
];

const cone = [
  groundShadow(50),
  shape('M-6-70H6L22-5H-22Z', '#f26b2b'),
  shape('M-12-46H12l4 16H-16Z', WHITE),
  slab(-7, 56, 7, INK, 2),
];

const barricade = [
  groundShadow(190),
  bothSides(line('M76-110V0M62 0H90', INK, 6)),
  [-112, -64].map((y) => [
    slab(y, 200, 32, '#f8c630', 3),
    spread(5, -96, 62, (x) => shape(`M${x} ${y + 32}l16-32h18l-16 32Z`, INK)),
  ]),
];

const warningSign = [
  line('M0 0V-150', INK, 6),
  line('M0-225 48-142H-48Z', '#d63a2f', 9, WHITE),
  line('M0-196v24m0 15v1', INK, 8),
];

export const roadworks = (look) => [
  move(0, -110, [backdrop(look), terrace(look)]),
  road(GROUND - 90),
  move(165, 620, autoRickshaw(), 1.15),
  move(570, 610, barricade, 1.4),
  line('M400 670l60-34 110 6 90-12 110 30-20 44-130 24-150-12Z', lighter(CLAY), 14, '#4a3028'),
  oval(590, 692, 120, 18, '#7fa3b0'),
  shape('M770 665Q830 545 885 548T1020 665Z', '#a9714a'),
  times(22, () => oval(look.random.int(825, 955), look.random.int(600, 668), 7, 4, shade(0.25))),
  line('M905 570l34-100m-14-5 28 10', INK, 7),
  move(1080, 660, warningSign, 1.45),
  [
    [345, 700],
    [500, 770],
    [810, 745],
  ].map(([x, y]) => move(x, y, cone, 1.3)),
];
