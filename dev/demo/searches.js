import { areaLabel } from '../../rules/areas.js';
import { ASK_AFTER_DAYS } from '../../rules/availability.js';
import { savedSearchInput } from '../../rules/searches.js';
import { DAY } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { createRandom } from '../random.js';
import { postHome } from './acts.js';
import { inventHome } from './homes.js';
import { LOCALITIES } from './places.js';

const SEARCHES = {
  Kharadi: { kind: 'rental', type: '2BHK', rentMax: 45_000 },
  'Viman Nagar': { kind: 'flatmate', genderPref: 'female', radiusKm: 5 },
};
const SHORTLIST = ['Hadapsar', 'Kalyani Nagar', 'Viman Nagar', 'Kharadi'];

export const loadSearches = async (stage) => {
  const { parts, people, area, commit, ago, runJobs } = stage;
  const { db, saved, searches, availability } = parts;
  const { seeker, landlord, landlords } = people;
  const random = createRandom('searches');

  const listFlatIn = async (name, owner) => {
    const place = area(name, 'Pune');
    const home = inventHome({ type: '2BHK', usualRent: LOCALITIES.Pune[name] }, random);
    await postHome(stage, { ...home, owner, place });
    await runJobs();
  };

  await ago((ASK_AFTER_DAYS + 1) * DAY, () => listFlatIn('Wakad', landlord));
  await availability.checkAll();

  for (const name of SHORTLIST) {
    const { id } = await db.row(sql`
      select id from listings
      where is_shown and type = '2BHK' and area_name = ${areaLabel(area(name, 'Pune'))}
      order by created_at limit 1`);
    await saved.save(seeker, id);
  }

  for (const [name, filters] of Object.entries(SEARCHES)) {
    const search = savedSearchInput.parse({ ...filters, geohash: area(name, 'Pune').geohash });
    await commit(searches.save, seeker, search);
  }
  await listFlatIn('Kharadi', landlords[0]);
};
