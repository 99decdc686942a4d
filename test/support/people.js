import { io } from 'socket.io-client';
import { sql } from '../../server/src/core/sql.js';
import { byMethod, createClient, ok } from './client.js';
import { asUpload, plainPicture } from './pictures.js';

/** Makes people who use the server as the app does: by code, over HTTP and sockets. */
export const createPeople = ({ url, parts, sms }) => {
  const nobody = createClient(url);
  const sockets = [];
  let phonesUsed = 0;
  let deskModerator;

  const newPhone = () => `+9198765${String((phonesUsed += 1)).padStart(5, '0')}`;

  const connect = (token, address = url) =>
    new Promise((resolve, reject) => {
      const options = { transports: ['websocket'], auth: { token }, reconnection: false };
      const socket = io(address, { ...options, forceNew: true });
      sockets.push(socket);
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    });

  const signIn = async (phone = newPhone()) => {
    await ok(nobody.post('/auth/otp/request', { phone }));
    const { user, ...tokens } = await ok(
      nobody.post('/auth/otp/verify', { phone, code: sms.lastCodeFor(phone) }),
    );

    // Like the app, a person renews an expired access token, so tests may move the clock freely.
    const calls = byMethod(async (method, ...args) => {
      const attempt = () => createClient(url, tokens.accessToken)[method](...args);
      const reply = await attempt();
      if (reply.status !== 401) return reply;
      const renewal = await nobody.post('/auth/refresh', tokens);
      if (renewal.status !== 200) return reply;
      Object.assign(tokens, renewal.body);
      return attempt();
    });

    return {
      ...calls,
      id: user.id,
      phone,
      tokens,
      connect: async (address) => {
        await calls.get('/me');
        return connect(tokens.accessToken, address);
      },
      /** Gives the url of a new upload. */
      upload: async (purpose = 'photo', bytes) => {
        const file = asUpload(bytes ?? (await plainPicture().jpeg().toBuffer()));
        return (await ok(calls.post(`/media?purpose=${purpose}`, file))).url;
      },
    };
  };

  const signUp = async (name, { phone, city = 'Pune' } = {}) => {
    const person = await signIn(phone);
    await ok(person.patch('/me', { name, city, acceptedTerms: true }));
    return person;
  };

  const newModerator = async (name = 'Meera Nair') => {
    const person = await signUp(name);
    await parts.db.transaction(async (tx) => {
      await parts.accounts.update(tx, person.id, { isModerator: true });
      parts.sessions.announceChange(tx, { userId: person.id });
    });
    return person;
  };

  const moderator = () => (deskModerator ??= newModerator());

  const openCaseOn = (targetId) =>
    parts.db.row(
      sql`select * from moderation_cases where target_id = ${targetId} and status = 'open'`,
    );

  /** The moderator's reply to deciding the open case on a target. */
  const decide = async (targetId, decision, details) => {
    const { id } = await openCaseOn(targetId);
    return (await moderator()).post(`/moderation/cases/${id}/decision`, { decision, ...details });
  };

  const submitKyc = async (person, { withPropertyDoc = false } = {}) =>
    ok(
      person.post('/kyc', {
        idImagePath: await person.upload('kyc'),
        selfiePath: await person.upload('kyc'),
        propertyDocPaths: withPropertyDoc ? [await person.upload('kyc')] : [],
        consent: true,
      }),
    );

  const verified = async (name, { withPropertyDoc, ...account } = {}) => {
    const person = await signUp(name, account);
    await ok(decide((await submitKyc(person, { withPropertyDoc })).id, 'approve'));
    return person;
  };

  return {
    newPhone,
    connect,
    signIn,
    signUp,
    moderator,
    newModerator,
    openCaseOn,
    decide,
    submitKyc,
    verified,
    landlord: (name, account) => verified(name, { ...account, withPropertyDoc: true }),
    disconnectAll: () => sockets.forEach((socket) => socket.disconnect()),
  };
};
