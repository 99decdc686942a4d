import { CREAM, darker, lighter, mix, shade } from '../colors.js';
import { downward, line, oval, shape, spread, times } from '../svg.js';
import { ROOM } from './camera.js';

const WIDE = [0, ROOM.width];
const DEEP = [0, ROOM.depth];

const base = (camera, color) =>
  camera.lay(WIDE, DEEP, downward(darker(color, 0.08), lighter(color, 0.3)));

const diamond = (camera, x, z, reach, fill) =>
  shape(
    camera.trace([
      [x - reach, 0, z],
      [x, 0, z - reach],
      [x + reach, 0, z],
      [x, 0, z + reach],
    ]),
    fill,
  );

const joints = (camera, size) => [
  times(ROOM.width / size, (index) =>
    line(camera.level([0, index * size], 0, DEEP), shade(0.09), 1.3),
  ),
  times(ROOM.depth / size, (index) =>
    line(camera.level(WIDE, 0, [index * size, index * size]), shade(0.09), 1.3),
  ),
];

const planks = (camera, { random }) => {
  const timber = random.pick(['#d9ac78', '#c08d5c', '#e3c398']);
  return [
    base(camera, timber),
    times(27, (index) => {
      const xs = [index * 20, index * 20 + 19.4];
      const joint = random.int(30, 240);
      return [
        [0, joint],
        [joint + 1, ROOM.depth],
      ].map((zs) => camera.lay(xs, zs, shade(random.int(2, 11) / 100)));
    }),
  ];
};

const stoneTiles = (camera, { random }) => [
  base(camera, random.pick(['#e9d9bf', '#e4cdb0', '#c3d3b4', '#cf8a66'])),
  joints(camera, 60),
];

const patternedTiles = (camera, { feature }) => [
  base(camera, '#ecdcc0'),
  times(12, (column) =>
    times(7, (row) =>
      diamond(
        camera,
        22.5 + column * 45,
        22.5 + row * 45,
        (column + row) % 2 ? 8 : 20,
        mix(feature, '#ecdcc0', 0.4),
      ),
    ),
  ),
  joints(camera, 45),
];

const terrazzo = (camera, { random, pop, accent, wood }) => [
  base(camera, '#e8d6c2'),
  times(150, () =>
    camera.stand(
      random.int(5, 535),
      random.int(5, 290),
      oval(0, 0, random.int(1, 3), 0.7, lighter(random.pick([pop, accent, wood]), 0.35)),
    ),
  ),
  joints(camera, 90),
];

export const tiledFloor = (camera, look) =>
  look.random.pick([stoneTiles, stoneTiles, patternedTiles, terrazzo])(camera, look);

export const anyFloor = (camera, look) =>
  (look.random.chance(0.4) ? planks : tiledFloor)(camera, look);

export const rug = (camera, look, [left, right], [back, near]) => {
  const [ground, motif] = look.random.pick([
    [look.pop, CREAM],
    [CREAM, look.pop],
    [lighter(look.fabric, 0.25), CREAM],
  ]);
  const inset = (by, fill) => camera.lay([left + by, right - by], [back + by, near - by], fill);
  const count = Math.round((right - left) / 42);
  const middle = (back + near) / 2;
  return [
    spread(count * 7, left + 1, right - 1, (x) =>
      camera.lay([x - 0.6, x + 0.6], [near, near + 4], CREAM),
    ),
    inset(0, ground),
    inset(6, motif),
    inset(9, ground),
    look.random.pick([
      spread(count, left + 32, right - 32, (x) => [
        diamond(camera, x, middle, 18, motif),
        diamond(camera, x, middle, 9, look.accent),
      ]),
      spread(count * 2, left + 22, right - 22, (x, index) =>
        camera.lay([x - 3, x + 3], [back + 14, near - 14], index % 2 ? motif : look.accent),
      ),
      spread(count * 2, left + 22, right - 22, (x) =>
        spread(4, back + 22, near - 22, (z, row) =>
          diamond(camera, x, z, 7, row % 2 ? motif : look.accent),
        ),
      ),
    ]),
  ];
};
