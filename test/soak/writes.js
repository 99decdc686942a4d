import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { areaKeyOf } from '../../rules/geo.js';
import { itemBody } from '../support/items.js';
import { KHARADI, listingBody } from '../support/listings.js';
import { asUpload, plainPicture } from '../support/pictures.js';

const TRY_AGAIN_MS = 500;
const MOST_TRIES = 60;

const KINDS = [
  { table: 'listings', path: '/listings', by: 'owner', body: (author) => listingBody(author) },
  { table: 'items', path: '/items', by: 'owner', body: (author) => itemBody(author) },
  {
    table: 'posts',
    path: '/posts',
    by: 'tenant',
    body: () => ({ areaKey: areaKeyOf(KHARADI), text: 'No water on Thursday morning.' }),
  },
  {
    table: 'maintenance_requests',
    path: '/maintenance',
    by: 'tenant',
    body: (_, { property }) => ({
      propertyId: property.id,
      category: 'plumbing',
      urgency: 'emergency',
      description: 'A pipe has burst.',
    }),
  },
];

export const WRITTEN_TABLES = KINDS.map(({ table }) => table);

/** As someone who taps "Try again" for as long as the server is down or busy. */
const insist = async (call, tries = 1) => {
  const { status, body } = await call().catch(() => ({ status: 503 }));
  if (status < 300) return body;
  if (status !== 503 || tries === MOST_TRIES) throw new Error(`${status} ${JSON.stringify(body)}`);
  await sleep(TRY_AGAIN_MS);
  return insist(call, tries + 1);
};

/** The writes that are not chat. `acknowledged` gains `{table, id, askedAt}` for each. */
export const createWrites = async ({ homes, phones }) => {
  const picture = await plainPicture().jpeg().toBuffer();
  const acknowledged = homes.map(({ listing: { id } }) => ({ table: 'listings', id }));
  const refused = [];
  const begun = [];
  let turn = 0;

  const write = async ({ table, path, by, body }, home) => {
    const { http } = phones.get(home[by]);
    const upload = async () => (await insist(() => http.post('/media', asUpload(picture)))).url;
    const request = [path, await body({ upload }, home), { 'idempotency-key': randomUUID() }];
    const askedAt = performance.now();
    const { id } = await insist(() => http.post(...request));
    acknowledged.push({ table, id, askedAt });
  };

  return {
    acknowledged,
    refused,
    beginOneOfEach: () => {
      const home = homes[turn++ % homes.length];
      for (const kind of KINDS)
        begun.push(write(kind, home).catch(({ message }) => refused.push(message)));
    },
    finished: () => Promise.all(begun),
  };
};
