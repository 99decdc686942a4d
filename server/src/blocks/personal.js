import { lists, statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

export const personalBlocks = {
  export: lists(({ id }) => ({
    blocks: sql`
      select blocked_id as user_id, first_name, b.created_at
      from blocks b join users on id = blocked_id where blocker_id = ${id} order by b.created_at`,
  })),

  hide: statements(({ id, phoneHash }) => [
    sql`
      with kept as (delete from blocks where blocked_id = ${id} returning *)
      insert into blocked_numbers (phone_hash, blocker_id, created_at)
      select ${phoneHash}, blocker_id, created_at from kept`,
  ]),

  rejoin: statements(({ id, phoneHash }) => [
    sql`
      with kept as (delete from blocked_numbers where phone_hash = ${phoneHash} returning *)
      insert into blocks (blocker_id, blocked_id, created_at)
      select blocker_id, ${id}, created_at from kept`,
  ]),
};
