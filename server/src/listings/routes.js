import { fairRentReply, hasRentRange, rentMarkOf } from '../../../rules/fairRent.js';
import { idParams } from '../../../rules/fields.js';
import { addPublishingRoutes } from '../publishing/routes.js';
import { listingKind } from './kind.js';

export const listingRoutes = async (api, { db, listings, estimates }) => {
  addPublishingRoutes(api, listings, listingKind);

  api.get(
    '/listings/:id/fair-rent',
    {
      schema: {
        summary: "A listing's rent on its area's range",
        params: idParams,
        response: { 200: fairRentReply },
      },
    },
    async ({ user, params }) => {
      const listing = await listings.read(user, params.id);
      const range = hasRentRange(listing) ? await estimates.rangeAt(db, listing) : null;
      return { range, mark: range && rentMarkOf(listing.rent, range) };
    },
  );
};
