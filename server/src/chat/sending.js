import { CLOSED_REASONS } from '../../../rules/chat.js';
import { forbidden, found } from '../core/errors.js';
import { createAppender } from './appending.js';
import { findSent } from './messageQueries.js';
import { findOpenReport, findThread } from './queries.js';
import { audienceWhen } from './reports.js';

export const closedRefusal = (reason) =>
  forbidden(reason.startsWith('blocked') ? 'blocked' : 'chat_closed', CLOSED_REASONS[reason]);

/** Gives `send(user, message)`, which stores it once however often it comes, and gives the ack. */
export const createSending = ({ db, clock, log, media, shield }, tell) => {
  const { appendAlone, appendWithOthers } = createAppender({ db, log, shield });
  const appendWithImage = (draft) =>
    db.transaction(async (tx) => {
      const stored = await appendAlone(tx, draft);
      if (!stored) return undefined;
      await media.attach(tx, {
        recordId: stored.id,
        ownerId: draft.senderId,
        fields: { imageUrl: draft.imageUrl },
        purpose: 'chat',
        audience: audienceWhen(await findOpenReport(tx, draft.threadId)),
        viewerIds: [stored.recipientId],
      });
      return stored;
    });

  const announce = async (recipientId, stored) => {
    const [received] = await shield.withVerdicts(db, recipientId, [stored]);
    if (!received.verdict) return tell([stored.senderId, recipientId], 'message:new', received);
    const { verdict, ...sent } = received;
    tell([stored.senderId], 'message:new', sent);
    tell([recipientId], 'message:new', received);
  };

  const send = async (user, input) => {
    const { threadId, clientId, text = null, imageUrl = null } = input;
    const payments = imageUrl && (await shield.paymentsInPhoto(user, imageUrl));
    const content = { threadId, clientId, text, imageUrl, payments, senderId: user.id };
    const draft = { now: clock.now().toISOString(), ...content };
    const stored = await (imageUrl ? appendWithImage(draft) : appendWithOthers(draft));

    if (stored) {
      const { id, seq, sentAt, senderName, isSenderInRegister, recipientId } = stored;
      await announce(recipientId, { id, seq, sentAt, senderName, isSenderInRegister, ...content });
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
