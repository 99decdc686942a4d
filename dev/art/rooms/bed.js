import { CANE, darker, gleam, lighter, shade } from '../colors.js';
import { cushion, splayedLegs } from '../parts/seating.js';
import { bothSides, dot, downward, line, move, oval, rect, slab, spread } from '../svg.js';

const LENGTH = 165;
const MATTRESS = 48;

const HEADBOARDS = [
  ({ fabric }, width) => {
    const flutes = Math.round(width / 22);
    return spread(flutes, -width / 2, width / 2 - width / flutes, (x) =>
      rect(x, -116, width / flutes - 0.5, 96, downward(fabric, darker(fabric, 0.3)), 9),
    );
  },
  ({ wood }, width) => [
    slab(-112, width, 104, wood, 22),
    slab(-105, width - 14, 80, CANE, 16),
    spread(Math.round(width / 7), 18 - width / 2, width / 2 - 18, (x) =>
      line(`M${x}-103v60`, shade(), 0.9),
    ),
  ],
  ({ wood }, width) => [
    spread(Math.round(width / 12), -width / 2, width / 2, (x) => line(`M${x}-100v60`, wood, 2.6)),
    slab(-106, width, 8, wood, 2),
    bothSides([line(`M${width / 2}-2V-110`, darker(wood), 6), dot(width / 2, -116, 4.5, wood)]),
  ],
];

export const bed = (camera, look, x, width = 170) => {
  const { random } = look;
  const [cover, runner] = random.shuffle([look.fabric, look.pop, look.accent]);
  const span = (extra) => [x - width / 2 - extra, x + width / 2 + extra];
  const sleepers = width > 120 ? [-width / 4, width / 4] : [0];
  const printed = (draw) => spread(Math.round(width / 15), ...span(-6), draw);
  return [
    [12, 5].map((extra) => camera.lay(span(extra), [0, LENGTH + extra], shade(0.1))),
    camera.stand(x, 4, random.pick(HEADBOARDS)(look, width + 12)),
    camera.stand(x, LENGTH - 3, splayedLegs(width / 2 - 4, 16, look.wood)),
    camera.box(span(1), [13, 27], [8, LENGTH], look.wood, 4),
    camera.box(span(-3), [31, MATTRESS - 2], [10, LENGTH - 4], '#f7f1e6', 12),
    camera.hang(
      x,
      MATTRESS,
      28,
      sleepers.map((offset) =>
        move(offset, 0, [
          oval(0, 0, 35, 4, shade()),
          slab(-30, 66, 30, downward('#ffffff', '#eadfce'), 11),
          move(-offset / 4, 5, cushion(look, runner), 0.75),
        ]),
      ),
    ),
    camera.box(span(0), [27, MATTRESS], [74, LENGTH], cover, 14),
    camera.box(span(0), [MATTRESS, MATTRESS + 1], [70, 82], lighter(cover, 0.5), 12),
    printed((at) =>
      [104, 120, 136, 152].map((z) =>
        camera.hang(at, MATTRESS, z, oval(0, 0, 2.8, 0.9, gleam(0.55))),
      ),
    ),
    camera.hang(x, 34, LENGTH, slab(0, width + 5, 6, runner)),
    printed((at) => camera.hang(at, 31, LENGTH, dot(0, 0, 1.4, gleam(0.8)))),
  ];
};
