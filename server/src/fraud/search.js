import * as z from 'zod';
import {
  identifiersOf,
  maskPhone,
  maskUpiId,
  NAMESAKES,
  NO_MATCH,
  readSearch,
} from '../../../rules/fraud.js';
import { readCursor, toPage } from '../core/paging.js';
import { keyRangesFor } from './names.js';
import * as queries from './queries.js';

// A name reaches only this many reports, so that nobody can page through the whole register.
const MAX_NAME_MATCHES = 60;
const MAX_SUMMARIES = 10;
const offsetCursor = z.tuple([z.int().min(0)]);

const distinct = (list) => [...new Set(list.filter(Boolean))];

/** What anyone may know of confirmed `reports`, newest first. `lead` matched the search best. */
const entryOf = (reports, lead, viewer) => {
  const all = (field) => distinct([lead, ...reports].map((report) => report[field]));
  const [name = null, ...otherNames] = all('name');
  return {
    id: lead.id,
    name,
    otherNames,
    phone: all('phone')[0] ?? null,
    upiId: all('upiId')[0] ?? null,
    // Reporters who have left count as one, since they may have been one person.
    reportCount: new Set(reports.map(({ reporterId }) => reporterId)).size,
    summaries: distinct(reports.map(({ publicSummary }) => publicSummary)).slice(0, MAX_SUMMARIES),
    firstConfirmedAt: reports.at(-1).decidedAt,
    lastConfirmedAt: reports[0].decidedAt,
    disputed: reports.some(({ disputed }) => disputed),
    isOwnNumber: reports.flatMap(identifiersOf).includes(viewer.phone),
  };
};

const masked = (entry) => ({
  ...entry,
  phone: entry.phone && maskPhone(entry.phone),
  upiId: entry.upiId && maskUpiId(entry.upiId),
});

export const createSearch = ({ db, accounts }) => {
  const byIdentifier = async (viewer, { by, value }) => {
    const reports = await queries.listConfirmedReports(db, identifiersOf({ [by]: value }));
    const lead = reports.find((report) => report[by] === value) ?? reports[0];
    return { items: lead ? [entryOf(reports, lead, viewer)] : [], nextCursor: null };
  };

  const namesLike = async (name) => {
    const { start, slip } = keyRangesFor(name);
    const close = await queries.listNamesInRanges(db, start, MAX_NAME_MATCHES);
    const matches =
      close.length > 0 ? close : await queries.listNamesInRanges(db, slip, MAX_NAME_MATCHES);
    return [...new Map(matches.map((match) => [match.identifier, match])).values()];
  };

  const byName = async (viewer, { value }, { cursor, limit }) => {
    const [offset] = readCursor(cursor, offsetCursor) ?? [0];
    const page = toPage((await namesLike(value)).slice(offset), limit, () => [offset + limit]);
    const identifiers = page.items.map(({ identifier }) => identifier);
    const confirmed = await queries.listConfirmedReports(db, identifiers);
    const items = page.items.flatMap(({ identifier, reportId }) => {
      const reports = confirmed.filter((report) => report.identifier === identifier);
      const lead = reports.find(({ id }) => id === reportId);
      return lead ? [masked(entryOf(reports, lead, viewer))] : [];
    });
    return { ...page, items };
  };

  return async (user, { q, ...paging }) => {
    const asked = readSearch(q);
    const [find, caution] = asked.by === 'name' ? [byName, NAMESAKES] : [byIdentifier, null];
    const page = await find(await accounts.find(db, user.id), asked, paging);
    return { ...page, matchedBy: asked.by, warning: page.items.length > 0 ? caution : NO_MATCH };
  };
};

/** Those of `phones` and `upiIds` that the confirmed register names. Makes no query for none. */
export const confirmedAmong = async (db, { phones = [], upiIds = [] }) => {
  const asked = distinct([...phones, ...upiIds.flatMap((upiId) => identifiersOf({ upiId }))]);
  const rows = asked.length > 0 ? await queries.listConfirmedIdentifiers(db, asked) : [];
  const confirmed = new Set(rows.map(({ identifier }) => identifier));
  const isConfirmed = (identifier) => confirmed.has(identifier);
  return {
    phones: phones.filter(isConfirmed),
    upiIds: upiIds.filter((upiId) => identifiersOf({ upiId }).some(isConfirmed)),
  };
};
