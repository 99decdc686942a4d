import { ornament, roundMirror, wallArt } from '../parts/decor.js';
import { airConditioner, floorLamp, tableLamp } from '../parts/fixtures.js';
import { desk, sideboard, wardrobe } from '../parts/furniture.js';
import { laptop } from '../parts/gadgets.js';
import { hangingPlant, housePlant } from '../parts/plants.js';
import { armchair, caneChair, pouf } from '../parts/seating.js';
import { move } from '../svg.js';
import { bed } from './bed.js';
import { dwelling } from './dwelling.js';
import { rug } from './floors.js';

const bedside = (look, onTop = tableLamp) => [sideboard(look, 1), move(0, -52, onTop(look))];

const withWardrobe = {
  opening: { x: 80, width: 96, sill: 80 },
  focus: { x: 285, width: 250 },
  furnish: (camera, look) => [
    rug(camera, look, [150, 420], [90, 205]),
    camera.mount(285, 168, wallArt(look)),
    camera.stand(478, 28, wardrobe(look, 2)),
    [165, 400].map((x, index) => camera.stand(x, 25, bedside(look, index ? ornament : tableLamp))),
    camera.stand(55, 55, housePlant(look)),
    bed(camera, look, 283),
  ],
};

const withBalcony = {
  opening: { x: 420, width: 170, sill: 0 },
  focus: { x: 155, width: 310 },
  furnish: (camera, look) => [
    rug(camera, look, [70, 330], [100, 205]),
    camera.mount(160, 168, wallArt(look)),
    [42, 285].map((x) => camera.stand(x, 25, bedside(look))),
    camera.stand(500, 40, housePlant(look)),
    bed(camera, look, 162),
    camera.stand(425, 105, armchair(look)),
  ],
};

const withStudy = {
  opening: { x: 120, width: 150, sill: 100 },
  focus: { x: 385, width: 310 },
  furnish: (camera, look) => [
    rug(camera, look, [110, 270], [105, 190]),
    camera.mount(380, 250, airConditioner),
    camera.mount(380, 165, wallArt(look)),
    camera.stand(120, 35, [desk(look), move(-14, -76, laptop(look))]),
    camera.stand(172, 72, caneChair(look)),
    camera.stand(256, 25, bedside(look)),
    camera.stand(503, 35, look.random.pick([floorLamp, housePlant])(look)),
    bed(camera, look, 378),
  ],
};

const underWindow = {
  opening: { x: 335, width: 240, sill: 105 },
  focus: { x: 90, width: 180 },
  furnish: (camera, look) => [
    rug(camera, look, [195, 465], [95, 205]),
    camera.mount(92, 135, roundMirror()),
    camera.stand(98, 25, [sideboard(look, 3), move(-36, -52, ornament(look))]),
    camera.stand(120, 95, pouf(look)),
    camera.stand(212, 25, bedside(look)),
    camera.suspend(505, 30, hangingPlant(look)),
    camera.stand(475, 40, housePlant(look)),
    bed(camera, look, 335),
  ],
};

const fittings = (camera, look, { x, width }) =>
  camera.stand(x + 6, 22, wardrobe(look, width > 260 ? 4 : 3));

const layouts = [withWardrobe, withBalcony, withStudy, underWindow];

export const bedroom = (look, furnishing) => dwelling({ look, furnishing, layouts, fittings });
