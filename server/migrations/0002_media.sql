create table media (
  id uuid primary key,
  owner_id uuid references users on delete set null,
  purpose text not null check (purpose in ('photo', 'kyc', 'evidence', 'chat', 'maintenance')),
  created_at timestamptz not null
);
create index on media (owner_id);

-- Each record that shows a picture, and who may see it there.
create table media_uses (
  record_id uuid not null,
  media_id uuid not null references media,
  audience text not null check (audience in ('public', 'staff', 'private')),
  viewer_ids uuid[] not null,
  primary key (record_id, media_id)
);
create index on media_uses (media_id);
