import {
  BRASS,
  darker,
  GLASS,
  gleam,
  groundShadow,
  INK,
  lighter,
  shade,
  sheer,
  STEEL,
} from '../colors.js';
import { geyser, washingMachine } from '../parts/appliances.js';
import { roundMirror } from '../parts/decor.js';
import { sconce } from '../parts/fixtures.js';
import { sideboard } from '../parts/furniture.js';
import { tap } from '../parts/kitchenware.js';
import { housePlant, tablePlant } from '../parts/plants.js';
import {
  across,
  arch,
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
import { chooseCamera, ROOM } from './camera.js';
import { rug, tiledFloor } from './floors.js';
import { shell, sunnyWindow } from './shell.js';
import { wallTiles } from './walls.js';

const CHINA = across('#ffffff', '#dde7ea');
const SHOWER_WIDTH = 160;

const LAYOUTS = [
  { basinX: 262, toiletX: 395, cornerX: 490 },
  { basinX: 375, toiletX: 232, cornerX: 492 },
  { basinX: 455, toiletX: 315, cornerX: 218 },
];

const toilet = [
  groundShadow(50),
  rect(-20, -86, 46, 44, shade(), 6),
  slab(-88, 44, 44, CHINA, 6),
  slab(-91, 48, 6, '#ffffff', 3),
  slab(-94, 9, 3, STEEL, 1),
  shape('M-23-42H23Q23-22 12-16L15 0H-15L-12-16Q-23-22-23-42Z', CHINA),
  oval(0, -41, 24, 7, STEEL),
  oval(0, -43.5, 24, 7, '#ffffff'),
];

const basin = [
  move(-7, -8, tap),
  shape('M-28-15H28Q26 1 12 1H-12Q-26 1-28-15Z', CHINA),
  oval(0, -15, 28, 3.5, '#d2e1e6'),
];

const pedestal = [groundShadow(36), shape('M-11-76H11L8-10 12 0H-12L-8-10Z', CHINA)];

const archedMirror = () =>
  move(0, 36, [
    arch(60, 84, INK),
    move(0, -2, arch(56, 80, downward(GLASS, '#f1f9f9'))),
    line('M-14-36 8-58M-8-26 14-48', gleam(0.8), 2.5),
  ]);

const shower = (metal) => [
  line('M-22-100V-204q0-12 12-12H8q8 0 8 10M-34-104h24M-22-62v-8h10', metal, 3),
  dot(-22, -104, 6, metal),
  shape('M0-199q16-15 32 0Z', metal),
  spread(5, -12, 12, (x) => line(`M${16 + x}-193l${x * 0.6} 70`, gleam(0.6), 1)),
];

export const bucket = ({ pop, accent }) => [
  groundShadow(36),
  shape('M-18-36H18L14 0H-14Z', across(lighter(pop), darker(pop))),
  oval(0, -36, 19.5, 4.5, lighter(pop, 0.3)),
  oval(0, -35.6, 16.5, 3, GLASS),
  line('M-18-33Q0-10 18-33', STEEL, 1.2),
  move(28, 1, [shape('M-7-14H7L6 0H-6Z', accent), line('M7-12h5v8', accent, 2)]),
];

const towels = ({ pop, accent }) => [
  line('M-30 0H30', darker(STEEL), 2),
  [pop, accent].map((cloth, index) =>
    move(index * 26 - 13, -2, [
      slab(0, 23, 34 - index * 6, cloth, 2),
      slab(25 - index * 6, 23, 3, gleam(0.7)),
    ]),
  ),
];

export const bathroom = (look, furnishing) => {
  const { random } = look;
  const camera = chooseCamera(look, { close: true });
  const { basinX, toiletX, cornerX } = random.pick(LAYOUTS);
  const metal = random.pick([INK, darker(BRASS)]);
  const fitted = furnishing !== 'none';
  return [
    shell(camera, look, tiledFloor),
    camera.stand(
      SHOWER_WIDTH,
      0,
      wallTiles(look, ROOM.width - SHOWER_WIDTH, random.pick([120, 140])),
    ),
    camera.stand(
      0,
      0,
      wallTiles({ ...look, feature: random.pick([look.pop, look.fabric]) }, SHOWER_WIDTH, 262),
    ),
    sunnyWindow(camera, look, { x: toiletX, width: 84, sill: 158 }, false),
    camera.stand(62, 4, shower(metal)),
    camera.mount(basinX, 162, random.pick([roundMirror, archedMirror])()),
    [-50, 50].map((offset) => camera.mount(basinX + offset, 172, sconce)),
    fitted && [
      camera.mount(128, 188, geyser(look)),
      camera.mount(toiletX, 136, towels(look)),
      rug(camera, look, [basinX - 75, basinX + 45], [65, 125]),
    ],
    camera.stand(toiletX, 38, toilet),
    camera.stand(basinX, 28, [
      fitted ? [move(0, 0, sideboard(look, 2), 1.42), move(43, -74, tablePlant(look))] : pedestal,
      move(0, -75, basin),
    ]),
    camera.stand(cornerX, 50, furnishing === 'full' ? washingMachine(look) : housePlant(look)),
    camera.stand(62, 42, bucket(look)),
    fitted && [
      line(camera.side(SHOWER_WIDTH, [0, 215], [0, 85]), metal, 3, sheer(GLASS, 0.25)),
      line(camera.front([0, SHOWER_WIDTH], [0, 215], 85), metal, 4, sheer(GLASS, 0.18)),
      camera.hang(120, 110, 85, [
        line('M-30-10 0-44M-26 6 10-34', gleam(0.5), 2.5),
        line('M28-6v26', metal, 2.5),
      ]),
    ],
  ];
};
