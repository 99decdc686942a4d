import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';
import { seats } from './queries.js';

export const personalChat = ({ live }) => ({
  export: lists(({ id }) => ({
    threads: sql`
      select t.id, context_type, context_id, other.first_name as chat_with, t.created_at
      from ${seats} t left join users other on other.id = t.other_id
      where t.user_id = ${id} order by t.created_at`,
    messages: sql`
      select id, thread_id, text, image_url, sent_at from messages
      where sender_id = ${id} order by thread_id, seq`,
  })),

  hide: async (tx, { id }) => {
    const threads = await tx.rows(sql`
      select id as thread_id, other_id from ${seats} t
      where user_id = ${id} and other_id is not null`);
    for (const { threadId, otherId } of threads) {
      tx.afterCommit(() => live.toUser(otherId, 'thread:closed', { threadId }));
    }
  },

  // Their words stay for the other member, for as long as there is one.
  erase: statements(({ id }) => [
    sql`
      delete from threads
      where id in (select id from ${seats} t where user_id = ${id} and other_id is null)`,
    sql`
      update messages set image_url = null, payments = null
      where sender_id = ${id} and image_url is not null`,
    sql`update threads set context_id = id where owner_id = ${id}`,
  ]),
});
