import { HABITS } from '../../rules/habits.js';
import { dateInIndia, DAY, shifted } from '../../rules/time.js';
import { drawRoom } from '../art/index.js';

// Rent as a share of a 2 BHK's, and the usual floor area.
const SIZES = {
  '1RK': [0.38, 300],
  '1BHK': [0.64, 580],
  '2BHK': [1, 980],
  '3BHK+': [1.5, 1450],
  house: [1.7, 1800],
  PG: [0.3, 150],
  room: [0.42, 170],
};
const FURNISHING_SHARES = { none: 0.88, semi: 1, full: 1.18 };
const AMENITIES = [
  'Lift',
  'Parking',
  'Power backup',
  'Security',
  '24-hour water',
  'Balcony',
  'Gym',
  'Piped gas',
];
const FURNISHED_AMENITIES = ['Wi-Fi', 'AC', 'Washing machine', 'Geyser'];

const OPENINGS = {
  whole: [
    'A bright, airy home that gets the morning sun.',
    'Freshly painted, with new fittings in the kitchen and bathrooms.',
    'A corner home with windows on two sides, on a quiet lane.',
    'We lived here ourselves for six years and have kept it well.',
    'East-facing, with a view of trees from the hall.',
  ],
  room: [
    'One of us is moving out, so a room is free in our flat.',
    'The room has its own bathroom and a big wardrobe. We share the hall and kitchen.',
    'We both work in offices nearby, and a cook comes on weekdays.',
  ],
  PG: [
    'A family-run PG with daily cleaning and filtered water.',
    'Each bed has its own cupboard and desk. A warden lives on the ground floor.',
  ],
};
const SURROUNDINGS = [
  'The bus stop and a vegetable market are five minutes on foot.',
  'Schools, a hospital and the main offices are within two kilometres.',
  'There is a park across the road, and a chemist and a dairy at the gate.',
  'Autos are easy to find at any hour.',
];
const CLOSINGS = [
  'Message me to fix a visit on any evening.',
  'Come and see it on the weekend.',
  'Electricity is by meter. Message me with any questions.',
];

// Drawing takes time, so the demo's homes share this many views of each room.
const VIEWS = 12;

const picturesOf = ({ type, furnishing }, random) => {
  const cover =
    { PG: 'sharedRoom', room: 'bedroom', house: 'house' }[type] ??
    random.pick(['living', 'living', 'bedroom', 'building']);
  const others = random
    .shuffle(['living', 'bedroom', 'kitchen', 'balcony', 'bathroom'])
    .filter((scene) => scene !== cover);
  return [
    drawRoom({ scene: cover, furnishing, seed: `${furnishing}${random.int(1, VIEWS)}` }),
    ...others
      .slice(0, random.int(2, 3))
      .map((scene) => drawRoom({ scene, furnishing, seed: `${furnishing}${random.int(1, 3)}` })),
  ];
};

const rounded = (amount, step) => Math.round(amount / step) * step;

/** A believable home of one type, where a 2 BHK goes for `usualRent`. `pictures` are drawings. */
export const inventHome = ({ type, usualRent, gender }, random) => {
  const isShared = type === 'PG' || type === 'room';
  const furnishing = isShared ? 'full' : random.pick(['none', 'semi', 'semi', 'full', 'full']);
  const [share, usualSqft] = SIZES[type];
  const roominess = 0.85 + random.next() * 0.3;
  const rent = rounded(usualRent * share * FURNISHING_SHARES[furnishing] * roominess, 500);
  const habits = Object.entries(HABITS).map(([name, { options }]) => [
    name,
    random.pick(Object.keys(options)),
  ]);

  return {
    kind: type === 'room' ? 'flatmate' : 'rental',
    type,
    furnishing,
    rent,
    deposit: rounded(rent * random.int(2, 3), 5000),
    sqft: isShared ? null : rounded(usualSqft * roominess, 10),
    maintenanceCharge: !isShared && random.chance(0.6) ? rounded(rent * 0.07, 100) : null,
    availableFrom: random.chance(0.5)
      ? dateInIndia(shifted(new Date(), random.int(5, 40) * DAY))
      : null,
    amenities: [
      ...random.shuffle(AMENITIES).slice(0, random.int(3, 5)),
      ...(furnishing === 'full' ? random.shuffle(FURNISHED_AMENITIES).slice(0, 2) : []),
    ],
    genderPref: random.pick(['any', gender, gender]),
    sharing: random.pick(['single', 'double', 'triple']),
    meals: random.pick(['none', 'breakfast', 'all']),
    habits: Object.fromEntries(habits),
    description: [OPENINGS[type] ?? OPENINGS.whole, SURROUNDINGS, CLOSINGS]
      .map(random.pick)
      .join(' '),
    pictures: picturesOf({ type, furnishing }, random),
  };
};
