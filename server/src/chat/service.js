import * as z from 'zod';
import { CONTEXT_TYPES } from '../../../rules/chat.js';
import { links } from '../../../rules/links.js';
import { forbidden, found } from '../core/errors.js';
import { readCursor, toPage } from '../core/paging.js';
import { withVerdicts } from '../shield/verdicts.js';
import { contextsOf, kindOf } from './contexts.js';
import { lastMessagesOf, messagesAfter, messagesBefore } from './messageQueries.js';
import * as queries from './queries.js';
import { closedRefusal, createSending } from './sending.js';

const DIRECTIONS = { before: messagesBefore, after: messagesAfter };
const historyCursor = z.tuple([z.enum(Object.keys(DIRECTIONS)), z.int32().min(0)]);

const describe = async (db, user, threads) => {
  const lastMessages = await withVerdicts(db, user.id, await lastMessagesOf(db, threads));
  const contexts = await contextsOf(db, threads);
  return threads.map((thread, index) => {
    const memberIds = [thread.userId, thread.other?.id ?? null];
    return {
      ...thread,
      memberIds: thread.side === 'owner' ? memberIds : memberIds.reverse(),
      context: contexts[index],
      lastMessage: lastMessages.find(({ threadId }) => threadId === thread.id) ?? null,
    };
  });
};

const readThread = async (db, user, id) =>
  (await describe(db, user, [found(await queries.findThread(db, user.id, id), 'chat')]))[0];

export const createChat = (parts) => {
  const { db, clock, notifications } = parts;
  const tell = parts.live.toUsers;

  const start = async (tx, user, { contextType, contextId }) => {
    const noun = CONTEXT_TYPES[contextType];
    const record = await parts[kindOf({ contextType }).table].find(tx, contextId);
    if (record?.ownerId === user.id) throw forbidden('own_content', `This is your own ${noun}.`);
    found(record?.isShown, noun);
    const now = clock.now();
    return queries.insertThread(tx, {
      contextType: record.kind === 'flatmate' ? 'flatmate' : noun,
      contextId,
      ownerId: record.ownerId,
      askerId: user.id,
      createdAt: now,
      lastMessageAt: now,
    });
  };

  return {
    send: createSending(parts, tell),

    open: async (tx, user, context) => {
      const { id } =
        (await queries.findAsked(tx, user.id, context.contextId)) ??
        (await start(tx, user, context));
      const thread = await readThread(tx, user, id);
      if (thread.closedReason) throw closedRefusal(thread.closedReason);
      return thread;
    },

    read: (user, id) => readThread(db, user, id),

    list: async (user, query) => {
      const page = await queries.pageOfThreads(db, user.id, query);
      return { ...page, items: await describe(db, user, page.items) };
    },

    unread: (user) => queries.sumUnread(db, user.id),

    history: async (user, id, { afterSeq, cursor, limit }) => {
      const { ownerId, askerId, lastSeq } = (await queries.findThreadRow(db, id)) ?? {};
      found([ownerId, askerId].includes(user.id), 'chat');
      const [direction, seq] =
        readCursor(cursor, historyCursor) ??
        (afterSeq == null ? ['before', Infinity] : ['after', afterSeq]);
      const rows = await DIRECTIONS[direction](db, id, Math.min(seq, lastSeq + 1), limit + 1);
      const page = toPage(rows, limit, (row) => [direction, row.seq]);
      return { ...page, items: await withVerdicts(db, user.id, page.items) };
    },

    markRead: (user, id, upTo) =>
      db.transaction(async (tx) => {
        const thread = found(await queries.lockThread(tx, user.id, id), 'chat');
        const seq = Math.min(upTo, thread.lastSeq);
        if (seq <= thread.readSeq) return;
        await queries.saveReadMark(tx, thread, seq);
        const otherId = thread.other?.id ?? user.id;
        if (thread.alertedAt) {
          await notifications.markSeen(tx, user, { aboutUserId: otherId, link: links.thread(id) });
        }
        const mark = { threadId: id, userId: user.id, seq };
        tx.afterCommit(() => tell([user.id, otherId], 'thread:read', mark));
      }),

    announceBlock: async (tx, { blockerId, blockedId }) => {
      const threads = await queries.threadsBetween(tx, blockerId, blockedId);
      for (const { id, closedReason } of threads) {
        const event = closedReason ? 'thread:blocked' : 'thread:unblocked';
        tx.afterCommit(() => tell([blockerId, blockedId], event, { threadId: id }));
      }
    },
  };
};
