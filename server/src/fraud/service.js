import { checkText } from './check.js';
import { createDisputes } from './disputes.js';
import * as queries from './queries.js';
import { createReports } from './reports.js';
import { createReview } from './review.js';
import { confirmedAmong, createSearch } from './search.js';

export const createFraud = (parts) => {
  const { db } = parts;
  const reports = createReports(parts);
  const disputes = createDisputes(parts, reports);

  return {
    confirmedAmong,
    check: (text) => checkText(db, text),
    search: createSearch(parts),
    report: reports.file,
    dispute: disputes.file,
    reviewCase: createReview(parts, { reports, disputes }),
    reportsBy: (user, paging) => queries.pageOfReportsBy(db, user.id, paging),
    disputesBy: (user, paging) => queries.pageOfDisputesBy(db, user.id, paging),
  };
};
