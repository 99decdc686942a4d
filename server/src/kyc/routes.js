import { kycReply, submissionInput, submissionReply } from '../../../rules/kyc.js';

export const kycRoutes = async (api, { kyc }) => {
  api.get(
    '/kyc',
    { schema: { summary: 'My verification', response: { 200: kycReply } } },
    ({ user }) => kyc.state(user),
  );

  api.post(
    '/kyc',
    {
      schema: {
        summary: 'Send documents for verification',
        body: submissionInput,
        response: { 201: submissionReply },
      },
    },
    ({ user, body }, reply) => reply.created((tx) => kyc.submit(tx, user, body)),
  );
};
