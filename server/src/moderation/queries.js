import { DELETED_USER } from '../../../rules/chat.js';
import { pageByTime } from '../core/paging.js';
import { allOf, assignments, sql, values } from '../core/sql.js';

export const openOrJoinCase = (db, newCase) =>
  db.row(sql`
    insert into moderation_cases as c ${values(newCase)}
    on conflict (target_id, kind) where status = 'open' do update
    set reasons = c.reasons || array(select unnest(excluded.reasons) except select unnest(c.reasons))
    returning *`);

export const withdrawCase = (db, { kind, targetId }, now) =>
  db.rows(sql`
    update moderation_cases set status = 'withdrawn', decided_at = ${now}
    where target_id = ${targetId} and kind = ${kind} and status = 'open'`);

export const findCase = (db, id) =>
  db.row(sql`
    select c.*, (select name from users where id = c.decided_by) as decided_by_name
    from moderation_cases c where id = ${id}`);

export const closeCase = (db, id, outcome) =>
  db.row(sql`
    update moderation_cases set ${assignments(outcome)}
    where id = ${id} and status = 'open'
    returning *`);

const isWaiting = (kind) => allOf(sql`c.status = 'open'`, kind && sql`c.kind = ${kind}`);

// A `viewer` is `{moderatorId, now}`.
const otherHolder = ({ moderatorId, now }) => sql`(
  select u.name from case_claims claim join users u on u.id = claim.moderator_id
  where claim.case_id = c.id and claim.moderator_id <> ${moderatorId} and claim.expires_at > ${now}
  limit 1)`;

const casesSeenBy = (viewer) => sql`
  select c.*, c.subject_id is not distinct from ${viewer.moderatorId} as is_own,
    (select name from users where id = c.subject_id) as subject_name,
    (select name from users where id = c.decided_by) as decided_by_name,
    (select count(*) from flags where case_id = c.id) as flag_count,
    ${otherHolder(viewer)} as held_by
  from moderation_cases c`;

export const findCaseFor = (db, viewer, id) =>
  db.row(sql`${casesSeenBy(viewer)} where c.id = ${id}`);

export const pageOfOpenCases = (db, viewer, { kind, ...paging }) =>
  pageByTime(db, sql`${casesSeenBy(viewer)} where ${isWaiting(kind)}`, paging, {
    by: 'opened_at',
    oldestFirst: true,
  });

export const countOpenCases = (db, kinds, atMost) =>
  db.rows(sql`
    select kinds.kind, count(opened_at), min(opened_at) as oldest_at
    from unnest(${kinds}::text[]) kinds (kind)
    left join lateral (
      select opened_at from moderation_cases c
      where c.status = 'open' and c.kind = kinds.kind
      order by opened_at limit ${atMost}) waiting on true
    group by kinds.kind`);

/** The commonest first. A flag's first line is its reason, and the rest the reporter's own words. */
export const groupFlags = (db, caseId) =>
  db.rows(sql`
    select mode() within group (order by heading) as reason, count(*),
      to_json((array_agg(
        json_build_object(
          'id', f.id, 'reporterName', coalesce(u.name, ${DELETED_USER}),
          'words', btrim(substr(f.reason, length(heading) + 2), E' \\n'))
        order by f.reason = heading, f.created_at desc))[:5]) as latest
    from flags f
    join users u on u.id = f.reporter_id
    cross join split_part(f.reason, E'\\n', 1) heading
    where f.case_id = ${caseId}
    group by lower(rtrim(heading, ' .!'))
    order by count(*) desc, min(f.created_at)
    limit 20`);

const isFreeFor = (viewer) =>
  sql`c.subject_id is distinct from ${viewer.moderatorId} and ${otherHolder(viewer)} is null`;

/** The oldest case that the viewer may take: of a `kind`, `after` another, or with this `id`. */
export const findFreeCase = (db, viewer, { id, kind, after }) =>
  db.row(sql`
    select c.id from moderation_cases c
    where ${allOf(
      isWaiting(kind),
      isFreeFor(viewer),
      id && sql`c.id = ${id}`,
      after && sql`(c.opened_at, c.id) > (${after.openedAt}, ${after.id})`,
    )}
    order by c.opened_at, c.id limit 1`);

export const dropClaim = (db, moderatorId) =>
  db.rows(sql`delete from case_claims where moderator_id = ${moderatorId}`);

export const insertClaim = (db, claim) => db.rows(sql`insert into case_claims ${values(claim)}`);
