import { ok } from '../client.js';
import { postListing } from '../listings.js';

export const SURNAME = 'Ranganathan';
export const STREET = 'Gulmohar Heights';
export const STREET_ADDRESS = `Flat 12, ${STREET}, Kharadi`;

/** The server, with one person for each of the table's callers. */
export const createWorld = async (server) => {
  const [owner, stranger, suspended, moderator] = await Promise.all([
    server.landlord(`Lata ${SURNAME}`),
    server.signUp('Sam Dsouza'),
    server.signUp('Sunil Shetty'),
    server.newModerator('Manju Pillai'),
  ]);
  await ok(moderator.post(`/moderation/people/${suspended.id}/suspend`, { reason: 'Spam' }));
  return { ...server, owner, stranger, suspended, moderator };
};

/** Makes a record once, for all the rows that leave it as it is. */
export const shared = (make) => {
  let record;
  return (world) => (record ??= make(world));
};

export const newListing = (world, changes) =>
  postListing(world, world.owner, { address: STREET_ADDRESS, ...changes });

export const liveListing = shared(newListing);
