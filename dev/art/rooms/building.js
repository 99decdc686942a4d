import { darker, GLASS, INK, LAMPLIGHT, lighter, mix, shade, sheer, WHITE } from '../colors.js';
import {
  backdrop,
  balustrade,
  block,
  facadeWindow,
  GROUND,
  road,
  streetTree,
} from '../parts/outdoors.js';
import { bush } from '../parts/plants.js';
import { autoRickshaw, car, scooter } from '../parts/vehicles.js';
import { line, move, slab, spread, times } from '../svg.js';

const STOREY = 68;
const BAY = 92;
const LOBBY = 78;

// Each wing's bays read left to right: b is a balcony, w a window and s the stairwell.
const ESTATES = [
  [{ x: 585, bays: 'bwbsbwb', floors: 4, scale: 1.1 }],
  [{ x: 585, bays: 'bwswb', floors: 4, scale: 1.2 }],
  [{ x: 585, bays: 'wbsbw', floors: 3, scale: 1.4 }],
  [
    { x: 385, bays: 'bwswb', floors: 7, scale: 0.78 },
    { x: 810, bays: 'bwswb', floors: 6, scale: 0.78 },
  ],
  [
    { x: 290, bays: 'bsb', floors: 7, scale: 0.68 },
    { x: 900, bays: 'bsb', floors: 8, scale: 0.68 },
    { x: 590, bays: 'bbsbb', floors: 8, scale: 0.74 },
  ],
];

const chooseBays = (look, trim) => {
  const { random } = look;
  const parapet = random.pick([
    balustrade(80, 22, INK),
    [slab(-24, 80, 24, sheer(GLASS, 0.75)), slab(-26, 82, 3, WHITE)],
    [slab(-20, 82, 20, trim), slab(-27, 82, 2.5, INK)],
  ]);
  return {
    w: () => move(0, -20, facadeWindow(46, 32, trim)),
    s: () => [
      slab(-STOREY, 62, STOREY + 1, trim),
      spread(3, -16, 16, (x) => line(`M${x}-54v38`, lighter(trim, 0.65), 6)),
    ],
    b: () => [
      slab(-58, 76, 56, darker(look.wall, 0.35)),
      slab(-50, 52, 48, random.pick(['#5e93b3', '#7fb3cc', LAMPLIGHT])),
      line('M0-50V-4', WHITE, 2),
      random.chance(0.45) &&
        move(random.pick([-24, 24]), -20, bush(look, random.pick([undefined, '#e0457b'])), 0.55),
      move(0, -4, parapet),
      slab(0, 84, 7, shade(0.18)),
      slab(-5, 88, 6, WHITE),
    ],
  };
};

const wing = ({ bays, floors }, { paint, trim, drawBay }) => {
  const width = bays.length * BAY + 16;
  const height = floors * STOREY + LOBBY + 10;
  const eachBay = (draw) =>
    [...bays].map((kind, index) => move((index - (bays.length - 1) / 2) * BAY, 0, draw(kind)));
  return [
    move(width / 3, -height, [
      slab(-34, 36, 34, INK, 8),
      line('M-17-23h34M-17-15h34', lighter(INK), 2),
    ]),
    block(width, height, paint),
    slab(-height - 6, width + 16, 11, WHITE),
    slab(-height - 30, 62, 42, trim),
    slab(-height - 35, 80, 7, WHITE),
    times(floors, (floor) =>
      move(0, -LOBBY - floor * STOREY, [
        slab(-1, width, 2, shade(0.08)),
        eachBay((kind) => drawBay[kind]()),
      ]),
    ),
    slab(8 - LOBBY, width, LOBBY - 8, darker(trim, 0.1)),
    eachBay((kind) => slab(-58, 70, 58, kind === 's' ? LAMPLIGHT : darker(trim, 0.55), 2)),
    line('M0-56V0M-6-30v10M6-30v10', darker(trim, 0.5), 2),
    slab(-68, 116, 10, WHITE, 2),
  ];
};

export const building = (look) => {
  const { random } = look;
  const trim = random.pick([look.feature, look.pop]);
  const finish = {
    paint: mix(look.wall, random.pick([look.accent, look.feature]), 0.25),
    trim,
    drawBay: chooseBays(look, trim),
  };
  const [first, second] = random.shuffle([autoRickshaw, car, scooter]);
  return [
    backdrop(look),
    random.pick(ESTATES).map((plan) => move(plan.x, GROUND, wing(plan, finish), plan.scale)),
    [95, 1110].map((x) => move(x, GROUND + 14, streetTree(look), random.int(135, 170) / 100)),
    spread(
      16,
      20,
      1180,
      (x) =>
        Math.abs(x - 590) > 70 &&
        move(x, GROUND + 20, bush(look, random.pick([undefined, '#e0457b'])), 0.95),
    ),
    road(GROUND + 38),
    move(random.int(200, 420), 696, first(look), 0.55),
    move(random.int(760, 1000), 698, second(look), 0.55),
  ];
};
