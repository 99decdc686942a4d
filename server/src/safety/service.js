import { links } from '../../../rules/links.js';
import { REPORT_LIMIT, SAFETY_CATEGORIES, UNREVIEWED_LIMIT } from '../../../rules/safety.js';
import { secondsUntilRoom } from '../../../rules/time.js';
import { titleInCell } from '../areas/cells.js';
import { tooOften } from '../core/errors.js';
import { createScreened } from '../flags/screened.js';
import * as queries from './queries.js';
import { createScores } from './scores.js';

const ONE_A_DAY = 'You can file one report on an area in 24 hours.';
const REPORTS_OFTEN =
  'This person, or an account deleted before they joined, has already reported this area twice in 30 days.';

export const createSafety = (parts) => {
  const { db, clock, accounts } = parts;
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

  const waitUnder = (limit, earlier) => {
    const times = earlier.map(({ createdAt }) => Date.parse(createdAt));
    return secondsUntilRoom(times, limit, clock.now().getTime());
  };

  return {
    handedIn: reports.handedIn,
    score: scores.read,
    rescoreAll: scores.rescoreAll,

    list: (viewer, query) => queries.pageOfReports(db, viewer.id, query),

    file: async (tx, { id }, { photo, ...content }) => {
      const author = await accounts.lockActive(tx, id);
      const own = await queries.listLatestByAuthor(tx, author, content.areaKey);
      const wait = waitUnder(REPORT_LIMIT, own);
      if (wait > 0) throw tooOften(ONE_A_DAY, wait);

      const perhapsOwn = await queries.listLatestByLeavers(tx, author, content.areaKey);
      const isFrequent = waitUnder(UNREVIEWED_LIMIT, [...own, ...perhapsOwn]) > 0;
      const report = await reports.create(tx, author, {
        ...content,
        pictures: { photo },
        holdReason: isFrequent ? REPORTS_OFTEN : null,
      });
      return { ...report, isMine: true };
    },
  };
};
