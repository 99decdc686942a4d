import { idParams } from '../../../rules/fields.js';
import {
  caseQuery,
  caseReply,
  decisionInput,
  screeningInput,
  screeningReply,
} from '../../../rules/moderation.js';
import { pageOf } from '../../../rules/paging.js';

export const moderationRoutes = async (api, { moderation }) => {
  const config = { access: 'moderator' };

  api.get(
    '/moderation/cases',
    {
      config,
      schema: {
        summary: 'Open cases, oldest first',
        querystring: caseQuery,
        response: { 200: pageOf(caseReply) },
      },
    },
    ({ query }) => moderation.queue(query),
  );

  api.post(
    '/moderation/cases/:id/decision',
    {
      config,
      schema: {
        summary: 'Decide a case',
        params: idParams,
        body: decisionInput,
        response: { 200: caseReply },
      },
    },
    ({ user, params, body }) => moderation.decide(user, params.id, body),
  );

  api.post(
    '/ai/moderate',
    {
      config,
      schema: {
        summary: "The AI's verdict on a text",
        body: screeningInput,
        response: { 200: screeningReply },
      },
    },
    ({ body }) => moderation.judge(body.text),
  );
};
