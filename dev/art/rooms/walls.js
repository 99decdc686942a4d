import { darker, gleam, lighter, mix } from '../colors.js';
import { leaf } from '../parts/plants.js';
import { arch, crop, downward, line, move, rect, slab, spread, times, turn } from '../svg.js';
import { ROOM } from './camera.js';

const TOP = -ROOM.height;

const painted = ({ feature }, width) =>
  slab(TOP, width, ROOM.height, downward(lighter(feature, 0.12), feature));

const arched = ({ feature }, width) => {
  const span = Math.min(width - 16, 230);
  return [arch(span + 14, 249, lighter(feature, 0.55)), arch(span, 242, lighter(feature, 0.1))];
};

const slatted = ({ feature }, width) => [
  slab(TOP, width, ROOM.height, darker(feature, 0.08)),
  spread(Math.round(width / 9), -width / 2, width / 2 - 7, (x) =>
    rect(x, TOP, 7, ROOM.height, lighter(feature)),
  ),
];

const panelled = (look, width) => [
  painted(look, width),
  times(3, (index) => {
    const span = (width - 48) / 3;
    const x = 12 - width / 2 + index * (span + 12);
    return line(`M${x}-248h${span}v156H${x}ZM${x}-80h${span}v60H${x}Z`, gleam(0.35), 1.5);
  }),
];

const blockPrinted = (look, width) => {
  const buti = times(4, (petal) => turn(petal * 90, leaf(6.5, 3, gleam(0.5))));
  const columns = Math.round(width / 34);
  return [
    painted(look, width),
    times(9, (row) =>
      times(columns - (row % 2), (column) =>
        move(
          (column + 0.5 + (row % 2) / 2) * (width / columns) - width / 2,
          TOP + 22 + row * 28,
          buti,
        ),
      ),
    ),
  ];
};

const bricked = ({ random }, width) =>
  crop(-width / 2, TOP, width, ROOM.height, [
    slab(TOP, width, ROOM.height, '#ecd3bc'),
    times(23, (row) =>
      times(width / 30 + 2, (column) =>
        rect(
          column * 30 - (row % 2) * 15 - width / 2,
          TOP + row * 12,
          28.6,
          10.6,
          mix('#c9744f', '#e2a27c', random.next()),
        ),
      ),
    ),
  ]);

export const featureWall = (look, width) =>
  look.random.pick([painted, arched, arched, slatted, panelled, blockPrinted, bricked])(
    look,
    width,
  );

export const wallTiles = ({ random, feature }, width, height) => {
  const glaze = lighter(feature, random.pick([0.2, 0.5]));
  const tile = random.pick([
    () => rect(0.5, 0.5, 19, 19, lighter(glaze, random.next() * 0.3)),
    () => [0.5, 10.5].map((x) => rect(x, 0.5, 9, 19, darker(glaze, random.next() * 0.08))),
    () => line('M10 2 18 10 10 18 2 10Z', lighter(glaze, 0.3), 1.2, lighter(glaze, 0.6)),
  ]);
  return crop(0, -height, width, height, [
    rect(0, -height, width, height, '#fbf7ee'),
    times(Math.ceil(width / 20), (column) =>
      times(Math.ceil(height / 20), (row) => move(column * 20, row * 20 - height, tile())),
    ),
  ]);
};
