import { sql } from '../../server/src/core/sql.js';
import { jobsSettled } from '../../dev/jobs.js';
import { openThread } from '../support/chat.js';
import { ok } from '../support/client.js';
import { listingBody } from '../support/listings.js';
import { createPeople } from '../support/people.js';
import { addProperty, moveIn } from '../support/tenancy.js';

const THREADS_EACH = 3;
const AT_ONCE = 10;

const times = async (count, make) => {
  const made = [];
  while (made.length < count) {
    const length = Math.min(AT_ONCE, count - made.length);
    made.push(...(await Promise.all(Array.from({ length }, (_, n) => make(made.length + n)))));
  }
  return made;
};

/**
 * Signs `users` people up through the API. Half are verified owners, each with a live listing and
 * a property. The others each rent one of those, and have a chat open with several owners.
 */
export const settleTown = async ({ addressOf, gateways, run, db }, users) => {
  const people = createPeople({ url: addressOf(0), sms: gateways.sms });
  const pairs = users / 2;

  const moderator = await people.signUp('Meera Nair');
  await run(['server/src/moderators.js', 'add', moderator.phone]);
  Object.assign(moderator.tokens, await ok(moderator.post('/auth/refresh', moderator.tokens)));
  const approveAll = async () => {
    await jobsSettled(db);
    const cases = await db.rows(sql`select id from moderation_cases where status = 'open'`);
    await times(cases.length, (n) =>
      ok(moderator.post(`/moderation/cases/${cases[n].id}/decision`, { decision: 'approve' })),
    );
  };

  const owners = await times(pairs, () => people.signUp('Rajesh Kulkarni'));
  await times(pairs, (n) => people.submitKyc(owners[n], { withPropertyDoc: true }));
  await approveAll();

  const homes = await times(pairs, async (n) => {
    const [owner, tenant] = [owners[n], await people.signUp('Ananya Iyer')];
    const property = await addProperty(owner);
    await moveIn(owner, property, tenant);
    const listing = await ok(owner.post('/listings', await listingBody(owner)));
    return { owner, tenant, property, listing };
  });
  await approveAll();

  const threads = await times(pairs * THREADS_EACH, async (n) => {
    const { tenant } = homes[n % pairs];
    const { owner, listing } = homes[(n + Math.floor(n / pairs)) % pairs];
    return { id: (await openThread(tenant, listing)).id, members: [owner, tenant] };
  });

  return { homes, threads, everyone: [...owners, ...homes.map(({ tenant }) => tenant)] };
};
