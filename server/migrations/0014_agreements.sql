create table agreements (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  fields jsonb not null,
  body text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on agreements (owner_id, created_at desc, id desc);
