import { CLAY, darker, GLASS, glow, INK, lighter, mix, shade, sheer, WHITE } from '../colors.js';
import { door, sconce } from '../parts/fixtures.js';
import {
  backdrop,
  balustrade,
  block,
  facadeWindow,
  GROUND,
  streetTree,
} from '../parts/outdoors.js';
import { bush, flowerPot } from '../parts/plants.js';
import { bicycle, scooter } from '../parts/vehicles.js';
import {
  arch,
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
} from '../svg.js';

const tiledRoof = (width, height) => {
  const eave = width / 2;
  const ridge = eave - height * 1.2;
  return [
    slab(0, width - 60, 18, shade(0.2)),
    shape(
      `M${-eave} 0 ${-ridge} ${-height}H${ridge}L${eave} 0Z`,
      downward(lighter(CLAY, 0.15), darker(CLAY, 0.08)),
    ),
    spread(Math.round(width / 20), -1, 1, (along) =>
      line(`M${along * eave} 0 ${along * ridge} ${-height}`, shade(0.16), 2),
    ),
    [0.25, 0.5, 0.75].map((up) =>
      slab(-height * up, 2 * (eave - (eave - ridge) * up), 2, shade(0.1)),
    ),
    slab(-height - 5, ridge * 2 + 12, 9, darker(CLAY), 4),
    slab(-3, width + 8, 9, WHITE, 3),
  ];
};

const entrance = (look) => [move(0, -14, door(look), 0.72), bothSides(move(54, -120, sconce))];

const shuttered = ({ pop }) => [
  bothSides([
    rect(40, -84, 24, 86, pop, 2),
    spread(7, -76, -8, (y) => line(`M45 ${y}h14`, shade(0.25), 2)),
  ]),
  facadeWindow(72, 82, darker(pop)),
];

const verandahCottage = (look, paint) => [
  block(660, 240, paint),
  bothSides(move(205, -76, shuttered(look))),
  entrance(look),
  bothSides([
    move(208, -14, balustrade(220, 46, WHITE)),
    [96, 320].map((x) =>
      move(x, 0, [
        slab(-230, 16, 220, WHITE),
        slab(-212, 28, 10, WHITE),
        slab(-36, 26, 24, look.wood),
      ]),
    ),
  ]),
  slab(-14, 690, 16, darker(CLAY)),
  move(12, -228, tiledRoof(800, 135)),
  move(0, -226, [
    line('M-125 0 0-96 125 0Z', WHITE, 10, paint),
    dot(0, -38, 19, WHITE),
    dot(0, -38, 14, look.pop),
  ]),
];

const archedVilla = (look, paint) => [
  move(235, 0, [
    block(250, 195, paint),
    move(10, -58, shuttered(look)),
    move(16, -192, tiledRoof(340, 66)),
  ]),
  move(-110, 0, [
    block(460, 375, paint),
    [-145, 0, 145].map((x) =>
      move(x, -205, [
        arch(120, 142, WHITE),
        arch(104, 134, darker(paint, 0.4)),
        arch(56, 100, downward('#ffe6a1', '#e9b262')),
      ]),
    ),
    move(0, -205, balustrade(440, 44, look.random.pick([WHITE, INK]))),
    slab(-195, 460, 14, shade()),
    slab(-206, 484, 14, WHITE),
    bothSides([move(150, -58, shuttered(look), 0.92), move(190, -238, bush(look, '#e0457b'))]),
    entrance(look),
    slab(-14, 470, 16, darker(CLAY)),
    move(14, -372, tiledRoof(580, 78)),
  ]),
];

const modernHome = (look, paint) => [
  move(200, -200, [
    spread(7, -90, 140, (x) => rect(x, -140, 9, 16, look.wood)),
    line('M-110-122H150M138-122V0', darker(look.wood), 8),
    [20, 90].map((x) => move(x, 0, flowerPot(look), 1.1)),
    slab(-52, 290, 52, sheer(GLASS, 0.6)),
    slab(-55, 294, 4, WHITE),
  ]),
  block(640, 200, paint),
  move(-125, -200, [
    block(420, 185, lighter(paint, 0.6)),
    rect(70, -185, 140, 185, look.wood),
    spread(11, 76, 204, (x) => line(`M${x}-184V0`, shade(0.2), 2)),
    move(-68, -30, facadeWindow(220, 112, look.pop)),
    rect(-232, -200, 500, 18, look.pop, 2),
  ]),
  slab(-190, 640, 18, shade()),
  rect(-352, -204, 730, 17, WHITE, 2),
  bothSides(move(200, -40, facadeWindow(160, 104, look.pop))),
  entrance(look),
  slab(-14, 660, 16, darker(paint, 0.3)),
];

const DESIGNS = [
  { draw: verandahCottage, doorX: 0 },
  { draw: archedVilla, doorX: -110 },
  { draw: modernHome, doorX: 0 },
];

const gardenWall = (look, paint) => [
  spread(5, 400, 720, (x) =>
    move(x, -48, bush(look, look.random.pick(['#e0457b', '#f7a11b'])), 1.4),
  ),
  rect(190, -52, 560, 80, paint),
  rect(190, -58, 560, 10, WHITE),
  spread(12, 250, 720, (x) => shape(`M${x}-34l10 13-10 13-10-13Z`, shade(0.25))),
  move(190, 0, [
    slab(-78, 46, 106, darker(paint, 0.08)),
    slab(-84, 58, 10, WHITE, 2),
    glow(0, -98, 36),
    dot(0, -97, 13, '#fff8dc'),
  ]),
];

export const house = (look) => {
  const { random } = look;
  const { draw, doorX } = random.pick(DESIGNS);
  const paint = mix(look.wall, random.pick([look.accent, look.feature]), random.pick([0.2, 0.5]));
  return [
    backdrop(look),
    [110, 1090].map((x) => move(x, GROUND, streetTree(look), random.int(170, 210) / 100)),
    oval(620, GROUND + 4, 440, 20, shade(0.18)),
    move(600, GROUND, draw(look, paint)),
    move(600 + doorX, GROUND, [
      shape('M-62 0H62L190 180H-190Z', '#ecd5ae'),
      [24, 56, 98, 148].map((y) => slab(y, 124 + y * 1.42, 2, shade(0.1))),
      slab(-6, 140, 12, WHITE, 2),
      bothSides(move(100, 18, flowerPot(look), 0.9)),
      move(255, 52, random.pick([scooter, bicycle])(look), 0.9),
      move(0, 154, bothSides(gardenWall(look, paint))),
    ]),
  ];
};
