-- Each picture, as it was first sent in with a listing or an item. The row outlives the file, so
-- that a photo saved from an old listing is still known.
create table first_photos (
  id bigint primary key generated always as identity,
  owner_id uuid not null references users on delete cascade,
  record_id uuid not null,
  media_id uuid not null,
  uploaded_at timestamptz not null,
  noun text not null check (noun in ('listing', 'item')),
  fingerprint bytea not null
);
create index on first_photos (owner_id);

create table first_photo_keys (
  photo_id bigint not null references first_photos on delete cascade,
  key integer not null,
  primary key (key, photo_id)
);
create index on first_photo_keys (photo_id);
