import { WHITE } from '../colors.js';
import { books, festoon, poster, wallShelf } from '../parts/decor.js';
import { tableLamp } from '../parts/fixtures.js';
import { desk, wardrobe } from '../parts/furniture.js';
import { laptop } from '../parts/gadgets.js';
import { caneChair, mudda } from '../parts/seating.js';
import { move, slab } from '../svg.js';
import { bed } from './bed.js';
import { dwelling } from './dwelling.js';
import { rug } from './floors.js';

const snapshots = ({ pop, accent, fabric }) =>
  move(
    -48,
    -20,
    festoon({ width: 96, sag: 12, count: 5 }, (index) => [
      slab(0, 15, 19, WHITE),
      slab(2, 11, 11, [pop, accent, fabric][index % 3]),
    ]),
  );

const study = (camera, look, x) => [
  camera.stand(
    x,
    28,
    move(
      0,
      0,
      [
        desk(look),
        move(-18, -76, laptop(look), 0.9),
        move(32, -76, look.random.pick([books, tableLamp])(look), 0.9),
      ],
      0.92,
    ),
  ),
  camera.stand(x + 8, 62, move(0, 0, look.random.pick([caneChair, mudda])(look), 0.85)),
];

const berth = (camera, look, x) => [
  camera.mount(x, 162, look.random.pick([poster, wallShelf, snapshots])(look)),
  bed(camera, look, x, 86),
];

const layouts = [
  {
    opening: { x: 270, width: 170, sill: 105 },
    focus: { x: 270, width: 540 },
    furnish: (camera, look) => [
      rug(camera, look, [175, 365], [95, 190]),
      [217, 323].map((x) => study(camera, look, x)),
      [90, 450].map((x) => berth(camera, look, x)),
    ],
  },
  {
    opening: { x: 168, width: 76, sill: 110 },
    focus: { x: 385, width: 310 },
    furnish: (camera, look) => [
      [170, 372].map((x) => study(camera, look, x)),
      [58, 482, 272].map((x) => berth(camera, look, x)),
    ],
  },
  {
    opening: { x: 440, width: 130, sill: 105 },
    focus: { x: 170, width: 340 },
    furnish: (camera, look) => [
      rug(camera, look, [365, 500], [95, 180]),
      camera.stand(182, 18, wardrobe(look, 2)),
      study(camera, look, 435),
      [68, 290].map((x) => berth(camera, look, x)),
    ],
  },
];

// A paying guest rents a bed, so this room is furnished whatever the listing says.
export const sharedRoom = (look) => dwelling({ look, furnishing: 'full', layouts });
