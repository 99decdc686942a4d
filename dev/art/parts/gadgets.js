import { BRASS, darker, gleam, INK, lighter, STEEL, WHITE } from '../colors.js';
import {
  across,
  bothSides,
  crop,
  dot,
  line,
  move,
  outward,
  rect,
  ring,
  shape,
  slab,
  spread,
} from '../svg.js';
import { homeView } from './landscape.js';

const screen = (look, width, height) => [
  slab(-height - 1.5, width + 3, height + 3, INK, 2.2),
  crop(-width / 2, -height, width, height, move(0, 0, homeView(look), height / 260)),
  shape(`M${-width / 2} 0V${-height}h${width * 0.45}Z`, gleam(0.1)),
];

export const television = (look) => [
  bothSides(line('M32-8 38-1', INK, 2)),
  move(0, -9, screen(look, 104, 58)),
];

export const laptop = (look) => [
  move(0, -9, screen(look, 40, 25)),
  shape('M-21.5-8h43L27-1H-27Z', lighter(STEEL, 0.4)),
  [-7.2, -5.9, -4.6].map((y, row) =>
    spread(13, -18.5 - row, 16.2 + row, (x) => rect(x, y, 2.3, 0.9, INK, 0.2)),
  ),
  slab(-3.1, 11, 1.6, STEEL, 0.4),
  slab(-1.2, 54, 1.6, darker(STEEL), 0.8),
];

export const phone = (look) => [
  move(12, 0, [
    slab(-53, 26, 53, across(lighter(look.pop), darker(look.pop)), 3.5),
    rect(1, -50.5, 9.5, 16, darker(look.pop, 0.35), 3),
    [-46.3, -38.7].map((y) => [
      dot(5.8, y, 2.8, INK),
      ring(5.8, y, 2.8, STEEL, 0.5),
      dot(5, y - 0.8, 0.7, gleam(0.6)),
    ]),
  ]),
  move(-10, 0, [
    screen(look, 23, 50),
    slab(-49, 6, 1.6, INK, 0.8),
    slab(-7.5, 21, 6.5, gleam(0.7), 2),
    [look.pop, look.accent, look.fabric, look.feature].map((fill, index) =>
      rect(-9.4 + index * 4.9, -6.3, 4, 4, fill, 1.1),
    ),
  ]),
];

export const speaker = ({ wood }) =>
  bothSides(
    move(17, 0, [
      slab(-50, 30, 50, across(lighter(wood), darker(wood)), 3),
      slab(-47.5, 25, 45, INK, 2),
      [
        [-18, 10],
        [-38, 5],
      ].map(([y, radius]) => [
        dot(0, y, radius, outward(darker(BRASS, 0.4), BRASS)),
        ring(0, y, radius, lighter(INK), 1.4),
        dot(0, y, radius * 0.35, INK),
      ]),
      dot(9, -5, 0.7, WHITE),
    ]),
  );
