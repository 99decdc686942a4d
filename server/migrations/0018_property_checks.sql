create table property_checks (
  id uuid primary key default gen_random_uuid(),
  listing_id uuid not null references listings on delete cascade,
  owner_id uuid not null references users on delete cascade,
  address text not null,
  document_paths text[] not null,
  -- A check lapses when its listing is moved or deleted.
  status text not null default 'pending'
    check (status in ('pending', 'approved', 'rejected', 'lapsed')),
  reviewer_note text,
  submitted_at timestamptz not null,
  reviewed_at timestamptz
);
create index on property_checks (listing_id, submitted_at);
create index on property_checks (owner_id);
create unique index one_standing_check on property_checks (listing_id)
  where status in ('pending', 'approved');

-- However few listings have the badge, a search for them reads no others.
create index listings_verified_newest
  on listings (cell, created_at, id, rent, lat, lon, kind, type, furnishing)
  include (gender_pref, owner_id) where is_shown and property_verified_on is not null;
create index listings_verified_by_rent
  on listings (cell, rent, id, lat, lon, kind, type, furnishing)
  include (gender_pref, owner_id, created_at) where is_shown and property_verified_on is not null;
create index listings_verified_newest_anywhere
  on listings (created_at, id, rent, type, kind, furnishing)
  where is_shown and property_verified_on is not null;
create index listings_verified_by_rent_anywhere on listings (rent, id, type, kind, furnishing)
  where is_shown and property_verified_on is not null;
