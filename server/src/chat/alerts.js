import { previewOf, TIME_TO_READ } from '../../../rules/chat.js';
import { links } from '../../../rules/links.js';
import { addJob } from '../core/jobs.js';
import { roomOfUser } from '../core/live.js';
import { withVerdicts } from '../shield/verdicts.js';
import { messagesAfter } from './messageQueries.js';
import * as queries from './queries.js';

const WHO_HAS = 'chat:who-has';

/**
 * Pushes the first unread message of a burst. Someone with no app connected is told at once. A
 * connected app may be in a pocket, so its owner is told when it leaves or after `TIME_TO_READ`.
 */
export const createAlerts = ({ db, clock, log, notifications, live: { io } }) => {
  const isHere = (userId) => io.sockets.adapter.rooms.has(roomOfUser(userId));
  io.on(WHO_HAS, (userId, answer) => answer(isHere(userId)));

  // If a node does not answer, a needless push is better than none.
  const isConnected = async (userId) =>
    isHere(userId) ||
    (await io.serverSideEmitWithAck(WHO_HAS, userId).catch(() => [])).includes(true);

  const lookAgain = async (userId) => {
    for (const { id } of await queries.threadsAwaitingAlert(db, userId)) {
      await addJob(db, 'alertRecipient', { threadId: id, userId });
    }
  };
  io.on('connection', (socket) =>
    socket.on('disconnect', () =>
      lookAgain(socket.data.user.id).catch((err) => log.warn({ err }, 'chat push left waiting')),
    ),
  );

  const alert = async (tx, { threadId, userId }) => {
    const thread = await queries.lockThread(tx, userId, threadId);
    if (!thread?.alertSeq) return;
    await queries.settleAlert(tx, thread, thread.closedReason ? null : clock.now());
    if (thread.closedReason) return;
    const unread = await messagesAfter(tx, threadId, thread.alertSeq - 1, 1);
    const [message] = await withVerdicts(tx, userId, unread);
    await notifications.send(tx, userId, {
      title: `Message from ${message.senderName}`,
      body: previewOf(message),
      urgency: 'medium',
      link: links.thread(threadId),
      aboutUserId: message.senderId,
    });
  };

  return async ({ hasWaited, ...seat }) => {
    if (!hasWaited && (await isConnected(seat.userId))) {
      await addJob(db, 'alertRecipient', { ...seat, hasWaited: true }, { delayMs: TIME_TO_READ });
    } else {
      await db.transaction((tx) => alert(tx, seat));
    }
  };
};
