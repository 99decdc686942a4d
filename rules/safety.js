import * as z from 'zod';
import {
  areaKey,
  choice,
  oneOf,
  optional,
  paragraph,
  timestamp,
  upload,
  uuid,
  wholeNumber,
} from './fields.js';
import { VISIBILITIES } from './flags.js';
import { DIRECTIONS } from './neighbourhood.js';
import { pageQuery } from './paging.js';
import { DAY } from './time.js';

export const SAFETY_CATEGORIES = {
  lighting: 'Lighting',
  crowd: 'Crowd',
  incident: 'Incident',
  other: 'Other',
};
export const TIMES_OF_DAY = { day: 'Day', evening: 'Evening', night: 'Night' };
export const SEVERITIES = { 1: 'Slight', 2: 'Minor', 3: 'Moderate', 4: 'Serious', 5: 'Severe' };

export const REPORTS_FOR_A_SCORE = 3;
export const REPORT_LIMIT = { max: 1, per: DAY };
/** Beyond this, one person's reports on one area wait for a moderator. */
export const UNREVIEWED_LIMIT = { max: 2, per: 30 * DAY };
export const HALF_LIFE_DAYS = 90;

const WEIGHTS = { incident: 4, crowd: 2, lighting: 2, other: 1 };

const countsOf = (labels, count) =>
  Object.fromEntries(Object.keys(labels).map((value) => [value, count(value)]));

export const UNREPORTED = {
  score: null,
  penalty: 0,
  reportCount: 0,
  perCategory: countsOf(SAFETY_CATEGORIES, () => 0),
  perTimeOfDay: countsOf(TIMES_OF_DAY, () => 0),
  updatedAt: null,
};

/**
 * An area's standing at `now`, from an earlier one and the reports `added` or `removed` since.
 * The score is 100 − min(100, Σ severity × weight × decay). Every report decays at one rate, so
 * the sum can be aged as a whole, and no earlier report need be read again.
 */
export const rescore = (earlier, { added = [], removed = [] }, now) => {
  const decaySince = (time) => 0.5 ** ((now - new Date(time)) / DAY / HALF_LIFE_DAYS);
  const total = (reports, measure) => reports.reduce((sum, report) => sum + measure(report), 0);
  const changeIn = (measure) => total(added, measure) - total(removed, measure);
  const recount = (counts, field) =>
    countsOf(counts, (value) => counts[value] + changeIn((report) => +(report[field] === value)));

  const reportCount = earlier.reportCount + added.length - removed.length;
  const sum =
    earlier.penalty * decaySince(earlier.updatedAt ?? now) +
    changeIn(
      ({ severity, category, createdAt }) => severity * WEIGHTS[category] * decaySince(createdAt),
    );
  // Taking a report away can leave a rounding error just under zero.
  const penalty = Math.max(0, sum);

  return {
    score: reportCount < REPORTS_FOR_A_SCORE ? null : Math.round(100 - Math.min(100, penalty)),
    penalty,
    reportCount,
    perCategory: recount(earlier.perCategory, 'category'),
    perTimeOfDay: recount(earlier.perTimeOfDay, 'timeOfDay'),
    updatedAt: now.toISOString(),
  };
};

/** Reports tell only of trouble, so even the best band is never called "safe". */
export const SCORE_BANDS = {
  unscored: 'Not enough reports',
  few: 'Few concerns',
  some: 'Some concerns',
  serious: 'Serious concerns',
};

export const bandOf = (score) => {
  if (score === null) return 'unscored';
  if (score >= 75) return 'few';
  return score >= 50 ? 'some' : 'serious';
};

export const safetyReportInput = z.object({
  areaKey,
  category: choice(SAFETY_CATEGORIES, 'Choose what this is about.'),
  severity: wholeNumber({ label: 'severity', min: 1, max: 5 }),
  timeOfDay: choice(TIMES_OF_DAY, 'Choose the time of day.'),
  text: paragraph({ missing: 'Describe what you saw.', min: 20, max: 1000 }),
  photo: optional(upload()),
});

export const areaParams = z.object({ areaKey });
export const safetyReportQuery = pageQuery.extend({ areaKey });

/** Reports are anonymous: this names no author. */
export const safetyReportReply = z.object({
  id: uuid,
  areaKey: z.string(),
  category: oneOf(SAFETY_CATEGORIES),
  severity: z.number(),
  timeOfDay: oneOf(TIMES_OF_DAY),
  text: z.string(),
  photo: z.string().nullable(),
  status: oneOf(VISIBILITIES),
  isMine: z.boolean(),
  createdAt: timestamp,
});

const cellReply = z.object({
  areaKey: z.string(),
  name: z.string().nullable(),
  city: z.string().nullable(),
  score: z.number().nullable(),
  reportCount: z.number(),
});

export const areaScoreReply = cellReply.extend({
  reporterCount: z.number(),
  perCategory: z.record(oneOf(SAFETY_CATEGORIES), z.number()),
  perTimeOfDay: z.record(oneOf(TIMES_OF_DAY), z.number()),
  latestReportAt: timestamp.nullable(),
  updatedAt: timestamp.nullable(),
  neighbours: z.array(cellReply.extend({ direction: oneOf(DIRECTIONS) })),
});
