import {
  areaReply,
  areaSearchQuery,
  citySearchQuery,
  positionQuery,
} from '../../../rules/areas.js';
import { pageOf } from '../../../rules/paging.js';
import { found } from '../core/errors.js';
import { wholePage } from '../core/paging.js';
import { nearestArea, searchAreas, searchCities } from './gazetteer.js';

export const areaRoutes = async (api) => {
  const response = { 200: pageOf(areaReply) };

  api.get(
    '/areas/search',
    { schema: { summary: 'Areas by name or PIN code', querystring: areaSearchQuery, response } },
    async ({ query }) => wholePage(searchAreas(query)),
  );

  api.get(
    '/areas/cities',
    { schema: { summary: 'Cities and towns by name', querystring: citySearchQuery, response } },
    async ({ query }) => wholePage(searchCities(query)),
  );

  api.get(
    '/areas/nearest',
    {
      schema: {
        summary: 'The area at a position',
        querystring: positionQuery,
        response: { 200: areaReply },
      },
    },
    async ({ query }) => found(nearestArea(query), 'place'),
  );
};
