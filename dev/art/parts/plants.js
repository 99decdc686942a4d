import { BRASS, CANE, CLAY, gleam, groundShadow, LEAVES, shade, WHITE } from '../colors.js';
import { dot, line, move, oval, shape, slab, spread, times, turn } from '../svg.js';

export const leaf = (length, width, fill) =>
  shape(
    `M0 0C${-width} ${-length * 0.2} ${-width * 0.7} ${-length * 0.75} 0 ${-length}` +
      `C${width * 0.7} ${-length * 0.75} ${width} ${-length * 0.2} 0 0Z`,
    fill,
  );

const broadLeaves = (random) =>
  spread(8, -36, 36, (angle, index) => {
    const stem = random.int(38, 78) - Math.abs(angle) * 0.5;
    const blade = [leaf(38, 19, LEAVES[index % 3]), line('M0 0V-30', gleam(), 0.7)];
    return turn(angle * 0.7, [
      line(`M0 0V${-stem}`, LEAVES[0], 1.4),
      move(0, -stem, turn(angle, blade)),
    ]);
  });

const arecaFronds = (random) =>
  spread(7, -32, 32, (angle, index) => {
    const length = random.int(85, 112) - Math.abs(angle);
    const pair = [-42, 42].map((tilt) => turn(tilt, leaf(21, 3, LEAVES[index % 3])));
    return turn(angle, [
      line(`M0 0V${-length}`, LEAVES[1], 1.1),
      spread(9, -length * 0.42, -length, (y, step) => move(0, y, pair, 1.1 - step * 0.07)),
    ]);
  });

const snakeBlades = (random) =>
  spread(7, -14, 14, (angle, index) =>
    move(angle * 0.5, 6, turn(angle, leaf(random.int(52, 88), 7, LEAVES[index % 3]))),
  );

export const bush = ({ random }, bloom) => [
  spread(9, -75, 75, (angle, index) =>
    turn(angle, leaf(random.int(30, 42), 13, LEAVES[index % 3])),
  ),
  bloom && spread(13, -70, 70, (angle) => turn(angle, dot(0, -random.int(16, 38), 3.4, bloom))),
];

const potted = (look, foliage) => [
  groundShadow(36),
  move(0, -28, foliage),
  shape(
    'M-17-32h34l-4 28q-1 4-5 4H-8q-4 0-5-4Z',
    look.random.pick([CLAY, WHITE, CANE, BRASS, look.pop]),
  ),
  shape('M7-32h10l-4 28q-1 4-5 4H4Z', shade()),
  slab(-25, 31, 2.5, gleam(0.5)),
];

export const housePlant = (look) =>
  potted(look, look.random.pick([broadLeaves, broadLeaves, arecaFronds, snakeBlades])(look.random));

export const flowerPot = (look) =>
  potted(look, bush(look, look.random.pick(['#f7a11b', '#e0457b', '#fff4dc', '#e5533d'])));

export const tablePlant = (look) => move(0, 0, potted(look, bush(look)), 0.4);

export const hangingPlant = ({ random }) => [
  line('M0 0V30L-11 56M0 30 11 56', '#8a6a48', 0.8),
  shape('M-13 55a13 14 0 0 0 26 0Z', random.pick([CLAY, WHITE])),
  spread(5, -13, 13, (x) =>
    times(random.int(2, 8), (step) =>
      move(x, 52 + step * 6, turn(step % 2 ? 135 : -135, leaf(10, 5, random.pick(LEAVES)))),
    ),
  ),
];

export const palm = ({ random }) => {
  const lean = random.int(-26, 26);
  const frond = (side, index) =>
    shape(
      `M0 0Q${side * 38}-30 ${side * 78} 10l${side * -13}-7 ${side * -2} 5 ${side * -11}-9 ` +
        `${side * -3} 6 ${side * -10}-8 ${side * -4} 6 ${side * -9}-6Z`,
      LEAVES[index % 3],
    );
  return [
    shape(`M-6 0Q-6-110 ${lean - 3}-200h6Q3-110 6 0Z`, '#a07c58'),
    move(lean, -200, [
      [-1, 1].map((side) =>
        spread(5, -62, 42, (angle, index) => turn(angle * side, frond(side, index))),
      ),
      [-5, 4].map((x) => dot(x, 6, 5, '#b98b3c')),
    ]),
  ];
};

export const tree = ({ random }, bloom) => [
  line('M0-4V-70L-32-120M0-62 36-120M0-70V-130', '#75523c', 9),
  LEAVES.map((green, layer) =>
    spread(6 - layer, -68 + layer * 10, 68 - layer * 22, (x) =>
      dot(
        x,
        -142 - layer * 17 + Math.abs(x) * 0.35 + random.int(-8, 8),
        random.int(28, 38) - layer * 4,
        green,
      ),
    ),
  ),
  bloom &&
    times(44, () => {
      const x = random.int(-84, 84);
      return oval(
        x,
        -random.int(112, 196 - Math.round(Math.abs(x) * 0.7)),
        random.int(4, 7),
        3.5,
        bloom,
      );
    }),
];
