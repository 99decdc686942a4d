// The demo's pictures. Each function returns SVG markup, and the same seed gives the same picture.
export { AD_COUNT, drawAd } from './ads.js';
export { drawDocument } from './documents.js';
export { drawItem, THINGS } from './items.js';
export { drawPortrait } from './portrait.js';
export { drawRoom, ROOM_SCENES } from './rooms/index.js';
export { drawStreet, STREET_SCENES } from './streets/index.js';
