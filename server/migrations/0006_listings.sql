create table listings (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  lat double precision not null,
  lon double precision not null,
  rent integer not null check (rent between 500 and 1000000),
  deposit integer not null check (deposit >= 0),
  version integer not null default 1,
  approved_version integer,
  referred_version integer,
  kind text not null check (kind in ('rental', 'flatmate')),
  type text not null
    check (type in ('1RK', '1BHK', '2BHK', '3BHK+', 'flat', 'house', 'PG', 'room')),
  furnishing text not null check (furnishing in ('none', 'semi', 'full')),
  gender_pref text check (gender_pref in ('any', 'male', 'female')),
  status text not null
    check (status in ('draft', 'pending_moderation', 'active', 'paused', 'rejected', 'removed')),
  area_name text not null,
  geohash text not null,
  cell text collate "C" generated always as (left(geohash, 5)) stored,
  address text,
  sqft integer,
  available_from date,
  maintenance_charge integer,
  sharing text check (sharing in ('single', 'double', 'triple')),
  meals text check (meals in ('none', 'breakfast', 'all')),
  habits jsonb not null default '{}',
  amenities text[] not null,
  photos text[] not null check (cardinality(photos) between 1 and 10),
  description text not null,
  -- What chats call it, so that they never show words that no review has passed.
  approved_title text,
  reject_reason text,
  -- Why the next review must be a person's, whatever the AI says.
  hold_reason text,
  -- What the vetting rules found in the version that was last sent to a moderator.
  findings jsonb,
  property_verified_on date,
  -- A saved search is told only of listings that first went live after it was saved.
  first_live_at timestamptz,
  -- When it last went live, or its owner last said that it is free. Null counts from its creation.
  confirmed_free_at timestamptz,
  availability_asked_at timestamptz,
  deleted_at timestamptz,
  owner_suspended boolean not null default false,
  is_shown boolean generated always as (status = 'active' and not owner_suspended) stored,
  check (type <> 'room' or kind = 'flatmate'),
  check (status <> 'active' or approved_version is not distinct from version)
);
create index on listings (owner_id, created_at, id);
create trigger show_pictures after update on listings for each row
  when (old.is_shown <> new.is_shown) execute function show_pictures_with_record();

-- A search reads the top of each nearby cell from these alone, and only then the table. Filters
-- are keys and not merely included, as a row is then passed over inside the index, which is quicker.
create index listings_newest
  on listings (cell, created_at, id, rent, lat, lon, kind, furnishing)
  include (type, gender_pref, owner_id) where is_shown;
create index listings_newest_of_type
  on listings (cell, type, created_at, id, rent, lat, lon, kind, furnishing)
  include (gender_pref, owner_id) where is_shown;
create index listings_newest_anywhere
  on listings (created_at, id, rent, type, kind, furnishing) where is_shown;
create index listings_by_rent
  on listings (cell, rent, id, lat, lon, kind, furnishing)
  include (type, gender_pref, owner_id, created_at) where is_shown;
create index listings_by_rent_of_type
  on listings (cell, type, rent, id, lat, lon, kind, furnishing)
  include (gender_pref, owner_id, created_at) where is_shown;
create index listings_by_rent_anywhere on listings (rent, id, kind, furnishing) where is_shown;
create index listings_by_rent_of_type_anywhere
  on listings (type, rent, id, kind, furnishing) where is_shown;

-- Lets a reader who is paging by price keep the order that they began with.
create table price_changes (
  record_id uuid not null,
  cell text collate "C" not null,
  old_price integer not null,
  changed_at timestamptz not null
);
create index on price_changes (changed_at);
create index on price_changes (cell, changed_at);

create table saved_listings (
  user_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  saved_at timestamptz not null,
  primary key (user_id, listing_id)
);
create index on saved_listings (listing_id);
