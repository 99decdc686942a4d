-- What deleting and returning must not clear, under a keyed hash of the number.

create table suspended_numbers (
  phone_hash text primary key,
  suspended_at timestamptz not null
);

create table blocked_numbers (
  phone_hash text not null,
  blocker_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (phone_hash, blocker_id)
);
create index on blocked_numbers (blocker_id);

create table reported_numbers (
  case_id uuid primary key references moderation_cases on delete cascade,
  phone_hash text not null
);
create index on reported_numbers (phone_hash);

-- For the purge, where no foreign key leads from the person to the row.
create index on media_uses using gin (viewer_ids) where viewer_ids <> '{}';
create index notifications_by_record on notifications (right(link, 36)) where about_user_id is null;
