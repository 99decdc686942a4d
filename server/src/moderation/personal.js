import { statements } from '../core/personal.js';
import { sql } from '../core/sql.js';

const openReportsOn = (phoneHash) => sql`
  select id from reported_numbers join moderation_cases on id = case_id
  where phone_hash = ${phoneHash} and status = 'open'`;

/** Whether a report that was open when the person deleted their account is open still. */
export const isReported = async (db, { phoneHash }) =>
  Boolean(await db.row(openReportsOn(phoneHash)));

export const forgetDecidedNumbers = (db) =>
  db.rows(sql`
    delete from reported_numbers using moderation_cases where id = case_id and status <> 'open'`);

const repointFlags = (phoneHash) => sql`
  update flags f set target_id = c.target_id from moderation_cases c
  where c.id = f.case_id and c.id in (${openReportsOn(phoneHash)})`;

export const personalCases = {
  // What they asked to have checked is dropped. What they were reported for stays open.
  hide: statements(({ id, phoneHash, deletedAt }) => [
    sql`
      update moderation_cases set status = 'withdrawn', decided_at = ${deletedAt}
      where subject_id = ${id} and status = 'open' and kind <> 'content'`,
    sql`
      insert into reported_numbers (case_id, phone_hash)
      select id, ${phoneHash} from moderation_cases where subject_id = ${id} and status = 'open'
      on conflict do nothing`,
    sql`delete from case_claims where moderator_id = ${id}`,
  ]),

  erase: statements(({ id, phoneHash, deletedAt, recordIds }) => [
    sql`
      update moderation_cases c set status = 'withdrawn', decided_at = ${deletedAt}
      where target_id = any(${recordIds}) and status = 'open'
        and not exists (select from reported_numbers where case_id = c.id)`,
    // A safety report stays, and its earlier cases are what keeps its spent flags spent.
    sql`
      delete from moderation_cases
      where subject_id = ${id} and status <> 'open'
        and (target_type <> 'safety_report' or target_id = any(${recordIds}))`,
    sql`update moderation_cases set note = null where subject_id = ${id}`,
    sql`
      update moderation_cases set target_id = id, reasons = '{}'
      where target_id = any(${recordIds}) and status = 'open'`,
    repointFlags(phoneHash),
  ]),

  rejoin: statements(({ id, phoneHash }) => [
    sql`
      update moderation_cases
      set subject_id = ${id}, target_id = case target_type when 'user' then ${id} else target_id end
      where id in (${openReportsOn(phoneHash)})`,
    repointFlags(phoneHash),
  ]),
};
