import { CREAM, darker, groundShadow } from '../colors.js';
import { bothSides, dot, line, oval, shape } from '../svg.js';

export const SKIN_TONES = ['#e8b48a', '#dba273', '#cc9061', '#b97c50', '#a26a44', '#8d5a3a'];
export const HAIR_COLORS = ['#221a1e', '#2c1f1c', '#3a2620', '#1d1b26'];

// A passer-by, 165 high.
export const person = ({ random, pop, accent, fabric }, inSari = random.chance(0.5)) => {
  const skin = random.pick(SKIN_TONES);
  const hair = random.pick(HAIR_COLORS);
  const [cloth, border] = random.shuffle([pop, accent, fabric]);
  const outfit = inSari
    ? [
        shape('M-15-131Q0-138 15-131L13-98 22-4H-22L-13-98Z', cloth),
        shape('M6-135 17-130Q14-92-16-76L-13-98Q2-110 6-135ZM-21-13H21l1 9H-22Z', border),
        line('M0-72-3-16M6-72l3 56', darker(cloth), 1),
        dot(-11, -143, 7, hair),
      ]
    : [
        bothSides(line('M7-70 8-9', random.pick([CREAM, '#33415e']), 11)),
        shape('M-17-131Q0-138 17-131L18-62H-18Z', cloth),
        line('M0-132v24', border, 2),
      ];
  return [
    groundShadow(50),
    bothSides([
      oval(10, -2.5, 8, 3, '#5a3a2c'),
      line('M16-126 23-102 22-80', skin, 6.5),
      line('M15-127l5 16', cloth, 9.5),
    ]),
    outfit,
    line('M0-142v8', darker(skin, 0.1), 8),
    dot(0, -153, 12.5, hair),
    shape('M-10-152Q0-153 4-159 6-153 10-152C11-134-11-134-10-152Z', skin),
    bothSides(dot(4, -149, 1.1, hair)),
    line('M-3-144q3 2.5 6 0', darker(skin, 0.5), 0.9),
  ];
};
