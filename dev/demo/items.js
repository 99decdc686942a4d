import { HOUR } from '../../rules/time.js';
import { drawItem } from '../art/index.js';
import { createRandom } from '../random.js';
import { postItem } from './acts.js';
import { GOODS } from './goods.js';
import { LOCALITIES } from './places.js';

// Enough in each locality for an ad to show among them.
const PER_LOCALITY = 9;
const PRICE_SHARES = { like_new: 1.2, good: 1, fair: 0.7 };
const REASONS = [
  'Selling because we are moving to another city.',
  'We have bought a bigger one.',
  'Come and see it on any evening.',
  'To be collected by the end of the month.',
];
// Drawing takes time, so the demo's items share two pictures of each thing.
const VIEWS = 2;

export const loadItems = async (stage) => {
  const { parts, people, area, draw, ago, runJobs } = stage;
  const random = createRandom('items');

  const offer = (owner, place, { thing, price, about, ...good }) => {
    const condition = random.pick(Object.keys(PRICE_SHARES));
    return {
      ...good,
      owner,
      condition,
      price: Math.round((price * PRICE_SHARES[condition]) / 100) * 100,
      description: `${about} ${random.pick(REASONS)}`,
      place,
      lat: place.lat + random.int(-2, 2) * 0.005,
      lon: place.lon + random.int(-2, 2) * 0.005,
      pictures: [drawItem({ thing, seed: random.int(1, VIEWS) })],
    };
  };

  const post = (item) => ago(random.int(30, 400) * HOUR, () => postItem(stage, item));

  const offers = Object.entries(LOCALITIES).flatMap(([city, localities]) => {
    const sellers = [...people.members, ...people.landlords].filter((one) => one.city === city);
    return Object.keys(localities).flatMap((name) =>
      random
        .shuffle(GOODS)
        .slice(0, PER_LOCALITY)
        .map((good) => offer(random.pick(sellers), area(name, city), good)),
    );
  });
  await Promise.all(offers.flatMap(({ pictures }) => pictures).map(draw));
  for (const planned of offers) await post(planned);

  // The test seeker has one thing on sale, and has sold another.
  const postAsSeeker = (wanted) =>
    post(
      offer(
        people.seeker,
        area('Kharadi', 'Pune'),
        GOODS.find(({ thing }) => thing === wanted),
      ),
    );
  await postAsSeeker('bookshelf');
  const sold = await postAsSeeker('microwave');
  await runJobs();
  await parts.items.act(people.seeker, sold.id, 'sold');
};
