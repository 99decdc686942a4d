import { contextTitle } from '../../../rules/chat.js';
import { links } from '../../../rules/links.js';
import { counted } from '../../../rules/text.js';
import { contextsOf } from './contexts.js';
import { messagesBefore, setImageAudience } from './messageQueries.js';
import { findOpenReport, findThread, findThreadRow } from './queries.js';

const MESSAGES_SHOWN = 100;

const findForReporter = async (db, id, reporter) => {
  const thread = await findThread(db, reporter.id, id);
  if (!thread) return undefined;
  await setImageAudience(db, id, 'staff');
  return { authorId: thread.other?.id ?? null };
};

const findForModerator = async (db, id) => {
  const thread = await findThreadRow(db, id);
  if (!thread) return undefined;
  const report = await findOpenReport(db, id);
  await setImageAudience(db, id, report ? 'staff' : 'private');
  const latest = report ? await messagesBefore(db, id, thread.lastSeq + 1, MESSAGES_SHOWN) : [];
  const [context] = await contextsOf(db, [thread]);
  return {
    authorId: report?.subjectId ?? null,
    title: `Chat: ${contextTitle({ ...thread, context })}`,
    text: counted(thread.lastSeq, 'message'),
    photos: [],
    link: links.thread(id),
    messages: latest.reverse().map(({ threadId, seq, clientId, ...shown }) => shown),
  };
};

/** A member's report opens a thread and its photos to moderators, until the case is decided. */
export const reportedThread = {
  find: (db, id, reporter) =>
    reporter ? findForReporter(db, id, reporter) : findForModerator(db, id),
  restore: (tx, id) => setImageAudience(tx, id, 'private'),
};
