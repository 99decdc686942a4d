import { BRASS, darker, gleam, lighter, mix, shade, sheer, WHITE } from '../colors.js';
import { glazing, LINTEL, paneCount } from '../parts/windows.js';
import { across, dot, downward, line, rect, shape, times } from '../svg.js';
import { ROOM } from './camera.js';
import { anyFloor } from './floors.js';

const WIDE = [0, ROOM.width];
const TALL = [0, ROOM.height];
const DEEP = [0, ROOM.depth];
const SUN = '#fff6d2';
const BOUNCE = '#b58a66';

export const shell = (camera, look, floor = anyFloor) => {
  const wall = mix(look.wall, look.feature, look.random.pick([0, 0.05, 0.1]));
  const sideWall = mix(wall, look.accent, look.random.pick([0.08, 0.15, 0.4]));
  const skirting = mix(wall, BOUNCE, 0.45);
  return [
    rect(0, 0, 1200, 800, lighter(wall, 0.6)),
    floor(camera, look),
    shape(camera.side(0, TALL, DEEP), across(lighter(sideWall, 0.4), mix(sideWall, BOUNCE, 0.2))),
    shape(camera.side(ROOM.width, TALL, DEEP), across(mix(wall, BOUNCE, 0.22), wall)),
    shape(camera.front(WIDE, TALL, 0), downward(darker(wall, 0.02), lighter(wall, 0.25))),
    line(camera.level(WIDE, ROOM.height, DEEP), WHITE, 7),
    shape(camera.front(WIDE, [0, 8], 0), skirting),
    WIDE.map((x) => shape(camera.side(x, [0, 8], DEEP), darker(skirting, 0.08))),
  ];
};

export const sideDoor = (camera, { wood }) => [
  shape(camera.side(0, [0, 208], [42, 132]), darker(wood, 0.25)),
  shape(camera.side(0, [0, 202], [48, 126]), wood),
  [
    [18, 88],
    [104, 188],
  ].map((ys) => line(camera.side(0, ys, [61, 114]), gleam(0.2), 2, shade())),
  camera.hang(2, 98, 55, dot(0, 0, 2.6, BRASS)),
];

export const sidePainting = (camera, { wood, accent, pop }) => [
  line(camera.side(0, [125, 200], [50, 120]), darker(wood), 5, WHITE),
  shape(camera.side(0, [135, 190], [60, 110]), lighter(accent)),
  shape(
    camera.trace([
      [0, 135, 60],
      [0, 172, 78],
      [0, 150, 90],
      [0, 162, 99],
      [0, 135, 110],
    ]),
    pop,
  ),
];

export const sunlight = (camera, { x, width, sill, beam = true }) => {
  const slant = x > ROOM.width / 2 ? -0.55 : 0.5;
  const [back, near] = [4 + sill * 0.55, 205];
  const onFloor = (from, z) => [from + z * slant, 0, z];
  const [left, right] = [x - width / 2, x + width / 2];
  const [leading, trailing] = slant < 0 ? [left, right] : [right, left];
  const pane = width / paneCount(width);
  return [
    times(paneCount(width), (index) => {
      const [from, to] = [left + index * pane + 3, left + (index + 1) * pane - 3];
      const patch = [
        onFloor(from, back),
        onFloor(to, back),
        onFloor(to, near),
        onFloor(from, near),
      ];
      return shape(camera.trace(patch), downward(sheer(SUN, 0.72), sheer(SUN, 0.3)));
    }),
    beam &&
      shape(
        camera.trace([
          [leading, LINTEL, 0],
          onFloor(leading, near),
          onFloor(trailing, near),
          [trailing, sill, 0],
          [leading, sill, 0],
        ]),
        downward(sheer(SUN, 0.3), sheer(SUN, 0.02)),
      ),
  ];
};

export const sunnyWindow = (camera, look, opening, curtained) => [
  camera.stand(opening.x, 0, glazing(look, { ...opening, curtained })),
  sunlight(camera, opening),
];
