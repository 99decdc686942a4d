create table media (
  id uuid primary key,
  owner_id uuid references users on delete set null,
  purpose text not null check (purpose in ('photo', 'kyc', 'evidence', 'chat', 'maintenance')),
  -- Null for a private upload, and for a picture too plain to be told from another.
  fingerprint bytea,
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

-- A record's pictures are public only while it is shown, whatever takes it out of sight.
create function show_pictures_with_record() returns trigger language plpgsql as $$
begin
  update media_uses set audience = case when new.is_shown then 'public' else 'staff' end
  where record_id = new.id;
  return null;
end $$;
