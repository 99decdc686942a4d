import { CASE_KINDS, caseTitle, MAX_COUNTED_CASES } from '../../../rules/moderation.js';
import { forbidden, found } from '../core/errors.js';
import * as queries from './queries.js';

export const ownCaseRefusal = () =>
  forbidden('own_case', 'Another moderator must decide your own case.');

export const topicOf = ({ cases }, { kind, targetType }) =>
  cases[`${kind}/${targetType}`] ?? cases[kind];

export const isInvolved = async (db, topic, moderationCase, moderator) =>
  (await topic.involved?.(db, moderationCase))?.includes(moderator.id);

// A moderator whom a report names must not learn who sent it.
const AGAINST_VIEWER = { isOwn: true, subjectId: null, subjectName: null };

export const createReading = ({ db, clock, handedIn }) => {
  const viewerFor = ({ id }) => ({ moderatorId: id, now: clock.now() });

  const described = async (moderator, row) => {
    const topic = topicOf(handedIn, row);
    // A closed case gives no further sight of its target, such as a chat that has gone on.
    const details = (row.status === 'open' && (await topic.describe(db, row))) || null;
    const title = details && caseTitle(row.kind, details);
    const isParty = await isInvolved(db, topic, row, moderator);
    return { ...row, details, title, ...(isParty && AGAINST_VIEWER) };
  };

  return {
    queue: async (moderator, query) => {
      const page = await queries.pageOfOpenCases(db, viewerFor(moderator), query);
      // One case that cannot be described must not hide the rest. Opening it shows the fault.
      const items = page.items.map((row) =>
        described(moderator, row).catch(() => ({ ...row, title: null })),
      );
      return { ...page, items: await Promise.all(items) };
    },

    counts: async () => {
      const rows = await queries.countOpenCases(db, Object.keys(CASE_KINDS), MAX_COUNTED_CASES);
      return Object.fromEntries(rows.map(({ kind, ...waiting }) => [kind, waiting]));
    },

    read: async (moderator, id) => {
      const row = found(await queries.findCaseFor(db, viewerFor(moderator), id), 'case');
      const shown = await described(moderator, row);
      if (shown.isOwn) throw ownCaseRefusal();
      return { ...shown, flags: await queries.groupFlags(db, id) };
    },
  };
};
