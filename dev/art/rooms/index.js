import { chooseLook } from '../palettes.js';
import { flip, move, picture } from '../svg.js';
import { balcony } from './balcony.js';
import { bathroom } from './bathroom.js';
import { bedroom } from './bedroom.js';
import { building } from './building.js';
import { house } from './house.js';
import { kitchen } from './kitchen.js';
import { living } from './living.js';
import { sharedRoom } from './sharedRoom.js';

const SCENES = { living, bedroom, kitchen, balcony, bathroom, building, house, sharedRoom };

export const ROOM_SCENES = Object.keys(SCENES);

export const drawRoom = ({ scene, furnishing = 'full', seed }) => {
  const look = chooseLook(`${scene}/${furnishing}`, seed);
  const drawing = SCENES[scene](look, furnishing);
  return picture(1200, 800, look.random.chance(0.5) ? move(1200, 0, flip(drawing)) : drawing);
};
