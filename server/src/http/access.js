import { forbidden, notFound, signedOut, suspended } from '../core/errors.js';
import { networkOf } from './addresses.js';

const bearerOf = ({ headers }) => /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];

const isRead = ({ method }) => method === 'GET' || method === 'HEAD';

export const assertNotSuspended = (user) => {
  if (user.isSuspended) throw suspended();
};

export const assertHasProfile = (user) => {
  if (!user.hasProfile)
    throw forbidden('profile_required', 'Finish setting up your profile first.');
};

/** The values of a route's `config.access`. Those with a `check` need a signed-in user. */
export const ACCESS = {
  open: { who: 'anyone' },
  optional: { who: 'anyone, and a token may show more' },
  account: { who: 'anyone signed in, even if suspended', check: () => {} },
  newcomer: { who: 'users, even with no profile yet', check: assertNotSuspended },
  member: {
    who: 'users',
    check: (user, request) => {
      assertNotSuspended(user);
      if (!isRead(request)) assertHasProfile(user);
    },
  },
  moderator: {
    who: 'moderators',
    check: (user) => {
      assertNotSuspended(user);
      if (!user.isModerator) throw forbidden('moderators_only', 'Only moderators can do this.');
    },
  },
};

export const needsToken = ({ config }) => 'check' in ACCESS[config?.access ?? 'member'];

/**
 * Sets `request.user`, and holds each route to its `config.access` (`member` unless it says
 * otherwise) and `config.rate`. A call counts towards a rate even if it is then refused.
 */
export const guardRoutes = ({ sessions, rates }) => {
  return async (request) => {
    const { access = request.is404 ? 'open' : 'member', rate } = request.routeOptions.config;
    const { check } = ACCESS[access];
    const token = access !== 'open' && bearerOf(request);
    const user = token ? await sessions.identify(token) : null;
    request.user = user;

    if (check && user) {
      await rates.count(rate ?? (isRead(request) ? 'read' : 'write'), user.id);
      return check(user, request);
    }
    await rates.count('open', user?.id ?? networkOf(request.ip));
    if (check) throw signedOut();
    // Refused here, so that no body is read for it.
    if (request.is404) throw notFound('address');
  };
};
