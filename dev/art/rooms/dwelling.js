import { airConditioner, ceilingFan, door, sconce, switchPlate } from '../parts/fixtures.js';
import { flowerPot, housePlant } from '../parts/plants.js';
import { move } from '../svg.js';
import { chooseCamera, ROOM } from './camera.js';
import { shell, sideDoor, sidePainting, sunnyWindow } from './shell.js';
import { featureWall } from './walls.js';

const FAN_X = ROOM.width / 2;

const bareWall = (camera, look, { x, width }) =>
  look.random.chance(0.6)
    ? [
        camera.stand(x, 0, door(look)),
        camera.mount(x + 64, 120, switchPlate),
        width > 180 && camera.mount(x - 72, 175, sconce),
      ]
    : [
        [-1, 1].map((side) => camera.mount(x + (side * width) / 5, 178, sconce)),
        camera.mount(x + width / 5, 115, switchPlate),
        camera.stand(x - width / 5, 30, housePlant(look)),
      ];

const windowPlants = (camera, look, { x, width }) => {
  const side = x > ROOM.width / 2 ? 1 : -1;
  const corner = x + side * (width / 2 - 8);
  return [
    camera.stand(corner, 40, housePlant(look)),
    camera.stand(corner - side * 36, 58, move(0, 0, flowerPot(look), 0.7)),
  ];
};

// What living rooms and bedrooms share. A layout places the window and the feature wall and
// furnishes the room in full; `fittings` is what a semi-furnished one has at that wall instead.
export const dwelling = ({ look, furnishing, layouts, fittings }) => {
  const { random } = look;
  const camera = chooseCamera(look);
  const { opening, focus, furnish } = random.pick(layouts);
  const contents = {
    none: () => [bareWall(camera, look, focus), windowPlants(camera, look, opening)],
    semi: () => [
      Math.abs(focus.x - FAN_X) > 105 && camera.mount(focus.x, 252, airConditioner),
      fittings(camera, look, focus),
      windowPlants(camera, look, opening),
    ],
    full: () => furnish(camera, look),
  };
  return [
    shell(camera, look),
    (furnishing === 'full' && random.chance(0.5) ? sidePainting : sideDoor)(camera, look),
    camera.stand(focus.x, 0, featureWall(look, focus.width)),
    sunnyWindow(camera, look, opening, furnishing !== 'none'),
    contents[furnishing](),
    camera.suspend(FAN_X, 115, ceilingFan(look)),
  ];
};
