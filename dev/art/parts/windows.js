import { darker, gleam, INK, lighter, shade, sheer, WHITE } from '../colors.js';
import { bothSides, crop, dot, line, move, rect, shape, slab, spread } from '../svg.js';
import { homeView } from './landscape.js';

export const LINTEL = 222;

export const paneCount = (width) => Math.max(2, Math.round(width / 58));

const grille = ({ random }, width, sill, iron) => {
  const bars = Math.round(width / 17);
  const along = (draw) =>
    spread(bars, 9 - width / 2, width / 2 - 9, (x) => line(draw(x), iron, 0.9));
  const rail = (y) => line(`M${-width / 2} ${y}h${width}`, iron, 0.9);
  return random.pick([
    [along((x) => `M${x} ${-sill}v-8l-7-10 7-10 7 10-7 10m0-20v-8`), rail(-sill - 36)],
    [along((x) => `M${x - 8} ${-sill}v-22a8 10 0 0 1 16 0v22`), rail(-sill - 33)],
    spread(6, 34 - LINTEL, -sill - 16, rail),
  ]);
};

const curtains = (look, width, sill) => {
  const cloth = look.random.pick([
    look.accent,
    lighter(look.pop, 0.25),
    lighter(look.fabric, 0.3),
    '#fbf3e2',
  ]);
  const hem = sill > 95 ? 140 : 224;
  const panel = look.random.pick([
    [
      shape(`M-26 0H18V${hem}H-8Q-6 ${hem * 0.75} 4 ${hem * 0.6}Q-24 ${hem * 0.4}-26 0Z`, cloth),
      [-14, -2, 10].map((x) =>
        line(`M${x} 2Q${x} ${hem * 0.4} 11 ${hem * 0.6}L${x / 2 + 7} ${hem - 2}`, shade(0.1), 2.5),
      ),
      rect(2, hem * 0.6 - 2, 17, 4, darker(cloth, 0.35), 2),
    ],
    spread(5, -14, 12, (x, index) => rect(x, 0, 8, hem, darker(cloth, index % 2 ? 0.1 : 0), 3.5)),
  ]);
  return move(0, -LINTEL - 10, [
    slab(-1, width + 46, 2.4, darker(look.wood, 0.4)),
    bothSides(move(width / 2, 0, [panel, dot(24, 0, 3, darker(look.wood, 0.4))])),
  ]);
};

// Stands on the floor line; a sill at 0 makes it a balcony's sliding door.
export const glazing = (look, { width, sill, curtained }) => {
  const height = LINTEL - sill;
  const left = -width / 2;
  const frame = look.random.pick(['#ffffff', '#ffffff', darker(look.wood), lighter(INK, 0.12)]);
  return [
    slab(-LINTEL - 4, width + 12, height + 8, shade(0.08)),
    crop(
      left,
      -LINTEL,
      width,
      height,
      move(0, -sill, homeView(look), Math.max(height / 250, width / 660)),
    ),
    shape(`M${left} ${-sill - 20}v-30L${left + width * 0.4} ${-LINTEL}h22Z`, gleam(0.16)),
    sill > 0
      ? grille(look, width, sill, frame)
      : [
          slab(-88, width, 3, WHITE),
          spread(Math.round(width / 11), left, -left, (x) =>
            line(`M${x}-86V0`, sheer(WHITE, 0.9), 1.2),
          ),
        ],
    line(`M${left} ${-LINTEL}h${width}v${height - 2}H${left}Z`, frame, 5),
    spread(paneCount(width) + 1, left, -left, (x) =>
      line(`M${x} ${-LINTEL}v${height - 2}`, frame, 3),
    ),
    look.random.chance(0.5) && slab(26 - LINTEL, width, 2.6, frame),
    sill > 0 && [slab(4 - sill, width + 12, 4, shade()), slab(-sill, width + 16, 5, frame, 1)],
    curtained && curtains(look, width, sill),
  ];
};
