import pLimit from 'p-limit';
import { tooOften, unavailable } from '../core/errors.js';

/**
 * What holds memory for as long as it lasts: how many one user (`each`) and one node (`all`) may
 * have in hand, and how many of those are worked on at once (`turns`).
 */
export const CROWDS = {
  sockets: { each: 50, all: 20_000, noun: 'open connections' },
  bodies: { each: 32, all: 64, noun: 'large requests' },
  uploads: { each: 64, all: 256, turns: 2, noun: 'uploads' },
  documents: { each: 32, all: 128, turns: 1, noun: 'downloads' },
};

const RETRY_SECONDS = 5;

const createCrowd = ({ each, all, turns = Infinity, noun }) => {
  const members = new Map();
  const nodeTurn = pLimit(turns);
  let total = 0;

  return {
    /** Takes a place or refuses. Gives the function that frees the place. */
    join: (userId) => {
      const member = members.get(userId) ?? { places: new Set() };
      if (member.places.size >= each) throw tooOften(`You have too many ${noun}.`, RETRY_SECONDS);
      if (total >= all) throw unavailable('unavailable', `Pakka has too many ${noun}. Try again.`);

      const leave = () => {
        if (!member.places.delete(leave)) return;
        total -= 1;
        if (member.places.size === 0) members.delete(userId);
      };
      total += 1;
      member.places.add(leave);
      members.set(userId, member);
      return leave;
    },

    // A user waits behind their own work first, so one person's pile holds up nobody else.
    inTurn: (userId, work) => {
      const member = members.get(userId) ?? {};
      return (member.ownTurn ??= pLimit(1))(() => nodeTurn(work));
    },
  };
};

export const openCrowd = (name) => createCrowd(CROWDS[name]);

/**
 * Holds a place in `crowd` until the reply has gone. Gives `inTurn(work)`, which skips the work of
 * a client that has left meanwhile.
 */
export const joinUntilAnswered = (crowd, { request: { user }, raw }) => {
  const assertWaiting = () => {
    if (raw.closed) throw unavailable('unavailable', 'The connection was closed.');
  };
  assertWaiting();
  raw.once('close', crowd.join(user.id));
  return (work) =>
    crowd.inTurn(user.id, () => {
      assertWaiting();
      return work();
    });
};
