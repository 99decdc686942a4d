import {
  BRASS,
  CANE,
  darker,
  gleam,
  glow,
  groundShadow,
  INK,
  LAMPLIGHT,
  lighter,
  shade,
  STEEL,
} from '../colors.js';
import { bothSides, dot, downward, line, move, oval, rect, shape, slab, spread } from '../svg.js';
import { toran } from './decor.js';

export const ceilingFan = ({ random, wood }) => {
  const body = random.pick([darker(wood, 0.3), '#6b3f2e', '#3d4654']);
  const start = random.int(0, 120);
  const blade = (degrees) => {
    const point = (reach, offset) => {
      const angle = ((start + degrees + offset) * Math.PI) / 180;
      return `${Math.cos(angle) * reach} ${32 + Math.sin(angle) * reach * 0.24}`;
    };
    return line(
      `M${point(10, -25)} ${point(56, -9)} ${point(56, 9)} ${point(10, 25)}Z`,
      body,
      2.5,
      body,
    );
  };
  return [
    shape('M-7 0H7L2 8H1V26H-1V8H-2Z', body),
    [0, 120, 240].map(blade),
    oval(0, 31, 12, 6.5, lighter(body, 0.12)),
    oval(0, 34, 6, 2.4, BRASS),
  ];
};

const lampshade = [
  glow(0, -8, 48),
  line('M-12-26H12L19 0H-19Z', BRASS, 0.6, downward('#fff6dc', '#fbd489')),
];

export const floorLamp = ({ wood }) => [
  groundShadow(40),
  line('M-18 0 0-128 18 0M0-128V-5', darker(wood), 2.6),
  move(0, -124, lampshade, 1.25),
];

export const tableLamp = ({ pop }) => [
  line('M0-18V-28', BRASS, 2),
  shape('M-3-21H3C13-14 10 0 5 0H-5C-10 0-13-14-3-21Z', pop),
  line('M-4-15q-3 4-2 9', gleam(0.5), 1.2),
  move(0, -25, lampshade, 0.8),
  slab(-26, 31, 1.6, pop, 0.8),
];

export const pendant = ({ random, pop }, drop = 55) => [
  line(`M0 0V${drop}M-4 0H4`, INK, 1),
  move(0, drop, [
    glow(0, 22, 42),
    dot(0, 20, 5, LAMPLIGHT),
    random.pick([
      shape('M-18 20a18 20 0 0 1 36 0Z', pop),
      shape('M-3 0H3L17 20H-17Z', BRASS),
      [
        shape('M-16 20C-24-6 24-6 16 20Z', CANE),
        bothSides(line('M1 1 4 20M5 1q8 7 6 19', shade(0.25), 0.7)),
      ],
    ]),
  ]),
];

export const sconce = [
  glow(0, -4, 34),
  dot(0, 8, 4.5, BRASS),
  line('M0 8V0', BRASS, 2),
  dot(0, -4, 7, '#fff9e3'),
];

export const airConditioner = [
  rect(-40, 3, 84, 27, shade(), 6),
  slab(0, 84, 27, downward('#ffffff', '#e9eff1'), 6),
  line('M-35 21H35', STEEL, 2),
  dot(32, 12, 1.3, '#3bb58a'),
];

export const switchPlate = [
  rect(-9, -4, 20, 11, shade(), 1.5),
  slab(-5, 20, 11, '#ffffff', 1.5),
  spread(4, -7.5, 4.5, (x) => rect(x, -2, 3, 5, STEEL, 0.6)),
];

export const door = ({ wood, random, pop }) => {
  const paint = random.pick([wood, wood, lighter(pop, 0.15)]);
  return [
    slab(-208, 96, 208, darker(paint, 0.25), 1),
    slab(-202, 84, 202, downward(lighter(paint, 0.1), paint)),
    random.pick([
      bothSides(
        [-190, -128, -66].map((y) => [
          rect(4, y, 27, 52, shade(0.16), 1),
          rect(7, y + 3, 21, 46, gleam(0.12)),
        ]),
      ),
      spread(6, -175, -25, (y) => line(`M-41 ${y}H41`, shade(0.2), 1)),
    ]),
    line('M36-108v16M36-102H27', BRASS, 3),
    random.chance(0.5) && move(0, -204, toran(94)),
  ];
};
