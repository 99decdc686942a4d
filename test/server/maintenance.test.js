import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import {
  addProperty,
  ADDRESS,
  fileRequest,
  invite,
  moveIn,
  resolveRequest,
  setStatus,
  startTenancy,
} from '../support/tenancy.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const seenBy = (person, { id }) => ok(person.get(`/maintenance/${id}`));

const startRequest = async () => {
  const tenancy = await startTenancy(server);
  return { ...tenancy, request: await ok(fileRequest(tenancy.tenant, tenancy.property)) };
};

test('only a linked tenant files a request, and a bad one saves nothing', async () => {
  const { admin, tenant, property } = await startTenancy(server);
  const invited = await server.signUp('Imran Shaikh');
  await ok(invite(admin, property, invited.phone));
  await refused(fileRequest(invited, property), 403, 'not_a_tenant');
  await refused(fileRequest(admin, property), 403, 'not_a_tenant');

  const { fields } = await refused(tenant.post('/maintenance', { urgency: 'now' }), 422);
  assert.deepEqual(Object.keys(fields), ['propertyId', 'category', 'urgency', 'description']);
  assert.deepEqual(await idsIn(admin.get('/maintenance')), []);
});

test("photos are the tenant's own, and only the two sides see them", async () => {
  const { admin, tenant, property } = await startTenancy(server);
  const flatmate = await server.signUp('Imran Shaikh');
  await moveIn(admin, property, flatmate);
  for (const stray of [await tenant.upload('photo'), await flatmate.upload('maintenance')]) {
    await refused(fileRequest(tenant, property, { photos: [stray] }), 422);
  }

  const photo = await tenant.upload('maintenance');
  await ok(fileRequest(tenant, property, { photos: [photo] }));
  await ok(tenant.get(photo));
  await ok(admin.get(photo));
  await refused(flatmate.get(photo), 404);
  await refused((await server.moderator()).get(photo), 404);
  await refused(server.nobody.get(photo), 401);
});

test('the admin moves one step at a time, the tenant closes, and each step is kept', async () => {
  const { admin, tenant, request } = await startRequest();
  assert.deepEqual([request.status, request.nextStatuses], ['open', []]);
  assert.deepEqual((await seenBy(admin, request)).nextStatuses, ['acknowledged']);
  await refused(setStatus(admin, request, 'resolved'), 409, 'wrong_status');
  await refused(setStatus(tenant, request, 'acknowledged'), 403, 'not_your_move');
  await refused(setStatus(tenant, request, 'closed'), 409, 'wrong_status');

  const acknowledge = () => setStatus(admin, request, 'acknowledged', ' Plumber at 5 ');
  assert.deepEqual(await statusesOf([acknowledge(), acknowledge()]), [200, 409]);
  await ok(setStatus(admin, request, 'in_progress', ''));
  await ok(setStatus(admin, request, 'resolved'));
  await refused(setStatus(admin, request, 'closed'), 403);
  await refused(setStatus(admin, request, 'open'), 403);

  const { timeline } = await ok(setStatus(tenant, request, 'closed', 'धन्यवाद'));
  assert.deepEqual(
    timeline.map(({ status, by, note }) => [status, by, note]),
    [
      ['open', 'tenant', null],
      ['acknowledged', 'admin', 'Plumber at 5'],
      ['in_progress', 'admin', null],
      ['resolved', 'admin', null],
      ['closed', 'tenant', 'धन्यवाद'],
    ],
  );
  await refused(setStatus(tenant, request, 'open'), 409, 'wrong_status');
});

test('the 7 days to reopen run from when it was last resolved', async () => {
  const { admin, tenant, request } = await startRequest();
  await resolveRequest(admin, request);
  await server.advance(6 * DAY);
  await ok(setStatus(tenant, request, 'open'));
  await resolveRequest(admin, request);
  await server.advance(6 * DAY);
  assert.deepEqual((await seenBy(tenant, request)).nextStatuses, ['open', 'closed']);

  await server.advance(2 * DAY);
  assert.deepEqual((await seenBy(tenant, request)).nextStatuses, ['closed']);
  await refused(setStatus(tenant, request, 'open'), 409, 'too_late');
  await ok(setStatus(tenant, request, 'closed'));
});

test('a tenant who leaves keeps their requests, and the next never sees them', async () => {
  const { admin, tenant, property, request } = await startRequest();
  await ok(tenant.delete(`/properties/${property.id}/tenants/${tenant.id}`));
  await refused(fileRequest(tenant, property), 403);
  await resolveRequest(admin, request);
  await refused(setStatus(tenant, request, 'open'), 409, 'tenancy_ended');
  assert.deepEqual(await idsIn(tenant.get('/maintenance')), [request.id]);

  const next = await server.signUp('Zoya Ansari');
  await moveIn(admin, property, next);
  assert.deepEqual(await idsIn(next.get(`/maintenance?propertyId=${property.id}`)), []);
  await refused(next.get(`/maintenance/${request.id}`), 404);
  await refused(setStatus(next, request, 'closed'), 404);
});

test('a request follows a corrected address, and outlives its property', async () => {
  const { admin, tenant, property, request } = await startRequest();
  const path = `/properties/${property.id}`;
  await ok(admin.patch(path, { address: 'Flat 204, Sai Residency' }));
  assert.equal((await seenBy(tenant, request)).address, 'Flat 204, Sai Residency');

  await ok(admin.delete(`${path}/tenants/${tenant.id}`));
  await ok(admin.delete(path));
  for (const side of [admin, tenant]) assert.equal((await seenBy(side, request)).address, ADDRESS);
});

test('the list holds what I filed and what I administer, and filters them', async () => {
  const { admin, tenant, property, request: filed } = await startRequest();
  const [own, lodger] = [await addProperty(tenant), await server.signUp('Dev Sen')];
  await moveIn(tenant, own, lodger);
  const incoming = await ok(fileRequest(lodger, own));
  await resolveRequest(admin, filed);

  const listed = (query) => idsIn(tenant.get(`/maintenance?${query}`));
  assert.deepEqual(await listed(''), [incoming.id, filed.id]);
  assert.deepEqual(await listed('role=admin'), [incoming.id]);
  assert.deepEqual(await listed('stage=done'), [filed.id]);
  assert.deepEqual(await listed(`propertyId=${property.id}`), [filed.id]);
  const { nextCursor } = await ok(tenant.get('/maintenance?limit=1'));
  assert.deepEqual(await listed(`cursor=${nextCursor}`), [filed.id]);
  const { items } = await ok(tenant.get('/properties'));
  assert.deepEqual([items[0].ongoingRequests, items[1].ongoingRequests], [1, 0]);
});

test("a tenant keeps their history when the landlord's account is erased", async () => {
  const { admin, tenant, property } = await startTenancy(server);
  const photo = await tenant.upload('maintenance');
  const request = await ok(fileRequest(tenant, property, { photos: [photo] }));
  await resolveRequest(admin, request);
  await server.jobsDone();
  await server.db.rows(sql`delete from users where id = ${admin.id}`);

  const kept = await seenBy(tenant, request);
  assert.deepEqual(
    [kept.admin, kept.propertyId, kept.address, kept.timeline.length, kept.nextStatuses],
    [null, null, ADDRESS, 4, ['closed']],
  );
  await ok(tenant.get(photo));
  await ok(setStatus(tenant, request, 'closed'));
  assert.deepEqual(await idsIn(tenant.get('/properties')), []);
});
