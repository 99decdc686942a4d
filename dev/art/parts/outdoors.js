import { CREAM, darker, gleam, INK, lighter, shade } from '../colors.js';
import { downward, line, move, rect, shape, slab, spread, times } from '../svg.js';
import { landscape } from './landscape.js';
import { palm, tree } from './plants.js';

// Outdoor scenes are laid out in the picture's own pixels, with buildings standing on this line.
export const GROUND = 620;

export const backdrop = (look) => [
  move(600, GROUND - 20, landscape(look), 1.9),
  rect(0, GROUND - 20, 1200, 200, downward('#8fc273', '#5fa160')),
];

export const road = (top) => [
  rect(0, top - 22, 1200, 22, '#ead7b8'),
  rect(0, top, 1200, 800 - top, downward('#6f7389', '#565a72')),
  times(20, (index) => rect(index * 60, top - 3, 60, 11, index % 2 ? INK : '#f3c845')),
  spread(7, 20, 1100, (x) => rect(x, top + (800 - top) * 0.66, 90, 7, gleam(0.75), 3)),
];

export const streetTree = (look) =>
  look.random.chance(0.4)
    ? palm(look)
    : tree(look, look.random.pick([undefined, '#ee5f3a', '#f7cb45', '#f09ac0']));

export const facadeWindow = (width, height, trim) => [
  slab(-height - 3, width + 6, height + 6, CREAM),
  slab(-height, width, height, downward('#3f6f93', '#9fd2e4')),
  shape(`M${-width / 2} 0l${width * 0.5} ${-height}h${width * 0.25}L${-width / 4} 0Z`, gleam(0.2)),
  line(`M0 0V${-height}`, CREAM, 2),
  slab(-height - 3, width + 6, 9, shade(0.22)),
  slab(-height - 8, width + 16, 6, trim, 1),
];

export const balustrade = (width, height, color) => [
  spread(Math.round(width / 11), 2 - width / 2, width / 2 - 2, (x) =>
    line(`M${x} 0V${-height}`, color, 2),
  ),
  slab(-height - 2, width, 4, color, 2),
];

// A block seen a little from the right, so that it shows a shaded side.
export const block = (width, height, paint) => [
  shape(`M${width / 2 - 1} ${-height}l40 16V0h-40Z`, darker(paint, 0.22)),
  slab(-height, width, height, downward(lighter(paint, 0.2), paint)),
];
