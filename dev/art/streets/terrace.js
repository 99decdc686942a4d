import { darker, glow, INK, LAMPLIGHT, lighter, shade, WHITE } from '../colors.js';
import { door } from '../parts/fixtures.js';
import { balustrade, facadeWindow, GROUND } from '../parts/outdoors.js';
import { line, move, oval, shape, slab, spread } from '../svg.js';

const eachHouse = (draw) => spread(5, 120, 1080, (x, index) => move(x, GROUND, draw(index)));
const eachWindow = (draw) => [-190, -300].map((y) => [-56, 56].map((x) => move(x, y, draw())));

export const terrace = (look) => {
  const paints = look.random.shuffle([look.feature, look.accent, look.pop, look.fabric, '#e9b98a']);
  return eachHouse((index) => {
    const height = look.random.int(390, 470);
    return [
      slab(-height, 240, height, lighter(paints[index], 0.45)),
      slab(-height, 240, 22, shade()),
      slab(-height - 6, 248, 16, WHITE),
      eachWindow(() => facadeWindow(56, 60, paints[index])),
      move(0, -168, [balustrade(210, 36, darker(paints[index], 0.5)), slab(0, 224, 10, WHITE)]),
      move(-50, 0, door(look), 0.66),
      move(52, -56, facadeWindow(64, 64, paints[index])),
    ];
  });
};

export const litWindows = ({ random }, share) =>
  eachHouse(() =>
    eachWindow(
      () =>
        random.chance(share) && [
          glow(0, -32, 64),
          slab(-56, 56, 42, LAMPLIGHT),
          line('M0-56v42', shade(0.5), 2),
        ],
    ),
  );

export const lampPost = (lit) => [
  line('M0 0V-340q0-40 50-40H70', INK, 9),
  slab(-50, 20, 50, INK, 4),
  lit && glow(80, -366, 110),
  oval(80, -370, 20, 10, lit ? '#fffbe6' : '#8c93ab'),
  shape('M52-370q28-36 56 0Z', INK),
];
