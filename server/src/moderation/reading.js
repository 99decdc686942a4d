import { CASE_KINDS, caseTitle, MAX_COUNTED_CASES } from '../../../rules/moderation.js';
import { forbidden, found } from '../core/errors.js';
import * as queries from './queries.js';

export const ownCaseRefusal = () =>
  forbidden('own_case', 'Another moderator must decide your own case.');

export const topicOf = ({ cases }, { kind, targetType }) =>
  cases[`${kind}/${targetType}`] ?? cases[kind];

// A moderator whom a report names must not learn who sent it.
const AGAINST_VIEWER = { isOwn: true, subjectId: null, subjectName: null };

export const createReading = ({ db, clock, handedIn }) => {
  const viewerFor = ({ id }) => ({ moderatorId: id, now: clock.now() });

  const described = async (moderator, row) => {
    const details = (await topicOf(handedIn, row).describe(db, row)) ?? null;
    const isNamed = details?.namedUserIds?.includes(moderator.id);
    const title = details && caseTitle(row.kind, details);
    return { ...row, details, title, ...(isNamed && AGAINST_VIEWER) };
  };
  const undescribed = (row) => ({ ...row, details: null, title: null });

  return {
    queue: async (moderator, query) => {
      const page = await queries.pageOfOpenCases(db, viewerFor(moderator), query);
      // One case that cannot be described must not hide the rest. Opening it shows the fault.
      const items = page.items.map((row) =>
        described(moderator, row).catch(() => undescribed(row)),
      );
      return { ...page, items: await Promise.all(items) };
    },

    counts: async () => {
      const rows = await queries.countOpenCases(db, Object.keys(CASE_KINDS), MAX_COUNTED_CASES);
      return Object.fromEntries(rows.map(({ kind, ...waiting }) => [kind, waiting]));
    },

    read: async (moderator, id) => {
      const row = found(await queries.findCaseFor(db, viewerFor(moderator), id), 'case');
      // A closed case gives no further sight of its target, such as a chat that has gone on.
      const shown = row.status === 'open' ? await described(moderator, row) : undescribed(row);
      if (shown.isOwn) throw ownCaseRefusal();
      return { ...shown, flags: await queries.groupFlags(db, id) };
    },
  };
};
