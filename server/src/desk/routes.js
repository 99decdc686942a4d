import { dossierReply, personQuery, suspensionInput } from '../../../rules/desk.js';
import { idParams } from '../../../rules/fields.js';
import { pageOf } from '../../../rules/paging.js';

const STANDING_ROUTES = { suspend: 'Suspend a person', restore: 'Lift a suspension' };

export const deskRoutes = async (api, { desk }) => {
  const config = { access: 'moderator' };
  const onePerson = { params: idParams, response: { 200: dossierReply } };

  api.get(
    '/moderation/people',
    {
      config,
      schema: {
        summary: 'Find a person by phone',
        querystring: personQuery,
        response: { 200: pageOf(dossierReply) },
      },
    },
    ({ query }) => desk.search(query),
  );

  api.get(
    '/moderation/people/:id',
    { config, schema: { summary: 'A person and their history', ...onePerson } },
    ({ params }) => desk.dossier(params.id),
  );

  for (const [action, summary] of Object.entries(STANDING_ROUTES)) {
    api.post(
      `/moderation/people/:id/${action}`,
      { config, schema: { summary, body: suspensionInput, ...onePerson } },
      ({ user, params, body }) => desk[action](user, params.id, body),
    );
  }
};
