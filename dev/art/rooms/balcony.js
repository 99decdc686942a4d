import { darker, GLASS, glow, INK, lighter, shade, sheer, WHITE } from '../colors.js';
import { festoon } from '../parts/decor.js';
import { chaiGlass, roundTable } from '../parts/furniture.js';
import { homeView } from '../parts/landscape.js';
import { bush, flowerPot, hangingPlant, housePlant } from '../parts/plants.js';
import { caneChair, jhoola, mudda, sofa } from '../parts/seating.js';
import { crop, dot, line, move, rect, ring, shape, slab, spread } from '../svg.js';
import { chooseCamera, ROOM } from './camera.js';
import { rug, tiledFloor } from './floors.js';
import { shell, sideDoor, sunlight } from './shell.js';

const HALF = ROOM.width / 2;
const TOP = -ROOM.height;

const alongEdge = (count, draw) => spread(count, 8 - HALF, HALF - 8, draw);

const RAILINGS = [
  [
    alongEdge(36, (x) => [line(`M${x} 0V-78`, INK, 1.4), ring(x, -86, 7, INK, 1.2)]),
    slab(-79, ROOM.width, 2, INK),
  ],
  [
    slab(-90, ROOM.width, 86, sheer(GLASS, 0.5)),
    alongEdge(6, (x) => line(`M${x} 0V-94`, WHITE, 3.5)),
  ],
  alongEdge(24, (x) =>
    move(x, 0, shape('M-6 0V-10H-3C-14-34-2-52-3-84H-6V-95H6V-84H3C2-52 14-34 3-10H6V0Z', WHITE)),
  ),
];

const arcade = ({ wall }) =>
  [-180, 0, 180].map((x) =>
    move(
      x,
      0,
      shape(
        'M-91 0V-266H91V0H83V-175C83-225 25-225 0-252-25-225-83-225-83-175V0Z',
        darker(wall, 0.04),
      ),
    ),
  );

const awning = ({ pop }) =>
  spread(18, -HALF, HALF - 30, (x, index) =>
    shape(`M${x} ${TOP}h30v24a15 12 0 0 1-30 0Z`, index % 2 ? WHITE : pop),
  );

const fairyLights = () =>
  [-HALF, 0].map((x) =>
    move(
      x,
      TOP + 8,
      festoon({ width: HALF, sag: 28, count: 8 }, () => [
        glow(0, 4, 13),
        dot(0, 4, 3.2, '#fff8d8'),
      ]),
    ),
  );

const teaTable = (look) => [roundTable(look, 28, 54), [-8, 8].map((x) => move(x, -53, chaiGlass))];

const SEATING = [
  (camera, look) => [
    [195, 345].map((x) => camera.stand(x, 105, caneChair(look))),
    camera.stand(270, 120, teaTable(look)),
  ],
  (camera, look) => [
    camera.stand(235, 90, jhoola(look, ROOM.height)),
    camera.stand(370, 130, teaTable(look)),
  ],
  (camera, look) => [
    camera.stand(320, 90, sofa(look, 2)),
    camera.stand(205, 120, teaTable(look)),
    camera.stand(150, 150, mudda(look)),
  ],
];

export const balcony = (look, furnishing) => {
  const { random } = look;
  const camera = chooseCamera(look);
  const planter = () => [
    [-16, 16].map((x) => move(x, 2, bush(look, random.pick(['#e0457b', '#f7a11b'])), 0.65)),
    slab(0, 64, 17, look.pop, 3),
    slab(0, 68, 4, lighter(look.pop), 2),
  ];
  return [
    shell(camera, look, tiledFloor),
    sideDoor(camera, look),
    camera.stand(HALF, 0, [
      crop(-HALF, TOP, ROOM.width, ROOM.height, [
        rect(-HALF, -40, ROOM.width, 40, '#62a866'),
        move(0, -30, homeView(look), 0.88),
      ]),
      random.pick(RAILINGS),
      slab(-99, ROOM.width, 6, look.wood),
      slab(-8, ROOM.width, 8, darker(look.wall)),
      random.pick([arcade, awning, fairyLights])(look),
    ]),
    sunlight(camera, { x: 330, width: 400, sill: 0, beam: false }),
    camera.lay([0, ROOM.width], [0, 8], shade()),
    [95, 445].map((x) => random.chance(0.7) && camera.hang(x, 96, 8, planter())),
    [45, 490].map((x) => random.chance(0.7) && camera.suspend(x, 40, hangingPlant(look))),
    camera.stand(48, 35, housePlant(look)),
    camera.stand(492, 50, housePlant(look)),
    camera.stand(455, 85, flowerPot(look)),
    furnishing === 'semi' && [225, 300].map((x) => camera.stand(x, 100, mudda(look))),
    furnishing === 'full' && [
      rug(camera, look, [135, 410], [70, 175]),
      random.pick(SEATING)(camera, look),
    ],
  ];
};
