create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- The other person whom the text names or quotes: it is erased with them.
  about_user_id uuid references users on delete cascade,
  title text not null,
  body text not null,
  urgency text not null check (urgency in ('low', 'medium', 'high', 'emergency')),
  link text,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at, id);
create index notifications_unread on notifications (user_id) where read_at is null;
create index on notifications (about_user_id) where about_user_id is not null;

-- Where the Socket.IO adapter puts events too large for NOTIFY.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
