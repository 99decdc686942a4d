import { HOUR } from '../../rules/time.js';
import { createRandom } from '../random.js';
import { postHome } from './acts.js';
import { inventHome } from './homes.js';
import { LOCALITIES } from './places.js';

// Each locality has enough 2 BHKs for an estimate from real comparables.
const TYPES = '2BHK 1BHK 3BHK+ 2BHK 2BHK 2BHK 2BHK 1BHK 1BHK 1RK house PG room room room'.split(
  ' ',
);
const TEST_LANDLORDS_HOMES = 3;

export const loadListings = async (stage) => {
  const { people, area, draw, ago } = stage;
  const random = createRandom('listings');
  const nearby = (degrees) => degrees + (random.next() - 0.5) * 0.012;

  const plans = Object.entries(LOCALITIES)
    .flatMap(([city, rents]) =>
      Object.entries(rents).flatMap(([name, usualRent]) =>
        TYPES.map((type) => ({ type, usualRent, place: area(name, city), city })),
      ),
    )
    .map(({ place, city, ...home }, index) => {
      const locals = people[home.type === 'room' ? 'members' : 'landlords'].filter(
        (person) => person.city === city,
      );
      const owner = index < TEST_LANDLORDS_HOMES ? people.landlord : locals[index % locals.length];
      const position = { place, lat: nearby(place.lat), lon: nearby(place.lon) };
      return { owner, ...position, ...inventHome({ ...home, gender: owner.gender }, random) };
    });

  await Promise.all(plans.flatMap(({ pictures }) => pictures).map(draw));
  for (const plan of plans) await ago(random.int(1, 500) * HOUR, () => postHome(stage, plan));
};
