import {
  darker,
  gleam,
  glow,
  INK,
  lighter,
  MARIGOLD,
  mix,
  shade,
  sheer,
  STEEL,
  WHITE,
} from '../colors.js';
import { housePlant } from '../parts/plants.js';
import { glazing } from '../parts/windows.js';
import { bucket } from '../rooms/bathroom.js';
import { wallTiles } from '../rooms/walls.js';
import {
  dot,
  downward,
  line,
  move,
  outward,
  oval,
  rect,
  shape,
  slab,
  spread,
  times,
  turn,
} from '../svg.js';

const WATER = '#45aee3';

const floor = rect(0, 700, 1200, 100, downward('#d9bf9b', '#ecdabd'));

const drop = [
  shape('M0-26C8-10 15-4 15 6A15 15 0 0 1-15 6C-15-4-8-10 0-26Z', WATER),
  line('M-8 4q0 8 6 10', gleam(0.8), 3),
];

export const leakingTap = (look) => {
  const spout = 'M400 230H560q70 0 70 70M500 230V150';
  return [
    move(0, 700, wallTiles(look, 200, 120), 6),
    rect(0, 0, 1200, 700, gleam(0.4)),
    floor,
    oval(640, 752, 340, 32, sheer(WATER, 0.4)),
    move(10, 14, [dot(400, 230, 66, shade()), line(spout, shade(), 58)]),
    dot(400, 230, 66, darker(STEEL, 0.3)),
    dot(400, 230, 56, STEEL),
    line(spout, darker(STEEL, 0.35), 58),
    line(spout, STEEL, 46),
    line('M410 218H560q60 0 76 50', gleam(0.85), 9),
    move(500, 112, [
      slab(0, 160, 34, darker(STEEL, 0.35), 17),
      slab(5, 148, 18, lighter(STEEL), 9),
      dot(0, 15, 12, WATER),
    ]),
    rect(596, 300, 68, 32, darker(STEEL, 0.35), 7),
    move(630, 755, bucket(look), 6.2),
    [
      [362, 0.8],
      [424, 1.1],
      [490, 1.3],
    ].map(([y, size]) => move(630, y, drop, size)),
  ];
};

const rocker = (on) => [
  slab(-62, 70, 124, darker(STEEL, 0.1), 9),
  slab(-57, 60, 114, WHITE, 6),
  slab(on ? -57 : 0, 60, 57, shade(0.1), 6),
  slab(34, 22, 6, on ? '#e5533d' : STEEL, 3),
];

export const switchboard = (look) => [
  rect(
    0,
    0,
    1200,
    800,
    downward(mix(look.wall, look.feature, 0.35), mix(look.wall, look.feature, 0.6)),
  ),
  rect(380, 0, 36, 260, WHITE),
  rect(416, 0, 8, 260, shade()),
  oval(810, 250, 190, 230, outward(shade(0.6), shade(0))),
  rect(270, 250, 660, 300, INK, 10),
  [
    ['#d63a2f', 'M420 520q-30 130 60 120', 480, 640],
    ['#2f8a57', 'M350 520q-20 90-70 110', 280, 630],
    ['#2f6fc0', 'M520 520q20 70 80 80', 600, 600],
  ].map(([color, d, x, y]) => [dot(x, y, 10, '#d98a45'), line(d, color, 12)]),
  move(
    600,
    380,
    turn(3, [
      slab(-142, 720, 300, shade(0.2), 24),
      slab(-155, 710, 300, downward('#ffffff', '#efe8da'), 24),
      spread(4, -265, 5, (x) => move(x, -5, rocker(look.random.chance(0.5)))),
      [-330, 330].map((x) => [dot(x, -5, 10, STEEL), line(`M${x - 6}-8l12 6`, INK, 2)]),
      move(190, -5, [
        slab(-88, 176, 176, '#e6dfd0', 18),
        dot(14, -4, 135, outward(sheer('#3a2114', 0.85), sheer('#8a5a2a', 0))),
        [
          [0, -38, 18],
          [-36, 32, 14],
          [36, 32, 14],
        ].map(([x, y, radius]) => dot(x, y, radius, '#17121a')),
        move(36, 32, [
          glow(0, 0, 80),
          times(7, (index) =>
            turn(index * 51, line('M0-24l7-16-9-6 6-20', index % 2 ? MARIGOLD : '#ffe066', 5)),
          ),
        ]),
      ]),
    ]),
  ),
];

const stain = (random, reach) => {
  const edge = spread(15, 0, Math.PI, (angle) => {
    const radius = reach * (0.88 + random.next() * 0.22);
    return `${Math.cos(angle) * radius * 0.8} ${Math.sin(angle) * radius}`;
  });
  const bulge = `A${reach / 6} ${reach / 6} 0 0 1 `;
  return line(`M${edge.join(bulge)}Z`, sheer('#8a6232', 0.35), 4, sheer('#94793f', 0.17));
};

const peelingPaint = [
  line('M-40-8-18-30 14-24 42-4 28 26-10 32-34 18Z', shade(0.25), 2, '#cdbb9f'),
  shape('M-18-30 14-24 42-4Q6 4-18-30Z', WHITE),
];

export const dampWall = (look) => {
  const { random } = look;
  return [
    rect(0, 0, 1200, 700, mix(look.wall, look.feature, 0.18)),
    move(
      430,
      50,
      [480, 370, 250, 140].map((reach) => stain(random, reach)),
    ),
    spread(6, 270, 600, (x) =>
      line(`M${x} 380v${random.int(130, 280)}`, sheer('#8a6232', 0.16), random.int(6, 14)),
    ),
    times(150, () =>
      dot(
        430 + random.int(-130, 130) + random.int(-130, 130),
        60 + Math.abs(random.int(-130, 130) + random.int(-130, 130)),
        random.int(2, 7),
        sheer('#39472f', 0.45),
      ),
    ),
    [
      [260, 310],
      [560, 350],
      [410, 440],
      [650, 200],
    ].map(([x, y]) => move(x, y, turn(random.int(-40, 40), peelingPaint), random.int(9, 15) / 10)),
    line('M470 50l-22 70 30 44-26 62 14 60M478 164l52 26', shade(0.55), 3),
    rect(0, 0, 1200, 54, lighter(look.wall, 0.7)),
    move(1040, 740, glazing(look, { width: 120, sill: 100 }), 2.7),
    floor,
    rect(0, 676, 1200, 26, look.wood),
    move(900, 750, housePlant(look), 2.6),
    move(400, 755, bucket(look), 3.2),
  ];
};
