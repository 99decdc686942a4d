import { pageOf } from '../../../rules/paging.js';
import {
  areaParams,
  areaScoreReply,
  safetyReportInput,
  safetyReportQuery,
  safetyReportReply,
} from '../../../rules/safety.js';

export const safetyRoutes = async (api, { safety }) => {
  api.post(
    '/safety-reports',
    {
      schema: {
        summary: 'File a safety report',
        body: safetyReportInput,
        response: { 201: safetyReportReply },
      },
    },
    ({ user, body }, reply) => reply.created((tx) => safety.file(tx, user, body)),
  );

  api.get(
    '/safety-reports',
    {
      schema: {
        summary: "An area's reports, newest first",
        querystring: safetyReportQuery,
        response: { 200: pageOf(safetyReportReply) },
      },
    },
    ({ user, query }) => safety.list(user, query),
  );

  api.get(
    '/areas/:areaKey/score',
    {
      schema: {
        summary: "An area's Safety Score, and its neighbours'",
        params: areaParams,
        response: { 200: areaScoreReply },
      },
    },
    ({ params }) => safety.score(params.areaKey),
  );
};
