import { forbidden, signedOut } from '../core/errors.js';

const bearerOf = ({ headers }) => /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];

const isRead = ({ method }) => method === 'GET' || method === 'HEAD';

export const assertNotSuspended = (user) => {
  if (user.isSuspended) throw forbidden('suspended', 'Your account is suspended.');
};

export const assertHasProfile = (user) => {
  if (!user.hasProfile)
    throw forbidden('profile_required', 'Finish setting up your profile first.');
};

/** What each value of a route's `config.access` asks of a signed-in user. */
const CHECKS = {
  account: () => {},
  newcomer: assertNotSuspended,
  member: (user, request) => {
    assertNotSuspended(user);
    if (!isRead(request)) assertHasProfile(user);
  },
  moderator: (user) => {
    assertNotSuspended(user);
    if (!user.isModerator) throw forbidden('moderators_only', 'Only moderators can do this.');
  },
};

/**
 * Sets `request.user`, and holds each route to its `config.access` (`member` unless it says
 * otherwise) and `config.rate`. `open` routes take no token; `optional` ones use it if it is good.
 */
export const guardRoutes = ({ sessions, rates }) => {
  return async (request) => {
    const { access = request.is404 ? 'open' : 'member', rate } = request.routeOptions.config;
    const token = access !== 'open' && bearerOf(request);
    request.user = token ? await sessions.identify(token) : null;

    if (!(access in CHECKS)) return rates.count('open', request.user?.id ?? request.ip);
    if (!request.user) throw signedOut();
    CHECKS[access](request.user, request);
    return rates.count(rate ?? (isRead(request) ? 'read' : 'write'), request.user.id);
  };
};
