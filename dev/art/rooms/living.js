import { clock, ornament, poster, wallArt, wallShelf } from '../parts/decor.js';
import { floorLamp, pendant, tableLamp } from '../parts/fixtures.js';
import { bookshelf, coffeeTable, diningTable, sideboard } from '../parts/furniture.js';
import { television } from '../parts/gadgets.js';
import { hangingPlant, housePlant } from '../parts/plants.js';
import { armchair, jhoola, mudda, pouf, sofa } from '../parts/seating.js';
import { move } from '../svg.js';
import { ROOM } from './camera.js';
import { dwelling } from './dwelling.js';
import { rug } from './floors.js';

const lowSeat = (look) => look.random.pick([pouf, mudda])(look);
const cornerPiece = (look) => look.random.pick([floorLamp, housePlant])(look);

const sofaBesideWindow = {
  opening: { x: 425, width: 140, sill: 80 },
  focus: { x: 160, width: 320 },
  furnish: (camera, look) => [
    rug(camera, look, [80, 330], [65, 190]),
    camera.mount(170, 160, wallArt(look)),
    camera.stand(40, 30, cornerPiece(look)),
    camera.stand(182, 55, sofa(look)),
    camera.stand(500, 45, housePlant(look)),
    camera.stand(400, 105, armchair(look)),
    camera.stand(215, 145, coffeeTable(look)),
  ],
};

const swingByBalcony = {
  opening: { x: 170, width: 240, sill: 0 },
  focus: { x: 435, width: 210 },
  furnish: (camera, look) => [
    rug(camera, look, [230, 470], [85, 195]),
    camera.mount(435, 165, wallArt(look)),
    camera.stand(312, 25, housePlant(look)),
    camera.stand(428, 55, sofa(look, 2)),
    camera.stand(150, 75, jhoola(look, ROOM.height)),
    camera.stand(375, 145, coffeeTable(look)),
    camera.stand(275, 160, lowSeat(look)),
  ],
};

const televisionWall = {
  opening: { x: 125, width: 160, sill: 60 },
  focus: { x: 385, width: 250 },
  furnish: (camera, look) => [
    rug(camera, look, [190, 450], [80, 195]),
    camera.mount(385, 170, wallShelf(look)),
    camera.stand(380, 30, [sideboard(look), move(0, -52, television(look))]),
    camera.stand(498, 50, housePlant(look)),
    camera.stand(250, 25, cornerPiece(look)),
    camera.stand(135, 100, sofa(look, 2)),
    camera.stand(305, 150, coffeeTable(look)),
    camera.stand(420, 160, lowSeat(look)),
  ],
};

const livingAndDining = {
  opening: { x: 150, width: 200, sill: 85 },
  focus: { x: 425, width: 230 },
  furnish: (camera, look) => {
    const lamp = pendant(look, 70);
    return [
      rug(camera, look, [55, 280], [75, 195]),
      camera.mount(425, 165, poster(look)),
      camera.stand(290, 22, housePlant(look)),
      camera.stand(150, 60, sofa(look)),
      camera.stand(412, 85, diningTable(look)),
      [358, 462].map((x) => camera.suspend(x, 70, lamp)),
      camera.stand(175, 150, coffeeTable(look)),
    ];
  },
};

const pictureWindow = {
  opening: { x: 345, width: 300, sill: 0 },
  focus: { x: 82, width: 164 },
  furnish: (camera, look) => [
    rug(camera, look, [170, 460], [85, 205]),
    camera.stand(84, 20, bookshelf(look)),
    camera.mount(82, 212, clock(look)),
    camera.stand(492, 45, cornerPiece(look)),
    camera.stand(335, 75, sofa(look)),
    camera.stand(180, 40, housePlant(look)),
    camera.stand(320, 160, coffeeTable(look)),
    camera.stand(195, 160, lowSeat(look)),
  ],
};

const sittingCircle = {
  opening: { x: 85, width: 100, sill: 45 },
  focus: { x: 300, width: 260 },
  furnish: (camera, look) => [
    rug(camera, look, [150, 430], [70, 200]),
    camera.mount(300, 162, wallArt(look)),
    camera.suspend(480, 25, hangingPlant(look)),
    camera.stand(472, 28, [sideboard(look, 2), move(16, -52, tableLamp(look))]),
    camera.stand(298, 50, sofa(look)),
    camera.stand(158, 28, housePlant(look)),
    camera.stand(118, 130, armchair(look)),
    camera.stand(290, 140, coffeeTable(look)),
    camera.stand(415, 150, lowSeat(look)),
  ],
};

const fittings = (camera, look, { x, width }) => [
  camera.mount(x, 145, wallArt(look)),
  camera.stand(x + 6, 24, [
    sideboard(look, width > 220 ? 4 : 3),
    move(-32, -52, ornament(look)),
    move(34, -52, tableLamp(look)),
  ]),
  camera.stand(270, 110, lowSeat(look)),
];

const layouts = [
  sofaBesideWindow,
  swingByBalcony,
  televisionWall,
  livingAndDining,
  pictureWindow,
  sittingCircle,
];

export const living = (look, furnishing) => dwelling({ look, furnishing, layouts, fittings });
