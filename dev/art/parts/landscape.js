import { gleam, glow, LEAVES, lighter, mix, shade, WHITE } from '../colors.js';
import { dot, downward, line, move, rect, shape, spread, times } from '../svg.js';
import { palm } from './plants.js';

const cloud = shape(
  'M-50 0a14 14 0 0 1 14-16 22 22 0 0 1 40-10 17 17 0 0 1 27 10A15 15 0 0 1 50 0Z',
  gleam(0.85),
);

const tower = (height, fill) => [
  rect(0, -height, 46, height, fill),
  rect(36, -height, 10, height, shade(0.07)),
  rect(8, -height - 6, 14, 6, fill),
  times(Math.floor(height / 15), (floor) =>
    shape(`M6 ${8 - height + floor * 15}h10v6H6Zm14 0h10v6H20Z`, gleam(0.55)),
  ),
];

export const skyline = ({ random, sky }) => [
  spread(12, -320, 290, (x) => {
    const height = random.int(70, 170);
    return rect(x, -height, 42, height, mix(sky.haze, sky.low, 0.5));
  }),
  spread(9, -310, 270, (x) =>
    move(
      x + random.int(-9, 9),
      0,
      tower(random.int(55, 140), mix(sky.haze, random.pick(['#f3c9a5', '#6f9cc4']), 0.4)),
    ),
  ),
];

const hills = ({ random, sky }) =>
  [135, 98, 62].map((height, layer) => {
    const ridge = spread(5, -190, 340, (x) => {
      const y = random.int(-26, 26) - height;
      return `S${x - 60} ${y} ${x} ${y}`;
    });
    return shape(`M-340 0V${-height}${ridge.join('')}V0Z`, mix(sky.haze, LEAVES[2], layer * 0.33));
  });

const sea = ({ random }) => [
  rect(-340, -88, 680, 88, downward('#4ba6c6', '#a5e0dc')),
  times(22, () => line(`M${random.int(-320, 300)} ${-random.int(30, 82)}h18`, gleam(0.6), 1.2)),
  [-150, 30, 190].map((x) =>
    move(x, -random.int(72, 84), shape('M0-3V-24L13-3ZM-7-1H15L11 3H-4Z', WHITE)),
  ),
];

// The distance: 680 wide and 420 high, standing on the origin.
export const landscape = (look, horizon = look.random.pick([skyline, skyline, hills])) => {
  const { random, sky } = look;
  return [
    rect(-340, -420, 680, 161, sky.top),
    rect(-340, -260, 680, 260, downward(sky.top, sky.low)),
    move(random.int(-150, 150), -190, [glow(0, 0, 60), dot(0, 0, 17, '#fff8dc')]),
    spread(4, -250, 250, (x) =>
      move(x + random.int(-40, 40), -random.int(165, 270), cloud, random.int(5, 9) / 10),
    ),
    horizon(look),
    [lighter(LEAVES[2], 0.25), LEAVES[2]].map((green, layer) =>
      spread(22, -330, 330, (x) => dot(x, layer * 14 - 12, random.int(17, 29), green)),
    ),
  ];
};

export const homeView = (look) => [
  landscape(look, look.random.pick([skyline, skyline, skyline, hills, hills, sea])),
  [-210, look.random.int(-70, 70), 230].map(
    (x) => look.random.chance(0.6) && move(x, 10, palm(look), look.random.int(55, 75) / 100),
  ),
];
