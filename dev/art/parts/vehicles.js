import {
  CANE,
  darker,
  GLASS,
  gleam,
  groundShadow,
  INK,
  LAMPLIGHT,
  lighter,
  shade,
  STEEL,
} from '../colors.js';
import { dot, downward, line, move, rect, ring, shape, times, turn } from '../svg.js';

export const wheel = (x, radius) => [
  dot(x, -radius, radius, INK),
  dot(x, -radius, radius * 0.52, STEEL),
  dot(x, -radius, radius * 0.18, INK),
];

export const bicycle = ({ pop }) => [
  groundShadow(150),
  [-52, 52].map((x) =>
    move(x, -33, [
      times(9, (index) => turn(index * 20, line('M0-30V30', darker(STEEL), 0.45))),
      ring(0, 0, 31.5, INK, 3.4),
      ring(0, 0, 29, STEEL, 1.4),
      line('M-35-9A36 36 0 0 1 20-30', darker(pop), 2),
    ]),
  ),
  line('M-52-36-8-38M-52-30-8-22M-23-78l-3-11M35-82l-3-15-13-3', INK, 1.8),
  line('M-52-33-22-76H37L-8-30ZM-8-30-23-80M35-84 46-44 52-33', pop, 3.6),
  dot(-8, -30, 8, STEEL),
  line('M-8-30 0-17m-4 0h9M24-99l-8-2', INK, 2.8),
  line('M-36-92q9 4 20 1', '#6b3f2e', 5),
  shape('M34-94H66L62-75H39Z', CANE),
  line('M42-88H64M43-82H63M49-93v17M57-93v17', shade(0.25), 0.8),
];

export const scooter = ({ pop }) => [
  groundShadow(150),
  [-48, 56].map((x) => wheel(x, 19)),
  shape(
    'M-78-24Q-80-62-44-62H-8Q-16-30 4-30H22Q38-40 32-92H44Q58-70 56-46 76-44 80-24H44L34-18H-12Z',
    downward(lighter(pop), pop),
  ),
  rect(-68, -73, 64, 13, INK, 6),
  line('M40-96 22-100M34-100l-5-15', INK, 3.5),
  dot(42, -97, 8, pop),
  dot(47, -97, 4.5, LAMPLIGHT),
  line('M-64-40h32', gleam(0.6), 2.5),
];

export const car = ({ random, pop, accent }) => {
  const paint = random.pick([pop, accent, '#f4f1ea']);
  return [
    groundShadow(300),
    shape(
      'M-150-28V-74L-128-124Q-122-134-106-134H20Q36-134 48-122L84-88 136-78Q156-72 156-50V-28Z',
      downward(lighter(paint), darker(paint, 0.1)),
    ),
    shape(
      'M-126-88-112-122H-48V-88ZM-40-88V-122H20Q30-122 38-114L64-88Z',
      downward('#41657f', GLASS),
    ),
    line('M-44-84V-36M-30-74h14M-112-74h14', shade(0.3), 2.5),
    rect(136, -70, 18, 11, LAMPLIGHT, 5),
    rect(-154, -38, 314, 14, darker(paint, 0.5), 6),
    [-92, 96].map((x) => wheel(x, 29)),
  ];
};

export const autoRickshaw = () => [
  groundShadow(230),
  rect(-98, -140, 100, 90, '#4b3a3c'),
  rect(-70, -98, 22, 46, '#b5503f', 6),
  shape('M-108-80V-128Q-108-160-76-160H50Q72-160 78-138H-66Q-76-138-76-126V-80Z', '#f6c531'),
  shape('M58-138H76L98-84H70Z', GLASS),
  line('M76-138 98-84M2-138V-50M66-88 50-96', INK, 4.5),
  shape('M-110-26V-84H-66L-52-48H-8V-76H26V-48H60L68-86H100Q114-60 104-26Z', '#2f8a57'),
  line('M-108-72h42M72-74h30', '#f6c531', 4),
  dot(107, -62, 7, LAMPLIGHT),
  [-66, 92].map((x) => wheel(x, 22)),
];
