import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  INVITES_BY_ONE_PERSON,
  INVITES_TO_ONE_NUMBER,
  MAX_PEOPLE_PER_PROPERTY,
} from '../../rules/properties.js';
import { DAY } from '../../rules/time.js';
import { sql } from '../../server/src/core/sql.js';
import { idsIn, ok, refused, statusesOf } from '../support/client.js';
import { addProperty, ADDRESS, invite, moveIn, startTenancy } from '../support/tenancy.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const seenBy = (person, { id }) => ok(person.get(`/properties/${id}`));
const latestNotice = async (person) => (await ok(person.get('/me/notifications'))).items[0];

test('a property is added, corrected and removed by its admin alone', async () => {
  const { admin, tenant, property } = await startTenancy(server);
  const stranger = await server.signUp('Kiran Das');
  const path = `/properties/${property.id}`;
  assert.ok((await refused(admin.post('/properties', { address: ' ' }), 422)).fields.address);

  await ok(admin.patch(path, { address: " १२\r\nD'Souza <Villa>,\n\n Baner " }));
  assert.equal((await seenBy(tenant, property)).address, "१२, D'Souza <Villa>, Baner");
  await refused(tenant.patch(path, { address: 'Mine' }), 403);
  await refused(invite(tenant, property, stranger.phone), 403);
  await refused(tenant.delete(path), 403);
  await refused(stranger.get(path), 404);
  await refused(invite(stranger, property, tenant.phone), 404);

  await refused(admin.delete(path), 409, 'has_tenants');
  await ok(admin.delete(`${path}/tenants/${tenant.id}`));
  await ok(admin.delete(path));
  assert.deepEqual(await idsIn(admin.get('/properties')), []);
});

test('the list holds what I let and where I live, page by page', async () => {
  const { tenant, property: home } = await startTenancy(server);
  const own = await addProperty(tenant, 'Row house 7, Nashik');
  const first = await ok(tenant.get('/properties?limit=1'));
  assert.deepEqual([first.items[0].id, first.items[0].role], [own.id, 'admin']);
  assert.deepEqual(await idsIn(tenant.get(`/properties?cursor=${first.nextCursor}`)), [home.id]);
  assert.deepEqual(await idsIn(tenant.get('/properties?role=tenant')), [home.id]);
});

test('an invite looks the same whether or not the number has an account, and waits for one', async () => {
  const admin = await server.signUp('Rajesh Kulkarni');
  const member = await server.signUp('Ananya Iyer');
  const unknown = server.newPhone();
  const property = await addProperty(admin);
  const toMember = await ok(invite(admin, property, member.phone));
  const toNobody = await ok(invite(admin, property, unknown));
  const alike = ({ id, phone, createdAt, ...rest }) => rest;
  assert.deepEqual(alike(toMember), alike(toNobody));
  assert.deepEqual((await seenBy(admin, property)).invites, [toMember, toNobody]);

  const newcomer = await server.signUp('Zoya Ansari', { phone: unknown });
  const { items } = await ok(newcomer.get('/me/invites'));
  assert.deepEqual([items[0].address, items[0].admin.firstName], [ADDRESS, 'Rajesh']);
  assert.doesNotMatch(JSON.stringify(items), /\+91|Kulkarni/);
  await refused(member.post(`/me/invites/${toNobody.id}/accept`), 404);
  await ok(newcomer.post(`/me/invites/${toNobody.id}/accept`));
  const { tenantIds, pendingInvites } = await seenBy(admin, property);
  assert.deepEqual([tenantIds, pendingInvites], [[newcomer.id], [member.phone]]);
  assert.equal((await latestNotice(admin)).title, 'Zoya accepted your invite');
});

test('one number in three spellings is one invite and one push', async () => {
  const { admin, tenant, property } = await startTenancy(server);
  const guest = await server.signUp('Imran Shaikh', { phone: '+919822012345' });
  const spellings = ['98220 12345', '+91-9822012345', '०९८२२०१२३४५'];
  const sent = await Promise.all(spellings.map((phone) => ok(invite(admin, property, phone))));
  assert.equal(new Set(sent.map(({ id }) => id)).size, 1);
  await server.jobsDone();
  assert.equal(server.push.sentTo(guest.id).length, 1);

  assert.ok((await refused(invite(admin, property, '12345'), 422)).fields.phone);
  assert.ok((await refused(invite(admin, property, admin.phone), 422)).fields.phone);
  await refused(invite(admin, property, tenant.phone), 409, 'already_tenant');
});

test('a tenant learns of no other tenant or invited number', async () => {
  const { admin, tenant, property } = await startTenancy(server);
  await moveIn(admin, property, await server.signUp('Imran Shaikh'));
  await ok(invite(admin, property, server.newPhone()));
  assert.match(JSON.stringify(await seenBy(admin, property)), /Imran.*\+91/);
  assert.doesNotMatch(JSON.stringify(await seenBy(tenant, property)), /Imran|\+91/);
  assert.doesNotMatch(JSON.stringify(await ok(tenant.get('/properties'))), /Imran|\+91/);
});

test('a declined or withdrawn invite cannot be accepted, and declining gives no name away', async () => {
  const { admin, property } = await startTenancy(server);
  const guest = await server.signUp('Imran Shaikh');
  const declined = await ok(invite(admin, property, guest.phone));
  await ok(guest.post(`/me/invites/${declined.id}/decline`));
  assert.match((await latestNotice(admin)).title, /^Your invite to \+91 [\d ]+ was declined$/);

  const withdrawn = await ok(invite(admin, property, guest.phone));
  assert.deepEqual(await idsIn(guest.get('/me/invites')), [withdrawn.id]);
  await ok(admin.delete(`/properties/${property.id}/invites/${withdrawn.id}`));
  assert.deepEqual(await idsIn(guest.get('/me/invites')), []);
  for (const { id } of [declined, withdrawn]) {
    await refused(guest.post(`/me/invites/${id}/accept`), 404);
  }
});

test('an invite is answered once', async () => {
  const { admin, property } = await startTenancy(server);
  const guest = await server.signUp('Imran Shaikh');
  const { id } = await ok(invite(admin, property, guest.phone));
  const accept = () => guest.post(`/me/invites/${id}/accept`);
  assert.deepEqual(await statusesOf([accept(), accept(), accept()]), [200, 404, 404]);
});

test('an invite from someone blocked or suspended stays out of sight', async () => {
  const { admin, property } = await startTenancy(server);
  const [wary, other] = [await server.signUp('Neha Naik'), await server.signUp('Dev Sen')];
  await ok(wary.put(`/me/blocks/${admin.id}`));
  await ok(invite(admin, property, wary.phone));
  const { id } = await ok(invite(admin, property, other.phone));
  await server.jobsDone();
  assert.deepEqual([await idsIn(wary.get('/me/invites')), server.push.sentTo(wary.id)], [[], []]);

  assert.deepEqual(await idsIn(other.get('/me/invites')), [id]);
  await server.parts.accounts.update(server.db, admin.id, { suspendedAt: server.clock.now() });
  assert.deepEqual(await idsIn(other.get('/me/invites')), []);
});

test('either side ends a tenancy and the other is told, but a flatmate cannot', async () => {
  const { admin, tenant, property } = await startTenancy(server);
  const flatmate = await server.signUp('Imran Shaikh');
  await moveIn(admin, property, flatmate);
  const end = (person, { id }) => person.delete(`/properties/${property.id}/tenants/${id}`);

  await refused(end(flatmate, tenant), 404);
  await ok(end(flatmate, flatmate));
  assert.match((await latestNotice(admin)).title, /^Imran ended the tenancy/);
  await ok(end(admin, tenant));
  assert.match((await latestNotice(tenant)).title, /^Rajesh ended the tenancy/);
  await refused(tenant.get(`/properties/${property.id}`), 404);
  assert.deepEqual((await seenBy(admin, property)).tenantIds, []);
});

test('the daily limits on invites hold under parallel requests', async () => {
  const admin = await server.signUp('Rajesh Kulkarni');
  const times = (length, call) => Array.from({ length }, call);
  const refusals = async (calls) => (await statusesOf(calls)).filter((status) => status !== 201);

  const phone = server.newPhone();
  const homes = await Promise.all(times(INVITES_TO_ONE_NUMBER.max + 1, () => addProperty(admin)));
  assert.deepEqual(await refusals(homes.map((home) => invite(admin, home, phone))), [429]);

  const left = INVITES_BY_ONE_PERSON.max - INVITES_TO_ONE_NUMBER.max;
  const toAnyone = (_, index) => invite(admin, homes[index % homes.length], server.newPhone());
  assert.deepEqual(await refusals(times(left + 2, toAnyone)), [429, 429]);
  await server.advance(DAY);
  await ok(invite(admin, homes[0], server.newPhone()));
});

test('a full property takes no more invites until old ones lapse after 90 days', async () => {
  const { admin, property } = await startTenancy(server);
  await server.db.rows(sql`
    insert into property_invites (property_id, phone, created_at)
    select ${property.id}, '+91' || (7000000000 + n), ${server.clock.now()}
    from generate_series(2, ${MAX_PEOPLE_PER_PROPERTY}) n`);
  await server.advance(89 * DAY);
  await refused(invite(admin, property, server.newPhone()), 409, 'property_full');
  await server.advance(2 * DAY);
  assert.deepEqual((await seenBy(admin, property)).pendingInvites, []);
});
