import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { listingBody, postListing } from '../support/listings.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

test("a rent is marked on its area's range, once there are five comparables", async () => {
  const [owner, seeker] = [await server.landlord('Lata Joshi'), await server.signUp('Sam')];
  const post = (changes) => postListing(server, owner, changes);
  const ask = ({ id }, person = seeker) => person.get(`/listings/${id}/fair-rent`);
  const nothing = { range: null, mark: null };

  const listings = [];
  for (const rent of [20000, 24000, 26000, 28000]) listings.push(await post({ rent }));
  assert.deepEqual(await ok(ask(listings[0])), nothing);

  listings.push(await post({ rent: 40000 }));
  const replies = await Promise.all(listings.map((listing) => ok(ask(listing))));
  assert.deepEqual(replies[0].range, { low: 24000, median: 26000, high: 28000, comparables: 5 });
  assert.deepEqual(
    replies.map(({ mark }) => mark),
    ['below', 'within', 'within', 'within', 'above'],
  );

  const share = await post({ kind: 'flatmate', rent: 9000 });
  assert.deepEqual(await ok(ask(share)), nothing);

  const bait = await listingBody(owner, { rent: 12999, draft: true });
  const draft = await ok(owner.post('/listings', bait));
  assert.equal((await ok(ask(draft, owner))).mark, 'far_below');
  await refused(ask(draft), 404);
});
