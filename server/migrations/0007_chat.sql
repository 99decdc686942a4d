-- Both members' state is on the thread's own row, so that a message changes one row and adds one.
create table threads (
  id uuid primary key default gen_random_uuid(),
  context_type text not null check (context_type in ('listing', 'flatmate', 'item')),
  -- No foreign key: a thread outlives its listing or item.
  context_id uuid not null,
  owner_id uuid references users on delete set null,
  asker_id uuid references users on delete set null,
  created_at timestamptz not null,
  last_message_at timestamptz not null,
  last_seq integer not null default 0,
  owner_read_seq integer not null default 0,
  asker_read_seq integer not null default 0,
  owner_unread integer not null default 0,
  asker_unread integer not null default 0,
  -- The message for which a push is waiting, and when the last push since reading went.
  owner_alert_seq integer,
  asker_alert_seq integer,
  owner_alerted_at timestamptz,
  asker_alerted_at timestamptz,
  unique (context_id, asker_id),
  check (owner_id <> asker_id)
);
create index on threads (context_id, created_at);
create index on threads (owner_id, last_message_at, id);
create index on threads (asker_id, last_message_at, id);
create index unread_by_owner on threads (owner_id) where owner_unread > 0;
create index unread_by_asker on threads (asker_id) where asker_unread > 0;

create table messages (
  id uuid not null default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  seq integer not null,
  sender_id uuid references users on delete set null,
  client_id uuid not null,
  text text,
  image_url text,
  -- What the UPI QR codes in its photo would pay, as [{upiId, amount}].
  payments jsonb,
  sent_at timestamptz not null,
  primary key (thread_id, seq),
  unique (sender_id, thread_id, client_id)
);
create index messages_with_images on messages (thread_id) where image_url is not null;
