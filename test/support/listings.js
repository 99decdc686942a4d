import { geohashOf } from '../../rules/geo.js';
import { ok } from './client.js';

export const KHARADI = { areaName: 'Kharadi, Pune', lat: 18.55, lon: 73.94 };

let placesUsed = 0;

/** A spot far from every other, so that a test's search finds only its own records. */
export const emptyPlace = () => {
  placesUsed += 1;
  const position = { lat: 20 + (placesUsed % 10), lon: 75 + Math.floor(placesUsed / 10) };
  return { ...position, geohash: geohashOf(position) };
};

export const listingBody = async (owner, changes) => ({
  kind: 'rental',
  type: '2BHK',
  rent: 25000,
  deposit: 75000,
  furnishing: 'semi',
  amenities: ['Lift'],
  description: 'Bright flat near the IT park.',
  photos: changes?.photos ?? [await owner.upload()],
  ...KHARADI,
  ...changes,
});

/** Posts a listing and waits for its review. Gives it as its owner then sees it. */
export const postListing = async (server, owner, changes) => {
  const { id } = await ok(owner.post('/listings', await listingBody(owner, changes)));
  await server.jobsDone();
  return ok(owner.get(`/listings/${id}`));
};
