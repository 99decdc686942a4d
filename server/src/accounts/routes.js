import {
  codeInput,
  codeRequestInput,
  codeSentReply,
  meReply,
  profileChanges,
  signInReply,
} from '../../../rules/accounts.js';
import { networkOf } from '../http/addresses.js';

export const accountRoutes = async (api, { accounts }) => {
  api.post(
    '/auth/otp/request',
    {
      config: { access: 'open' },
      schema: { summary: 'Text a code', body: codeRequestInput, response: { 200: codeSentReply } },
    },
    ({ body, ip }) => accounts.sendCode(body.phone, networkOf(ip)),
  );

  api.post(
    '/auth/otp/verify',
    {
      config: { access: 'open' },
      schema: { summary: 'Sign in with a code', body: codeInput, response: { 200: signInReply } },
    },
    ({ body }) => accounts.signIn(body),
  );

  api.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'My profile', response: { 200: meReply } },
    },
    ({ user }) => accounts.profile(user),
  );

  api.patch(
    '/me',
    {
      config: { access: 'newcomer' },
      schema: { summary: 'Edit my profile', body: profileChanges, response: { 200: meReply } },
    },
    ({ user, body }) => accounts.editProfile(user, body),
  );
};
