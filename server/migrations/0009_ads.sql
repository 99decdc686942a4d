create table ads (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  image_url text not null,
  link_url text not null check (link_url like 'https://%'),
  is_active boolean not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on ads (created_at, id);
create index ads_live on ads (created_at, id) where is_active;
