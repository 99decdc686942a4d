import { DIRECTIONS, neighbourhoodOf } from '../../../rules/neighbourhood.js';
import { rescore, UNREPORTED } from '../../../rules/safety.js';
import { placeOfCell } from '../areas/cells.js';
import * as queries from './queries.js';

const NIGHTLY_BATCH = { areas: 200, reports: 5000 };

const blankFor = (areaKey) => ({ ...UNREPORTED, areaKey, reporterCount: 0, latestReportAt: null });

/** Keeps one row for each area, so that reading a score never reads its reports. */
export const createScores = ({ db, clock }) => {
  const rescoreFromScratch = async (tx, areaKeys, limit) => {
    const scores = new Map(areaKeys.map((areaKey) => [areaKey, blankFor(areaKey)]));
    await queries.lockScores(tx, [...scores.values()]);
    const range = { first: areaKeys[0], last: areaKeys.at(-1) };
    const now = clock.now();

    let reports = [];
    do {
      reports = await queries.listReportsIn(tx, { ...range, after: reports.at(-1), limit });
      const byArea = new Map(areaKeys.map((areaKey) => [areaKey, []]));
      // An area whose first report has only just come is not in this batch, and is already right.
      for (const report of reports) byArea.get(report.areaKey)?.push(report);
      for (const [areaKey, score] of scores) {
        Object.assign(score, rescore(score, { added: byArea.get(areaKey) }, now));
      }
    } while (reports.length === limit);

    for (const counted of await queries.countReporters(tx, range)) {
      if (scores.has(counted.areaKey)) Object.assign(scores.get(counted.areaKey), counted);
    }
    await queries.saveScores(tx, [...scores.values()]);
  };

  return {
    read: async (areaKey) => {
      const areaKeys = neighbourhoodOf(areaKey);
      const rows = await queries.listScores(db, areaKeys);
      const [own, ...around] = areaKeys.map((key) => ({
        ...(rows.find((row) => row.areaKey === key) ?? blankFor(key)),
        ...placeOfCell(key),
      }));
      const neighbours = Object.keys(DIRECTIONS).map((direction, index) => ({
        ...around[index],
        direction,
      }));
      return { ...own, neighbours };
    },

    /** Counts in, or out, a report that has just come into or gone out of sight. */
    follow: async (tx, report) => {
      const { areaKey, isShown } = report;
      const [earlier] = await queries.lockScores(tx, [blankFor(areaKey)]);
      const [change, step] = isShown ? [{ added: [report] }, 1] : [{ removed: [report] }, -1];
      const hasAnother = await queries.findAnotherByAuthor(tx, report);
      const reporterCount = earlier.reporterCount + (hasAnother ? 0 : step);
      const score = { ...rescore(earlier, change, clock.now()), areaKey, reporterCount };
      await queries.saveScores(tx, [score]);
    },

    /** Works every score out again from its reports, holding one batch at a time. */
    rescoreAll: async (batch = NIGHTLY_BATCH) => {
      let areaKeys = [];
      do {
        const areas = await queries.listReportedAreas(db, areaKeys.at(-1) ?? '', batch.areas);
        areaKeys = areas.map(({ areaKey }) => areaKey);
        if (areaKeys.length === 0) return;
        await db.transaction((tx) => rescoreFromScratch(tx, areaKeys, batch.reports));
      } while (areaKeys.length === batch.areas);
    },
  };
};
