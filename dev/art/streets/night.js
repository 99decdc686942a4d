import { CLAY, gleam, glow, LAMPLIGHT, MARIGOLD, sheer, WHITE } from '../colors.js';
import { festoon, mandala } from '../parts/decor.js';
import { GROUND, road } from '../parts/outdoors.js';
import { person } from '../parts/people.js';
import { leaf, tree } from '../parts/plants.js';
import { scooter } from '../parts/vehicles.js';
import {
  dot,
  downward,
  flatten,
  line,
  move,
  outward,
  oval,
  rect,
  shape,
  spread,
  times,
} from '../svg.js';
import { lampPost, litWindows, terrace } from './terrace.js';

const nightSky = ({ random }) => [
  rect(0, 0, 1200, GROUND, downward('#27306b', '#b0659a')),
  times(40, () => dot(random.int(0, 1200), random.int(0, 220), random.int(1, 2), WHITE)),
];

const darkness = (depth) => rect(0, 0, 1200, 800, sheer('#141a4a', depth));

export const darkLane = (look) => [
  nightSky(look),
  terrace(look),
  road(GROUND + 22),
  move(1090, GROUND + 10, tree(look), 2),
  move(760, 700, scooter(look), 1.3),
  darkness(0.68),
  move(look.random.int(500, 900), 85, [
    glow(0, 0, 70, '#8f9be0'),
    shape('M6-30A30 30 0 1 0 28 14 27 27 0 0 1 6-30Z', '#fff8dc'),
  ]),
  litWindows(look, 0.12),
  shape('M172 275h36L370 715H10Z', downward(sheer(LAMPLIGHT, 0.5), sheer(LAMPLIGHT, 0.04))),
  oval(190, 705, 230, 52, outward(sheer(LAMPLIGHT, 0.55), sheer(LAMPLIGHT, 0))),
  [110, 500, 880].map((x, index) => move(x, GROUND + 20, lampPost(index === 0))),
];

const FESTIVE = ['#ff5d8f', MARIGOLD, '#3fd0c0', '#ffe066'];

const diya = [
  glow(0, -20, 40),
  move(0, -10, leaf(24, 8, '#ffd447')),
  shape('M-19-12H19Q14 2 0 2T-19-12Z', CLAY),
];

const kandil = (paper) => [
  glow(0, 70, 100),
  line('M0 0V34', gleam(0.7), 2),
  spread(6, -19, 19, (x, index) => line(`M${x} 104v${48 + (index % 2) * 14}`, paper, 5)),
  shape('M-22 32H22L44 68 22 106H-22L-44 68Z', paper),
  shape('M0 40 24 68 0 98-24 68Z', '#fff3c4'),
];

export const festival = (look) => [
  nightSky(look),
  terrace(look),
  rect(0, GROUND, 1200, 180, '#c98a62'),
  darkness(0.42),
  litWindows(look, 0.7),
  [0, 400, 800].map((x) =>
    move(
      x,
      345,
      festoon({ width: 400, sag: 50, count: 30 }, (index) =>
        dot(0, 0, 8, index % 3 ? MARIGOLD : '#ffd447'),
      ),
    ),
  ),
  move(
    0,
    90,
    festoon({ width: 1200, sag: 60, count: 6 }, (index) => kandil(FESTIVE[index % 4])),
  ),
  move(
    600,
    695,
    flatten(0.28, [
      glow(0, 0, 42),
      dot(0, 0, 24, WHITE),
      dot(0, 0, 22.5, '#7a2a6b'),
      mandala({ pop: FESTIVE[0], accent: FESTIVE[3], fabric: FESTIVE[2] }),
    ]),
    9,
  ),
  spread(10, 50, 1150, (x) => move(x, GROUND + 12, diya, 0.9)),
  move(600, 697, diya, 1.5),
  [
    [215, 1.5],
    [320, 1],
    [890, 1.45],
    [990, 1.55],
  ].map(([x, size], index) => move(x, 715, person(look, index % 2 === 0), size)),
];
