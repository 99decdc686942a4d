import { HOUR } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { drawDocument } from '../art/index.js';
import { createRandom } from '../random.js';
import { SPECIMEN } from './acts.js';

const BUILDINGS = ['Gulmohar Park', 'Sai Residency', 'Lake View', 'Shanti Niwas', 'Palm Grove'];

export const loadPropertyChecks = async ({ parts, people, upload, commit, ago, decide }) => {
  const { db, clock, propertyChecks } = parts;
  const random = createRandom('property checks');
  const owners = new Map([people.landlord, ...people.landlords].map((one) => [one.id, one]));
  const rentals = await db.rows(sql`
    select r.id, r.owner_id, r.area_name, r.created_at from listings r join users u on u.id = r.owner_id
    where r.is_shown and r.kind = 'rental' and r.address is null and u.id = any(${[...owners.keys()]})
    order by u.phone, r.created_at`);

  const send = async ({ id, ownerId, areaName }, printed) => {
    const owner = owners.get(ownerId);
    const address = `${random.int(1, 9)}0${random.int(1, 4)}, ${random.pick(BUILDINGS)}, ${areaName}`;
    const bill = drawDocument({
      kind: 'bill',
      name: owner.name,
      address,
      seed: address,
      ...printed,
    });
    const input = { address, documentPaths: [await upload(owner, bill, 'kyc')], consent: true };
    return commit(propertyChecks.submit, owner, id, input);
  };

  for (const rental of rentals.filter((_, index) => index % 3 === 0)) {
    await ago(Math.round((clock.now() - Date.parse(rental.createdAt)) * 0.8), async () =>
      decide(people.moderator, (await send(rental, SPECIMEN)).id, { decision: 'approve' }),
    );
  }

  const [matching, mismatched] = rentals.filter((_, index) => index % 30 === 10);
  await ago(7 * HOUR, () => send(matching));
  await ago(3 * HOUR, () => send(mismatched, { address: '18, Model Colony, Shivajinagar, Pune' }));
};
