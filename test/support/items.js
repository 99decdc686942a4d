import { ok } from './client.js';
import { KHARADI } from './listings.js';

export const itemBody = async (seller, changes) => ({
  category: 'appliance',
  title: 'Samsung 253 L fridge',
  price: 9500,
  condition: 'good',
  photos: changes?.photos ?? [await seller.upload()],
  ...KHARADI,
  ...changes,
});

/** Posts an item and waits for its review. Gives it as its seller then sees it. */
export const postItem = async (server, seller, changes) => {
  const { id } = await ok(seller.post('/items', await itemBody(seller, changes)));
  await server.jobsDone();
  return ok(seller.get(`/items/${id}`));
};
