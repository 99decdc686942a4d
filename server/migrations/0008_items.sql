-- Each word marked with each cell, so that an index of them finds only what is nearby.
create function words_in_cells(words text[], cells text[]) returns text[]
language sql immutable parallel safe
return array(select cell || word from unnest(cells) cell, unnest(words) word);

-- One bit for each common good that is named among an item's words, where the seventh is "#7".
create function goods_in(words text[]) returns bigint
language sql immutable parallel safe
return (
  select coalesce(bit_or(1::bigint << substr(word, 2)::integer), 0)
  from unnest(words) word where starts_with(word, '#')
);

create table items (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  seller_id uuid generated always as (owner_id) stored,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  lat double precision not null,
  lon double precision not null,
  price integer not null check (price between 0 and 1000000),
  version integer not null default 1,
  approved_version integer,
  referred_version integer,
  category text not null check (category in ('furniture', 'appliance', 'electronics', 'household')),
  condition text not null check (condition in ('like_new', 'good', 'fair')),
  status text not null
    check (status in ('draft', 'pending_moderation', 'active', 'sold', 'removed')),
  area_name text not null,
  geohash text not null,
  cell text collate "C" generated always as (left(geohash, 5)) stored,
  title text not null,
  -- What a search by words may match: see server/src/items/words.js.
  words text[] collate "C" not null,
  goods bigint generated always as (goods_in(words)) stored,
  photos text[] not null check (cardinality(photos) between 1 and 10),
  description text not null,
  approved_title text,
  reject_reason text,
  hold_reason text,
  findings jsonb,
  deleted_at timestamptz,
  owner_suspended boolean not null default false,
  is_shown boolean generated always as (status = 'active' and not owner_suspended) stored,
  check (status <> 'active' or approved_version is not distinct from version)
);
create index on items (owner_id, created_at, id);
create trigger show_pictures after update on items for each row
  when (old.is_shown <> new.is_shown) execute function show_pictures_with_record();

create index items_newest on items (cell, created_at, id, price, lat, lon, category, condition)
  include (goods, owner_id) where is_shown;
create index items_by_price on items (cell, price, id, lat, lon, category, condition)
  include (goods, created_at, owner_id) where is_shown;
create index items_newest_of_category
  on items (cell, category, created_at, id, price, lat, lon, condition)
  include (goods, owner_id) where is_shown;
create index items_by_price_of_category on items (cell, category, price, id, lat, lon, condition)
  include (goods, created_at, owner_id) where is_shown;
create index items_by_word on items using gin (words_in_cells(words, array[cell]))
  with (fastupdate = off) where is_shown;
create index items_by_word_anywhere on items using gin (words) with (fastupdate = off) where is_shown;
create index items_newest_anywhere on items (created_at, id) where is_shown;
create index items_by_price_anywhere on items (price, id) where is_shown;
