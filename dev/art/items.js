import { CANE, darker, gleam, groundShadow, lighter, mix, shade, WHITE } from './colors.js';
import { chooseLook } from './palettes.js';
import { airCooler, fridge, microwave, washingMachine } from './parts/appliances.js';
import { books } from './parts/decor.js';
import { tableLamp } from './parts/fixtures.js';
import { bookshelf, desk, diningTable, wardrobe } from './parts/furniture.js';
import { laptop, phone, speaker, television } from './parts/gadgets.js';
import { cooker, dinnerSet, mixer } from './parts/kitchenware.js';
import { housePlant } from './parts/plants.js';
import { officeChair, sofa } from './parts/seating.js';
import { bicycle } from './parts/vehicles.js';
import { bed } from './rooms/bed.js';
import { createCamera, ROOM } from './rooms/camera.js';
import { arch, dot, downward, move, picture, rect, shape, spread } from './svg.js';

const loneBed = (look) => {
  const camera = createCamera({
    eyeX: ROOM.width / 2,
    eyeY: 230,
    zoom: 1,
    centre: 0,
    horizon: -305,
  });
  return bed(camera, look, ROOM.width / 2);
};

const onFloor = (draw, scale) => ({ draw, scale });
const onTable = (draw, scale) => ({ draw, scale, small: true });

const CATALOGUE = {
  fridge: onFloor(fridge, 4.1),
  washingMachine: onFloor(washingMachine, 7.2),
  microwave: onTable(microwave, 13.5),
  airCooler: onFloor(airCooler, 6.3),
  mixer: onTable(mixer, 14),
  sofa: onFloor(sofa, 4.1),
  bed: onFloor(loneBed, 3.1),
  desk: onFloor((look) => [desk(look), move(22, -76, books(look), 0.8)], 6),
  officeChair: onFloor(officeChair, 5.5),
  wardrobe: onFloor(wardrobe, 3.4),
  bookshelf: onFloor(bookshelf, 3.9),
  diningTable: onFloor(diningTable, 4.6),
  television: onTable(television, 7.4),
  laptop: onTable(laptop, 14.5),
  phone: onTable(phone, 11),
  speaker: onTable(speaker, 10),
  cooker: onTable(() => move(-4, 0, cooker()), 14.5),
  lamp: onTable(tableLamp, 13.5),
  dinnerSet: onTable(dinnerSet, 9.4),
  bicycle: onFloor(bicycle, 4.9),
};

// These leave room for a plant beside them.
const NARROW = ['fridge', 'airCooler', 'mixer', 'officeChair', 'bookshelf', 'lamp'];

export const THINGS = Object.keys(CATALOGUE);

export const drawItem = ({ thing, seed }) => {
  const look = chooseLook(thing, seed);
  const { random } = look;
  const { draw, scale, small } = CATALOGUE[thing];
  const halo = mix(look.wall, look.feature, 0.45);
  const surface = small ? mix(look.wood, CANE, 0.6) : '#ecd6b6';
  return picture(1000, 1000, [
    rect(0, 0, 1000, 720, mix(look.wall, look.accent, 0.1)),
    random.pick([
      dot(500, 470, 380, halo),
      move(500, 720, arch(660, 650, halo)),
      spread(20, 2, 952, (x) => rect(x, 330, 46, 390, halo, 3)),
    ]),
    shape('M0 0H150L640 720H400L0 130ZM200 0H330L820 720H690Z', gleam(0.2)),
    rect(0, 720, 1000, 280, downward(darker(surface, 0.06), lighter(surface))),
    small ? rect(0, 950, 1000, 50, shade(0.2)) : rect(0, 696, 1000, 24, WHITE),
    NARROW.includes(thing) && move(random.pick([130, 870]), 752, housePlant(look), 2.5),
    small && move(500, 820, groundShadow(110), 4.4),
    move(500, 820, draw(look), scale),
  ]);
};
