import { geohashOf } from '../../../rules/geo.js';
import { ok } from '../client.js';
import { itemBody, postItem } from '../items.js';
import { KHARADI, listingBody } from '../listings.js';
import { rejectCase } from './accounts.js';
import { forOwner, forUsers, on, privateToOwner } from './answers.js';
import { liveListing, newListing, shared } from './world.js';

const NEARBY = { geohash: geohashOf(KHARADI) };

const newItem = (world, changes) => postItem(world, world.owner, changes);

const after = (action, table, make) => async (world) =>
  ok(world.owner.post(`/${table}/${(await make(world)).id}/${action}`));

const rowsOf = (table, bodyBy, make, live) => {
  const draft = (world) => make(world, { draft: true });
  const remove = (world, { id }) => ok(world.owner.delete(`/${table}/${id}`));
  return {
    [`GET /${table}/{id}`]: [forUsers(200), on(live)],
    [`GET /${table}/{id}, a draft`]: [privateToOwner(200), on(draft)],
    [`GET /${table}`]: [forUsers(200), () => ({ query: NEARBY })],
    [`GET /me/${table}`]: [forUsers(200)],
    // Of the callers, only the owner is verified.
    [`POST /${table}`]: [forOwner(201), () => ({ body: bodyBy }), remove],
    [`PATCH /${table}/{id}`]: [forOwner(200), on(shared(make), { description: 'Just painted.' })],
    [`DELETE /${table}/{id}`]: [forOwner(204), on(make)],
    [`POST /${table}/{id}/publish`]: [privateToOwner(200), on(draft)],
  };
};

const savedSearch = (world) => ok(world.owner.post('/me/searches', NEARBY));

export const publishingRows = {
  ...rowsOf('listings', listingBody, newListing, liveListing),
  'GET /listings, by rent': [forUsers(200), () => ({ query: { ...NEARBY, sort: 'rent_asc' } })],
  'POST /listings/{id}/pause': [forOwner(200), on(newListing)],
  'POST /listings/{id}/resume': [privateToOwner(200), on(after('pause', 'listings', newListing))],
  'POST /listings/{id}/confirm': [forOwner(200), on(liveListing)],
  'GET /listings/{id}/fair-rent': [forUsers(200), on(liveListing)],
  'POST /listings/{id}/property-check': [
    privateToOwner(201),
    on(liveListing, async (caller) => ({
      documentPaths: [await caller.upload('kyc')],
      consent: true,
    })),
    rejectCase,
  ],
  'GET /listings/{id}/property-check': [privateToOwner(200), on(liveListing)],

  ...rowsOf('items', itemBody, newItem, shared(newItem)),
  'POST /items/{id}/sold': [forOwner(200), on(newItem)],
  'POST /items/{id}/relist': [privateToOwner(200), on(after('sold', 'items', newItem))],

  'PUT /me/saved/{id}': [forUsers(204), on(liveListing)],
  'GET /me/saved': [forUsers(200)],
  'GET /me/saved-ids': [forUsers(200)],
  'DELETE /me/saved/{id}': [forUsers(204), on(liveListing)],

  'POST /me/searches': [
    forUsers(201),
    () => ({ body: { ...NEARBY, rentMax: 30_000 } }),
    (world, { id }) => world.owner.delete(`/me/searches/${id}`),
  ],
  'GET /me/searches': [forUsers(200)],
  'DELETE /me/searches/{id}': [privateToOwner(204), on(savedSearch)],
};
