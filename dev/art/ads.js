import {
  BRASS,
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
} from './colors.js';
import { POLISHED } from './parts/kitchenware.js';
import { wheel } from './parts/vehicles.js';
import { bucket } from './rooms/bathroom.js';
import {
  across,
  bothSides,
  dot,
  line,
  move,
  oval,
  picture,
  rect,
  shape,
  slab,
  spread,
  text,
} from './svg.js';

const SUNNY = '#ffd35c';

const lorry = [
  groundShadow(280),
  [
    [-125, -205, 70],
    [-48, -190, 56],
  ].map(([x, y, size]) => [
    rect(x, y, size, size, CANE, 3),
    rect(x + size / 2 - 6, y, 12, 22, shade(0.2)),
  ]),
  rect(-140, -142, 185, 112, '#ee7b45', 8),
  line('M-105-86H5l-24-22m24 22-24 22', WHITE, 10),
  shape('M52-30V-128H104L142-78V-30Z', SUNNY),
  shape('M66-114H98L124-80H66Z', GLASS),
  [-85, 92].map((x) => wheel(x, 27)),
];

const router = [
  groundShadow(220),
  [40, 75, 110].map((radius) =>
    line(
      `M${-radius * 0.7} ${-110 - radius * 0.7}a${radius} ${radius} 0 0 1 ${radius * 1.4} 0`,
      SUNNY,
      15,
    ),
  ),
  dot(0, -110, 12, SUNNY),
  bothSides(line('M88-60 108-150', WHITE, 10)),
  slab(-66, 240, 62, WHITE, 18),
  spread(4, -85, -10, (x) => dot(x, -35, 7, '#3bb58a')),
  line('M40-35H90', STEEL, 8),
];

const sparkle = shape('M0-20Q3-3 20 0 3 3 0 20-3 3-20 0-3-3 0-20Z', WHITE);

const mopAndBucket = [
  line('M-95-50-60-240', CANE, 10),
  spread(7, -135, -65, (x) => line(`M-95-52Q${x}-40 ${x}-4`, WHITE, 9)),
  move(15, 0, bucket({ pop: '#f08a4b', accent: SUNNY }), 3.6),
  spread(5, -28, 58, (x, index) => dot(x, -138 - (index % 2) * 12, 21, WHITE)),
  [
    [20, -215],
    [95, -185],
    [-125, -160],
  ].map(([x, y]) => move(x, y, sparkle)),
];

const tiffin = [
  groundShadow(240),
  move(-45, 0, [
    [-62, -124, -186].map((y) => [
      slab(y, 140, 60, POLISHED, 14),
      slab(y, 148, 9, darker(STEEL), 4),
    ]),
    line('M-76-14V-180q0-18 20-18H56q20 0 20 18V-14M-28-198q0-38 28-38t28 38', BRASS, 7),
  ]),
  move(85, 8, [
    shape('M-58-52H58Q52 0 20 0H-20Q-52 0-58-52Z', WHITE),
    oval(0, -52, 58, 13, '#f5b32f'),
    [-18, 4, 22].map((x) => oval(x, -53 + x / 8, 7, 3, '#3f8a58')),
  ]),
];

const ADS = [
  {
    business: 'Haathi Ghoda Movers',
    promise: 'Shift home in a day',
    offer: 'From ₹3,999',
    color: '#1f4a7c',
    art: lorry,
  },
  {
    business: 'Tez Titli Broadband',
    promise: 'Fibre from day one',
    offer: '₹499 a month',
    color: '#59358c',
    art: router,
  },
  {
    business: 'Chamak Chidiya Cleaning',
    promise: 'Move in spotless',
    offer: 'From ₹1,499',
    color: '#11695f',
    art: mopAndBucket,
  },
  {
    business: 'Mithu Mausi Tiffins',
    promise: 'Home food, daily',
    offer: '₹89 a meal',
    color: '#a33a2a',
    art: tiffin,
  },
];

export const AD_COUNT = ADS.length;

export const drawAd = ({ index }) => {
  const { business, promise, offer, color, art } = ADS[index % AD_COUNT];
  return picture(1200, 400, [
    rect(0, 0, 1200, 400, across(color, lighter(color, 0.14))),
    [250, 180].map((radius) => dot(1010, 200, radius, gleam(0.1))),
    move(1010, 320, art),
    text(60, 100, business, { size: 42, fill: SUNNY, bold: true }),
    text(60, 200, promise, { size: 62, fill: WHITE, bold: true }),
    rect(60, 255, 380, 82, SUNNY, 41),
    text(250, 310, offer, { size: 40, fill: INK, bold: true, anchor: 'middle' }),
  ]);
};
