import { idParams } from '../../../rules/fields.js';
import {
  caseCountsReply,
  caseQuery,
  caseReply,
  decisionInput,
  fullCaseReply,
  nextCaseInput,
  nextCaseReply,
  queuedCaseReply,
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
        response: { 200: pageOf(queuedCaseReply) },
      },
    },
    ({ user, query }) => moderation.queue(user, query),
  );

  api.get(
    '/moderation/counts',
    {
      config,
      schema: { summary: 'How many cases wait, by kind', response: { 200: caseCountsReply } },
    },
    () => moderation.counts(),
  );

  api.get(
    '/moderation/cases/:id',
    {
      config,
      schema: { summary: 'A case in full', params: idParams, response: { 200: fullCaseReply } },
    },
    ({ user, params }) => moderation.read(user, params.id),
  );

  api.post(
    '/moderation/cases/next',
    {
      config,
      schema: {
        summary: 'Claim the next case that no other moderator has open',
        body: nextCaseInput,
        response: { 200: nextCaseReply },
      },
    },
    ({ user, body }) => moderation.claimNext(user, body),
  );

  api.put(
    '/moderation/cases/:id/claim',
    {
      config,
      schema: { summary: 'Claim a case if it is free, or renew the claim', params: idParams },
    },
    ({ user, params }, reply) => reply.emptyAfter(moderation.claim(user, params.id)),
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
