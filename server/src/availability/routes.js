import { idParams } from '../../../rules/fields.js';
import { ownListingReply } from '../../../rules/listings.js';

export const availabilityRoutes = async (api, { availability }) => {
  api.post(
    '/listings/:id/confirm',
    {
      schema: {
        summary: 'Say that my listing is still free',
        params: idParams,
        response: { 200: ownListingReply },
      },
    },
    ({ user, params }) => availability.confirm(user, params.id),
  );
};
