import { BRASS, darker, gleam, INK, lighter, mix, shade, sheer, WHITE } from './colors.js';
import { chooseLook } from './palettes.js';
import { HAIR_COLORS, SKIN_TONES } from './parts/people.js';
import {
  bothSides,
  dot,
  downward,
  line,
  move,
  oval,
  picture,
  rect,
  ring,
  shape,
  spread,
  turn,
} from './svg.js';

// The face is centred on the origin, about 170 wide and 220 high.
const FACE = 'M-84-30C-84-135 84-135 84-30C88 60 48 108 0 108S-88 60-84-30Z';
const CENTRE_PARTING = 'M0-92Q-24-44-88-12C-116-170 116-170 88-12Q24-44 0-92Z';
const SIDE_PARTING = 'M36-84Q-10-34-88-18C-112-172 118-168 88-8Q70-52 36-84Z';

const HAIRSTYLES = {
  female: [
    (hair) => ({
      behind: shape('M-89-56C-100 40-140 110-112 190H112C140 110 100 40 90-56Z', hair),
      fringe: shape(SIDE_PARTING, hair),
    }),
    (hair) => ({
      behind: shape('M-85-72C-124 40-128 124-60 124H60C128 124 124 40 86-72Z', hair),
      fringe: shape(SIDE_PARTING, hair),
    }),
    (hair) => ({ behind: dot(0, -136, 42, hair), fringe: shape(CENTRE_PARTING, hair) }),
    (hair) => ({
      behind: move(66, 62, [
        dot(0, 0, 46, hair),
        spread(9, 20, 200, (angle) => turn(angle, dot(0, -46, 9, WHITE))),
      ]),
      fringe: shape(CENTRE_PARTING, hair),
    }),
    (hair) => ({
      behind: oval(0, 10, 98, 104, hair),
      overShoulder: spread(6, 90, 250, (y, index) =>
        oval(-66 - index * 4 + (index % 2) * 8, y, 25 - index, 24, hair),
      ),
      fringe: shape(CENTRE_PARTING, hair),
    }),
    (hair) => ({
      behind: [
        dot(0, 10, 112, hair),
        spread(13, -145, 145, (angle) => turn(angle, dot(0, -104, 38, hair))),
      ],
      fringe: shape(SIDE_PARTING, hair),
    }),
  ],
  male: [
    (hair) => ({
      fringe: shape(
        'M-84 0C-104-70-88-112-56-120-20-162 70-150 82-104 102-84 94-40 84 0L72-56Q60-62 52-78-10-52-64-70Z',
        hair,
      ),
    }),
    (hair) => ({ fringe: shape('M-84-4C-122-170 122-170 84-4L70-62Q0-88-70-62Z', hair) }),
    (hair) => ({
      fringe: shape(
        'M-84 0C-112-100-60-142 0-138 70-146 110-90 84 0L74-44Q0-44-42-84-68-62-74-40Z',
        hair,
      ),
    }),
    (hair) => ({
      fringe: [
        bothSides(shape('M84 0 68-60H94Z', hair)),
        move(
          0,
          -28,
          spread(8, -68, 68, (angle) => turn(angle, dot(0, -74, 30, hair))),
        ),
      ],
    }),
  ],
};

const MOUSTACHE = 'M0 40Q26 30 42 54 18 54 0 48-18 54-42 54-26 30 0 40Z';
const BEARD = 'M-85 0Q-74 50-44 50-36 86 0 86T44 50Q74 50 85 0C80 70 44 110 0 110S-80 70-85 0Z';

const facialHair = (random, hair) =>
  random.pick([
    [],
    [],
    shape(MOUSTACHE, hair),
    shape(BEARD + MOUSTACHE, hair),
    shape(BEARD + MOUSTACHE, sheer(hair, 0.28)),
  ]);

const jewellery = (random, pop) => [
  random.chance(0.6) && dot(0, -36, 5, '#b3243a'),
  bothSides(
    random.pick([
      ring(87, 42, 14, BRASS, 4),
      [dot(87, 26, 6, BRASS), shape('M74 52a13 18 0 0 1 26 0Z', BRASS), dot(87, 56, 4, pop)],
      dot(87, 24, 6, WHITE),
    ]),
  ),
  random.chance(0.3) && dot(16, 27, 3, BRASS),
];

const features = (random, { skin, hair, female }) => {
  const gap = random.int(33, 37);
  const lips = female ? mix(skin, '#a82640', 0.7) : darker(skin, 0.45);
  return [
    bothSides([
      oval(52, 30, 17, 11, sheer('#e0564f', 0.18)),
      move(gap, -8, [
        shape('M-15 2Q0-18 16 1 0 13-15 2Z', WHITE),
        dot(0, -1, 7.6, '#35211b'),
        line(`M-15 2Q0-18 16 1${female ? 'l4-4' : ''}`, hair, 3.2),
        line(`M-15-22q15-${random.int(7, 12)} 32 0`, hair, female ? 4.5 : 7.5),
      ]),
    ]),
    [-gap, gap].map((x) => dot(x + 2.5, -11, 2.2, WHITE)),
    line('M-12 28Q0 38 12 28', darker(skin, 0.28), 4),
    random.chance(0.6)
      ? line('M-27 55Q0 61 27 55 19 77 0 77T-27 55Z', lips, 4.5, WHITE)
      : line('M-26 58Q0 80 26 58', lips, 6),
  ];
};

const spectacles = [
  bothSides([ring(37, -8, 27, INK, 4), line('M64-12 84-16', INK, 4)]),
  line('M-10-12q10-7 20 0', INK, 4),
];

const torso = ({ random, fabric, pop, accent }, { skin, female }) => {
  const cloth = random.pick([fabric, pop]);
  const neckline = line('M-42 134C-36 190 36 190 42 134', female ? accent : darker(cloth), 9);
  const drape = [
    shape('M48 128 128 156Q70 250 10 290H-110Q10 220 48 128Z', accent),
    line('M48 132Q10 220-110 290', darker(BRASS), 8),
  ];
  const collar = [
    bothSides(shape('M36 116 60 138 38 192 0 170Z', lighter(cloth, 0.35))),
    [200, 234, 268].map((y) => dot(0, y, 4, gleam(0.8))),
  ];
  const reach = female ? 165 : 190;
  return [
    shape(
      `M${-reach} 290C${-reach} 170-130 156-40 130H40C130 156 ${reach} 170 ${reach} 290Z`,
      cloth,
    ),
    shape('M-34 70H34V120L42 134C36 190-36 190-42 134L-34 120Z', skin),
    shape('M-34 80H34V108Q0 140-34 116Z', shade(0.16)),
    random.pick([neckline, female ? drape : collar]),
  ];
};

export const portrait = ({ seed, gender }) => {
  const look = chooseLook('portrait', seed);
  const { random } = look;
  const female = gender === 'female';
  const sitter = { skin: random.pick(SKIN_TONES), hair: random.pick(HAIR_COLORS), female };
  const style = random.pick(HAIRSTYLES[female ? 'female' : 'male'])(sitter.hair);
  const ground = lighter(look.feature, 0.4);
  const tilt = random.int(-5, 5);
  return [
    rect(0, 0, 512, 512, downward(lighter(ground, 0.35), ground)),
    dot(256, 256, 215, gleam(0.25)),
    move(
      256,
      232,
      [
        turn(tilt, style.behind),
        torso(look, sitter),
        turn(tilt, [
          style.overShoulder,
          bothSides(oval(85, 6, 13, 21, darker(sitter.skin, 0.08))),
          shape(FACE, sitter.skin),
          features(random, sitter),
          style.fringe,
          female ? jewellery(random, look.pop) : facialHair(random, sitter.hair),
          random.chance(0.25) && spectacles,
        ]),
      ],
      1.12,
    ),
  ];
};

export const drawPortrait = (sitter) => picture(512, 512, portrait(sitter));
