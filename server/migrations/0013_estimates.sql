create table estimates (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  lat double precision not null,
  lon double precision not null,
  low integer not null,
  median integer not null,
  high integer not null,
  comparables integer not null,
  sqft integer,
  low_confidence boolean not null,
  little_data boolean not null,
  demand text not null check (demand in ('low', 'medium', 'high')),
  area_name text not null,
  type text not null,
  furnishing text not null,
  tailored jsonb,
  check (low <= median and median <= high)
);
create index on estimates (user_id, created_at, id);

-- Positions lie on a grid, so a 2 km circle is about 42 points, each one run of this index.
create index listings_comparable on listings (lat, lon, type, created_at)
  include (rent, sqft, furnishing)
  where is_shown and kind = 'rental';

-- Each thread about a listing, filed under that listing's place, so that demand is counted from
-- one index and not by a look-up for each of thousands of listings. The triggers keep it true.
create table inquiries (
  thread_id uuid primary key references threads on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  asked_at timestamptz not null,
  listed_at timestamptz not null,
  lat double precision not null,
  lon double precision not null,
  type text not null,
  is_live_rental boolean not null
);
create index on inquiries (listing_id);
create index inquiries_nearby on inquiries (lat, lon, type, asked_at) include (listed_at)
  where is_live_rental;

create function file_inquiries() returns trigger
language plpgsql as $$
begin
  insert into inquiries
  select t.id, l.id, t.created_at, l.created_at, l.lat, l.lon, l.type,
    l.is_shown and l.kind = 'rental'
  from opened t join listings l on l.id = t.context_id
  -- Waits for an edit in progress, whose own trigger could not see this row.
  for share of l;
  return null;
end $$;

create trigger file_inquiries after insert on threads
referencing new table as opened
for each statement execute function file_inquiries();

create function refile_inquiries() returns trigger
language plpgsql as $$
begin
  update inquiries
  set (listed_at, lat, lon, type, is_live_rental)
    = (new.created_at, new.lat, new.lon, new.type, new.is_shown and new.kind = 'rental')
  where listing_id = new.id;
  return null;
end $$;

create trigger refile_inquiries after update on listings
for each row when (
  (old.created_at, old.lat, old.lon, old.type, old.kind, old.is_shown)
  <> (new.created_at, new.lat, new.lon, new.type, new.kind, new.is_shown)
) execute function refile_inquiries();
