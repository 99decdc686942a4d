import { ALERT_GAP, CLOSED_REASONS } from '../../../rules/chat.js';
import { shifted } from '../../../rules/time.js';
import { forbidden, found } from '../core/errors.js';
import { appendMessage, findSent } from './messageQueries.js';
import { findThread } from './queries.js';

export const closedRefusal = (reason) =>
  forbidden(reason.startsWith('blocked') ? 'blocked' : 'chat_closed', CLOSED_REASONS[reason]);

/** Gives `send(user, message)`, which stores it once however often it comes, and gives the ack. */
export const createSending = ({ db, clock, media }, tell) => {
  const appendWithImage = (draft) =>
    db.transaction(async (tx) => {
      const stored = await appendMessage(tx, draft);
      if (!stored) return undefined;
      await media.attach(tx, {
        recordId: stored.id,
        ownerId: draft.senderId,
        fields: { imageUrl: draft.imageUrl },
        purpose: 'chat',
        audience: 'private',
        viewerIds: [stored.recipientId],
      });
      return stored;
    });

  const send = async (user, input) => {
    const { threadId, clientId, text = null, imageUrl = null } = input;
    const content = { threadId, clientId, text, imageUrl, senderId: user.id };
    const now = clock.now();
    const draft = { ...content, now, quietSince: shifted(now, -ALERT_GAP) };
    const stored = await (imageUrl ? appendWithImage(draft) : appendMessage(db, draft));

    if (stored) {
      const { id, seq, sentAt, senderName, recipientId } = stored;
      tell([user.id, recipientId], 'message:new', { ...content, id, seq, sentAt, senderName });
      return { id, seq, sentAt };
    }

    const earlier = await findSent(db, content);
    if (earlier) return earlier;
    const { closedReason } = found(await findThread(db, user.id, threadId), 'chat');
    if (closedReason) throw closedRefusal(closedReason);
    // Whatever stood in the way was lifted a moment ago.
    return send(user, input);
  };

  return send;
};
