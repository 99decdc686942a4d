import { contextTitle } from '../../../rules/chat.js';
import { links } from '../../../rules/links.js';
import { counted } from '../../../rules/text.js';
import { contextsOf } from './contexts.js';
import { messagesBefore, setImageAudience } from './messageQueries.js';
import { findOpenReport, findThread, findThreadRow, lockThreadRow } from './queries.js';

const MESSAGES_SHOWN = 100;

export const audienceWhen = (isReported) => (isReported ? 'staff' : 'private');

const findForReporter = async (db, id, reporter) => {
  const thread = await findThread(db, reporter.id, id);
  return thread && { authorId: thread.other?.id ?? null };
};

const findForModerator = async (db, id) => {
  const thread = await findThreadRow(db, id);
  if (!thread) return undefined;
  const report = await findOpenReport(db, id);
  const latest = report ? await messagesBefore(db, id, thread.lastSeq + 1, MESSAGES_SHOWN) : [];
  const [context] = await contextsOf(db, [thread]);
  return {
    authorId: report?.subjectId ?? null,
    title: `Chat: ${contextTitle({ ...thread, context })}`,
    text: counted(thread.lastSeq, 'message'),
    photos: [],
    link: links.thread(id),
    messages: latest
      .reverse()
      .map(({ threadId, seq, clientId, payments, isSenderInRegister, ...shown }) => shown),
  };
};

/** A member's report opens a thread and its photos to moderators, until the case is decided. */
export const reportedThread = {
  find: (db, id, reporter) =>
    reporter ? findForReporter(db, id, reporter) : findForModerator(db, id),
  involved: async (db, id) => {
    const thread = await findThreadRow(db, id);
    return thread && [thread.ownerId, thread.askerId];
  },
  // A report, a decision and a new photo take turns, so the photos' audience follows the case.
  lock: lockThreadRow,
  setReported: (tx, id, isReported) => setImageAudience(tx, id, audienceWhen(isReported)),
};
