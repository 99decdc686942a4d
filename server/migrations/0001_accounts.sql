-- Times have no default: the server's clock gives them, to the millisecond, which cursors rely on.

create table users (
  id uuid primary key default gen_random_uuid(),
  phone text unique check (phone ~ '^\+91[6-9][0-9]{9}$'),
  name text,
  first_name text,
  city text,
  avatar_url text,
  habits jsonb not null default '{}',
  terms_accepted_at timestamptz,
  is_moderator boolean not null default false,
  kyc_status text not null default 'none'
    check (kyc_status in ('none', 'pending', 'approved', 'rejected')),
  kyc_reject_reason text,
  badge jsonb check (badge ->> 'level' in ('id', 'landlord')),
  suspended_at timestamptz,
  suspension_reason text,
  created_at timestamptz not null,
  -- A deleted account keeps its row, without a profile, until the purge. Its number is free at once.
  deleted_at timestamptz,
  former_phone text,
  check (deleted_at is null or (phone is null and first_name is null)),
  check ((badge is not null) = (kyc_status = 'approved')),
  check (terms_accepted_at is null or (name is not null and city is not null))
);
create index on users (deleted_at) where deleted_at is not null;

-- All that one user ever learns of another.
create function public_person(person users) returns json
language sql stable
return json_build_object(
  'id', person.id,
  'firstName', coalesce(person.first_name, 'Deleted user'),
  'avatarUrl', person.avatar_url,
  'badge', person.badge,
  'joinedMonth', to_char(person.created_at at time zone interval '+05:30', 'YYYY-MM')
);

create table sign_in_codes (
  phone_hash text primary key,
  code_hash text not null,
  wrong_tries integer not null default 0,
  sent_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  push_token text,
  last_used_token_id uuid,
  refreshed_at timestamptz not null
);
create index on sessions (user_id);

create table session_tokens (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null references sessions on delete cascade,
  parent_id uuid,
  access_hash text not null unique,
  refresh_hash text not null unique,
  issued_at timestamptz not null
);
create index on session_tokens (session_id);
create index on session_tokens (issued_at);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

create table allowance_uses (
  key text not null,
  used_at timestamptz not null,
  expires_at timestamptz not null
);
create index on allowance_uses (key);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  path text not null,
  key text not null,
  reply json,
  created_at timestamptz not null,
  primary key (user_id, path, key)
);
