import { createRandom } from '../random.js';
import { INK, shade, sheer, WHITE } from './colors.js';
import { portrait } from './portrait.js';
import {
  crop,
  dot,
  downward,
  line,
  move,
  picture,
  rect,
  ring,
  shape,
  spread,
  text,
  times,
  turn,
} from './svg.js';

const MUTED = '#64748b';
const RULE = '#e2e8f0';
const TEAL = '#1f6f78';
const INDIGO = '#3b4a9c';

const rupees = (amount) => `₹${amount.toLocaleString('en-IN')}`;

const wrap = (words, length) =>
  String(words).match(new RegExp(`\\S.{0,${length - 1}}(?=\\s|$)|\\S{${length}}`, 'g')) ?? [];

const field = (x, y, label, value, { length = 34, lines = 3 } = {}) => [
  text(x, y, label, { size: 22, fill: MUTED }),
  wrap(value, length)
    .slice(0, lines)
    .map((row, index) => text(x, y + 38 + index * 36, row, { size: 29, fill: INK, bold: true })),
];

const heading = (x, y, words, size) => text(x, y, words, { size, fill: WHITE, bold: true });

const specimenStamp = (x, y) => {
  const red = sheer('#c62828', 0.75);
  return move(
    x,
    y,
    turn(-9, [
      line('M-200-48H200V44H-200Z', red, 6),
      text(0, 20, 'SPECIMEN', { size: 62, fill: red, bold: true, anchor: 'middle' }),
    ]),
  );
};

const paperOnDesk = (width, height, band, content) =>
  picture(width, height, [
    rect(0, 0, width, height, downward('#d2ab7d', '#b98a5a')),
    rect(58, 62, width - 100, height - 100, shade(0.25), 26),
    rect(50, 50, width - 100, height - 100, WHITE, 26),
    rect(50, 50, width - 100, 120, band, 26),
    rect(50, 120, width - 100, 60, band),
    content,
  ]);

const id = ({ name, address, seed, gender }, random) =>
  paperOnDesk(1200, 800, TEAL, [
    heading(100, 132, 'SPECIMEN IDENTITY CARD', 48),
    times(7, (index) => ring(930, 470, 40 + index * 26, sheer(TEAL, 0.07), 3)),
    move(100, 225, crop(0, 0, 512, 512, portrait({ seed, gender })), 0.62),
    field(460, 245, 'Name', name, { lines: 2 }),
    field(460, 372, 'Address', address, { lines: 4 }),
    field(100, 600, 'Card number', `SAMPLE-${random.int(10000, 99999)}`),
    specimenStamp(880, 630),
    text(100, 712, 'A sample. Not valid as proof of identity.', { size: 22, fill: MUTED }),
  ]);

const bill = ({ name, address }, random) => {
  const units = times(6, () => random.int(90, 240));
  return paperOnDesk(900, 1200, INDIGO, [
    shape('M128 76 96 122h22l-8 34 36-50h-24Z', '#ffd447'),
    heading(170, 130, 'Jugnu Sample Power', 44),
    text(100, 250, 'Electricity bill', { size: 38, fill: INDIGO, bold: true }),
    field(100, 310, 'Consumer', name, { lines: 2 }),
    field(100, 432, 'Supply address', address, { lines: 4 }),
    field(100, 630, 'Consumer number', `SAMPLE-${random.int(1000, 9999)}`),
    field(500, 630, 'Units this month', `${units.at(-1)} kWh`),
    text(100, 740, 'Last six months', { size: 22, fill: MUTED }),
    units.map((used, index) =>
      rect(
        100 + index * 48,
        920 - used * 0.65,
        34,
        used * 0.65,
        sheer(INDIGO, index === 5 ? 1 : 0.3),
        5,
      ),
    ),
    specimenStamp(615, 830),
    rect(100, 965, 700, 100, INDIGO, 14),
    heading(130, 1027, `Amount due: ${rupees(units.at(-1) * 8 + 120)}`, 38),
    text(100, 1114, 'A sample from a made-up company. Do not pay.', { size: 22, fill: MUTED }),
  ]);
};

const payment = ({ name }, random) => {
  const centred = (y, words, size) =>
    text(360, y, words, { size, fill: WHITE, bold: true, anchor: 'middle' });
  return picture(720, 1280, [
    rect(0, 0, 720, 1280, '#eef5f1'),
    rect(0, 0, 720, 580, downward('#1c9560', '#13734c')),
    heading(40, 52, `${random.int(10, 12)}:${random.int(10, 59)}`, 26),
    spread(4, 580, 610, (x, index) => rect(x, 44 - index * 5, 7, 8 + index * 5, WHITE, 2)),
    rect(636, 31, 44, 21, WHITE, 6),
    dot(360, 210, 80, WHITE),
    line('M322 212l27 27 50-56', '#1c9560', 16),
    centred(365, 'Payment sent', 40),
    centred(465, rupees(random.int(4, 20) * 500), 84),
    rect(40, 520, 640, 470, WHITE, 24),
    field(80, 585, 'Paid to', name, { length: 28, lines: 2 }),
    field(80, 745, 'Note', 'Token amount for flat'),
    field(80, 890, 'Reference', `SAMPLE-${random.int(100000, 999999)}`),
    line('M80 692H640M80 832H640', RULE, 2),
    specimenStamp(360, 1120),
    rect(260, 1252, 200, 8, INK, 4),
  ]);
};

const DOCUMENTS = { id, bill, payment };

export const drawDocument = ({
  kind,
  name = 'Sample Name',
  address = 'Sample address',
  seed,
  gender,
}) => DOCUMENTS[kind]({ name, address, seed, gender }, createRandom(`${kind}/${seed}`));
