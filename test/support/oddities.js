// What a broken client, a paste or a curious person might send in place of a good value.

const NOBODYS_ID = '00000000-0000-4000-8000-000000000000';
const TIME = '2027-01-01T00:00:00.000Z';

export const ODD_KEYS = ['__proto__', 'constructor', 'prototype', 'toString', 'hasOwnProperty'];

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'Asha\0Rao',
    '\ud800',
    'Asha \udfff Rao',
    '\u200b',
    '\u200d',
    '\u0301',
    '\u202e',
  ],
  ...['%', '_', '\\', "'", '"', '{"}', '(', ',', '#', '@', 'a & !b:*', '<p>', '&#0;&#xd800;'],
  ...['😀'.repeat(39), `a${'😀'.repeat(240)}`, 'ﷺ'.repeat(70), 'a'.repeat(2900), 'İß', 'null'],
  ...ODD_KEYS,
  ...ODD_KEYS.map((key) => `pay ${key} ${key}@${key}`),
];

const NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324];
const NUMERALS = ['NaN', 'Infinity', '1e999', '9'.repeat(400), '-0', '0x10', '१२३'];

const TIMES = [
  ...['2027-02-30', '0000-01-01', '2099-12-31', '9999-12-31', '+275760-09-13', 'infinity'],
  ...['0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '2027-01-01T23:59:60Z'],
  `2027-01-01T00:00:00.${'9'.repeat(200)}Z`,
];

const IDS = [
  NOBODYS_ID,
  `${NOBODYS_ID}\n`,
  `{${NOBODYS_ID}}`,
  `/media/${NOBODYS_ID}`,
  '/media/../x',
];

const nested = (depth) => (depth === 0 ? 1 : [nested(depth - 1)]);

const SHAPES = [
  ...[undefined, null, true, false, [], {}, [null], [[]], ['a', 'b'], [{}], nested(40)],
  { length: 1e9 },
  { length: { toString: 1 } },
  { toString: 1, valueOf: 1 },
  ...ODD_KEYS.map((key) => ({ [key]: { isModerator: true } })),
];

// Put in an address as they are.
const BAD_ESCAPES = ['%', '%ff', '%ed%a0%80', '%c0%80'].map((escaped) => ({ escaped }));

export const ODD_VALUES = [
  ...TEXTS,
  ...NUMBERS,
  ...NUMERALS,
  ...TIMES,
  ...IDS,
  ...SHAPES,
  ...BAD_ESCAPES,
];

/** Well-formed cursors of each shape that lists use, with one part odd. */
export const ODD_CURSORS = [...NUMBERS, ...TIMES, '\0', null]
  .flatMap((odd) => [
    [odd],
    [odd, NOBODYS_ID],
    [TIME, odd],
    [odd, NOBODYS_ID, TIME],
    [1, NOBODYS_ID, odd],
  ])
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

export const ODD_IDEMPOTENCY_KEYS = [
  '',
  '\xff\xfe',
  'a\tb',
  "'; --",
  'ÿ'.repeat(200),
  'k'.repeat(9000),
  ...ODD_KEYS,
];
