create table saved_searches (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  filters jsonb not null,
  area_name text,
  created_at timestamptz not null,
  unique (user_id, filters)
);

-- The geohash cells that a search's circle touches, so that a new listing finds the searches
-- around it. A search with no circle has the one cell ''.
create table saved_search_cells (
  cell text collate "C" not null,
  search_id uuid not null references saved_searches on delete cascade,
  primary key (cell, search_id)
);
create index on saved_search_cells (search_id);

-- Who has been told of which listing.
create table search_alerts (
  user_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  primary key (user_id, listing_id)
);
create index on search_alerts (listing_id);
