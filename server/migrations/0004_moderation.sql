create table moderation_cases (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('kyc', 'listing', 'item', 'content', 'fraud')),
  target_type text not null,
  target_id uuid not null,
  subject_id uuid references users on delete set null,
  reasons text[] not null,
  status text not null default 'open'
    check (status in ('open', 'approved', 'rejected', 'withdrawn')),
  note text,
  decided_by uuid references users on delete set null,
  opened_at timestamptz not null,
  decided_at timestamptz
);
create unique index one_open_case on moderation_cases (target_id, kind) where status = 'open';
create index on moderation_cases (opened_at, id) where status = 'open';
create index on moderation_cases (kind, opened_at, id) where status = 'open';
create index on moderation_cases (subject_id, decided_at);
create index on moderation_cases (decided_by);

-- The case that each moderator has open, so that the others are steered past it.
create table case_claims (
  moderator_id uuid primary key references users on delete cascade,
  case_id uuid not null references moderation_cases on delete cascade,
  expires_at timestamptz not null
);

-- A flag belongs to one case, and is spent when that case closes.
create table flags (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references moderation_cases on delete cascade,
  target_type text not null,
  target_id uuid not null,
  reporter_id uuid not null references users on delete cascade,
  reason text not null,
  created_at timestamptz not null,
  unique (case_id, reporter_id)
);
create index on flags (reporter_id, target_id);

create table audit_log (
  id uuid primary key default gen_random_uuid(),
  actor_id uuid references users on delete set null,
  action text not null,
  target_type text not null,
  target_id uuid not null,
  subject_id uuid references users on delete set null,
  note text,
  created_at timestamptz not null
);
create index on audit_log (created_at, id);
create index on audit_log (action, created_at, id);
create index on audit_log (subject_id, created_at, id);
create index on audit_log (actor_id);
