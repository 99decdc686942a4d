import { chooseLook } from '../palettes.js';
import { picture } from '../svg.js';
import { market, park, roadworks } from './daytime.js';
import { darkLane, festival } from './night.js';
import { dampWall, leakingTap, switchboard } from './repairs.js';

const SCENES = { park, market, darkLane, roadworks, festival, leakingTap, switchboard, dampWall };

export const STREET_SCENES = Object.keys(SCENES);

export const drawStreet = ({ scene, seed }) =>
  picture(1200, 800, SCENES[scene](chooseLook(scene, seed)));
