import {
  checkInput,
  checkReply,
  disputeInput,
  disputeReply,
  reportInput,
  reportReply,
  searchQuery,
  searchReply,
} from '../../../rules/fraud.js';
import { pageOf, pageQuery } from '../../../rules/paging.js';

export const fraudRoutes = async (api, { fraud }) => {
  const config = { rate: 'search' };

  api.get(
    '/fraud',
    {
      config,
      schema: {
        summary: 'Search the confirmed fraud register by phone, UPI ID or name',
        querystring: searchQuery,
        response: { 200: searchReply },
      },
    },
    ({ user, query }) => fraud.search(user, query),
  );

  api.post(
    '/fraud/check',
    {
      config,
      schema: {
        summary: 'Check a message for scams',
        body: checkInput,
        response: { 200: checkReply },
      },
    },
    ({ body }) => fraud.check(body.text),
  );

  api.post(
    '/fraud-reports',
    {
      schema: { summary: 'Report a fraudster', body: reportInput, response: { 201: reportReply } },
    },
    ({ user, body }, reply) => reply.created((tx) => fraud.report(tx, user, body)),
  );

  api.get(
    '/me/fraud-reports',
    {
      schema: {
        summary: 'My fraud reports',
        querystring: pageQuery,
        response: { 200: pageOf(reportReply) },
      },
    },
    ({ user, query }) => fraud.reportsBy(user, query),
  );

  api.post(
    '/fraud-disputes',
    {
      schema: {
        summary: 'Dispute an entry of the register',
        body: disputeInput,
        response: { 201: disputeReply },
      },
    },
    ({ user, body }, reply) => reply.created((tx) => fraud.dispute(tx, user, body)),
  );

  api.get(
    '/me/fraud-disputes',
    {
      schema: {
        summary: 'My disputes',
        querystring: pageQuery,
        response: { 200: pageOf(disputeReply) },
      },
    },
    ({ user, query }) => fraud.disputesBy(user, query),
  );
};
