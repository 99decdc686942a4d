import { links } from '../../../rules/links.js';
import { REPORT_LIMIT, SAFETY_CATEGORIES, UNREVIEWED_LIMIT } from '../../../rules/safety.js';
import { secondsUntilRoom } from '../../../rules/time.js';
import { titleInCell } from '../areas/cells.js';
import { tooOften } from '../core/errors.js';
import { createScreened } from '../flags/screened.js';
import * as queries from './queries.js';
import { createScores } from './scores.js';

const ONE_A_DAY = 'You can file one report on an area in 24 hours.';
const REPORTS_OFTEN = 'This person has already reported this area twice in 30 days.';

export const createSafety = (parts) => {
  const { db, clock } = parts;
  const scores = createScores(parts);
  const reports = createScreened(parts, {
    targetType: 'safety_report',
    table: 'safety_reports',
    lockOrder: 'area_key',
    onShownChange: scores.follow,
    describe: ({ category, severity, areaKey, photo }) => ({
      title: titleInCell(`${SAFETY_CATEGORIES[category]} report (${severity} of 5)`, areaKey),
      photos: photo ? [photo] : [],
      link: links.areaSafety(areaKey),
    }),
  });

  return {
    handedIn: reports.handedIn,
    score: scores.read,
    rescoreAll: scores.rescoreAll,

    list: (viewer, query) => queries.pageOfReports(db, viewer.id, query),

    file: async (tx, author, { photo, ...content }) => {
      const own = { authorId: author.id, areaKey: content.areaKey };
      await tx.lock(`safety:${author.id}`);
      const earlier = await queries.listLatestByAuthor(tx, own, UNREVIEWED_LIMIT.max);
      const times = earlier.map(({ createdAt }) => Date.parse(createdAt));
      const waitUnder = (limit) => secondsUntilRoom(times, limit, clock.now().getTime());

      const wait = waitUnder(REPORT_LIMIT);
      if (wait > 0) throw tooOften(ONE_A_DAY, wait);
      const holdReason = waitUnder(UNREVIEWED_LIMIT) > 0 ? REPORTS_OFTEN : null;
      const report = await reports.create(tx, author, {
        ...content,
        pictures: { photo },
        holdReason,
      });
      return { ...report, isMine: true };
    },
  };
};
