import { BRASS, CREAM, darker, GLASS, gleam, glow, INK, lighter, shade, STEEL } from '../colors.js';
import { fridge, microwave } from '../parts/appliances.js';
import { clock } from '../parts/decor.js';
import { pendant } from '../parts/fixtures.js';
import { fruitBowl } from '../parts/furniture.js';
import {
  cooker,
  ladleRail,
  matka,
  mixer,
  POLISHED,
  spiceJars,
  stove,
  tap,
} from '../parts/kitchenware.js';
import { housePlant, tablePlant } from '../parts/plants.js';
import { mudda } from '../parts/seating.js';
import { line, move, shape, slab, spread, times } from '../svg.js';
import { chooseCamera } from './camera.js';
import { rug, tiledFloor } from './floors.js';
import { shell, sunnyWindow } from './shell.js';
import { wallTiles } from './walls.js';

const WORKTOP = 88;
const RUN = 440;

const LAYOUTS = [
  { sink: 225, windowWidth: 120, hob: 375, cupboards: [[0, 150]], gadgets: 105 },
  { sink: 130, windowWidth: 150, hob: 275, cupboards: [[330, RUN]], gadgets: 375 },
  {
    sink: 355,
    windowWidth: 140,
    hob: 140,
    cupboards: [
      [0, 92],
      [188, 272],
    ],
    gadgets: 235,
  },
];

const chimney = [
  glow(0, 20, 45),
  slab(-92, 28, 72, POLISHED),
  shape('M-14-22H14L40-4H-40Z', POLISHED),
  slab(-5, 80, 6, INK, 1.5),
];

const cabinets = (camera, [left, right], [bottom, top], zs, paint, glazed = false) => {
  const count = Math.round((right - left) / 48);
  const width = (right - left) / count;
  const height = top - bottom;
  return [
    camera.box([left, right], [bottom, top], zs, darker(paint, 0.14)),
    times(count, (index) =>
      camera.hang(left + (index + 0.5) * width, top, zs[1], [
        slab(1, width - 1.6, height - 2, paint, 1),
        slab(7, width - 13, height - 16, glazed ? lighter(GLASS, 0.4) : shade(0.06), 1),
        glazed && line('M-8 30 6 16M-6 39 8 25', gleam(0.8), 1.6),
        slab(bottom > WORKTOP ? height - 6 : 11, 14, 2, BRASS, 1),
      ]),
    ),
  ];
};

const counter = (camera, [left, right], [back, near], { paint, stone }) => [
  camera.lay([left, right + 5], [back, near + 8], shade()),
  camera.box([left, right - 3], [0, 9], [back, near - 4], darker(paint, 0.5)),
  cabinets(camera, [left, right], [9, WORKTOP - 4], [back, near], paint),
  camera.box([left, right + 2], [WORKTOP - 4, WORKTOP], [back, near + 2], stone),
];

const returnCounter = (camera, look, finish) => [
  counter(camera, [0, 58], [57, 175], finish),
  spread(3, 62, 138, (z) => line(camera.side(58, [14, 79], [z, z + 33]), shade(0.18), 1.5)),
];

const breakfastBar = (camera, look, finish, furnishing) => [
  counter(camera, [0, 150], [125, 170], finish),
  furnishing === 'full' && [
    camera.hang(105, WORKTOP, 150, fruitBowl(look)),
    camera.stand(188, 165, mudda(look)),
  ],
];

const openShelves = (camera, look, [left, right], stocked) =>
  [165, 205].map((y) => [
    camera.box([left + 8, right - 6], [y - 4, y], [0, 20], look.wood),
    camera.hang(
      (left + right) / 2,
      y,
      18,
      stocked ? spiceJars(look, 5) : y < 200 && tablePlant(look),
    ),
  ]);

export const kitchen = (look, furnishing) => {
  const { random } = look;
  const camera = chooseCamera(look, { close: true });
  const { sink, windowWidth, hob, cupboards, gadgets } = random.pick(LAYOUTS);
  const finish = {
    paint: random.pick([look.fabric, look.pop, look.wood]),
    stone: random.pick(['#34333f', '#f5efe4']),
  };
  const fitted = furnishing !== 'none';
  const full = furnishing === 'full';
  const onWorktop = (x, drawing) => camera.hang(x, WORKTOP, 30, drawing);
  const upperPaint = random.pick([CREAM, finish.paint]);
  const extension = random.pick([returnCounter, breakfastBar, null]);
  return [
    shell(camera, look, tiledFloor),
    camera.mount(0, WORKTOP, wallTiles(look, RUN, random.pick([80, 80, 175]))),
    sunnyWindow(camera, look, { x: sink, width: windowWidth, sill: 118 }, false),
    fitted && rug(camera, look, [215, 410], [95, 160]),
    cupboards.map((xs) =>
      fitted && random.chance(0.7)
        ? cabinets(camera, xs, [160, 232], [0, 32], upperPaint, random.chance(0.5))
        : openShelves(camera, look, xs, fitted),
    ),
    fitted && [
      camera.mount(hob, 156, ladleRail),
      camera.hang(hob, 172, 20, chimney),
      camera.mount(490, 208, clock(look)),
    ],
    camera.stand(486, 52, full ? fridge(look) : housePlant(look)),
    counter(camera, [0, RUN], [0, 55], finish),
    line(
      camera.level([sink - 30, sink + 30], WORKTOP, [16, 48]),
      lighter(STEEL),
      3,
      darker(STEEL, 0.25),
    ),
    camera.hang(sink - 5, WORKTOP, 10, tap),
    camera.hang(sink + 42, 118, 4, tablePlant(look)),
    onWorktop(hob, fitted ? stove : matka),
    full && [
      onWorktop(hob - 15, move(0, -12, cooker())),
      onWorktop(gadgets - 14, microwave(look)),
      onWorktop(gadgets + 36, mixer(look)),
      onWorktop(28, matka),
    ],
    extension?.(camera, look, finish, furnishing),
    camera.suspend(fitted ? sink : hob, 50, pendant(look, fitted ? 24 : 55)),
  ];
};
