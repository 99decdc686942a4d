import { HOUR } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { drawRoom } from '../art/index.js';
import { text } from '../art/svg.js';
import { createRandom } from '../random.js';
import { postHome } from './acts.js';
import { REGULARS } from './deskStories.js';
import { inventHome } from './homes.js';
import { LOCALITIES } from './places.js';

const ORIGINALS = ['living', 'bedroom'].map((scene) => drawRoom({ scene, seed: 'much copied' }));
const STAMP = text(1170, 770, 'URGENT', { size: 44, fill: 'crimson', bold: true, anchor: 'end' });

// The AI passes each of these, and a rule holds it back.
const SUSPECTS = [
  {
    by: 'vikram',
    place: 'Baner',
    rent: 11_000,
    pictures: ORIGINALS.map((svg) => svg.replace(/<\/svg>\s*$/, `${STAMP}</svg>`)),
    description: 'Luxury flat at a low rent, because I only want someone to look after it.',
  },
  {
    by: 'yusuf',
    place: 'Kothrud',
    rent: 2800,
    description: 'Second floor, near the temple. No brokerage, and all religions are welcome.',
  },
  {
    by: 'vikram',
    place: 'Wakad',
    description: 'Ready to move in. Call my manager on 98000 00001.',
  },
  {
    by: 'vikram',
    place: 'Hadapsar',
    description: 'I am in Dubai, so pay the deposit first and I will courier the keys.',
  },
  { by: 'bunty', place: 'Kharadi', description: 'New building. Booking amount ₹5,000.' },
  { by: 'bunty', place: 'Viman Nagar', description: 'Airport ke paas. 15 din ki dalali lagegi.' },
  { by: 'shalini', place: 'Kothrud', description: 'हवादार घर। केवल ब्राह्मण परिवार के लिए।' },
];

export const loadVetting = async (stage) => {
  const { parts, people, area, ago, runJobs } = stage;
  const random = createRandom('vetting');

  const post = async (owner, { place, ...told }) => {
    const usual = { type: '2BHK', usualRent: LOCALITIES.Pune[place] };
    await postHome(stage, {
      ...inventHome(usual, random),
      ...told,
      owner,
      place: area(place, 'Pune'),
    });
    await runJobs();
  };

  const copied = { place: 'Kalyani Nagar', furnishing: 'full', pictures: ORIGINALS };
  await ago(200 * HOUR, () => post(people.landlords[0], copied));
  for (const { by, ...home } of SUSPECTS) {
    const owner = await parts.db.row(sql`select id from users where name = ${REGULARS[by].name}`);
    await ago(random.int(1, 30) * HOUR, () => post(owner, home));
  }
};
