alter table listings
  -- When it last went live, or its owner last said that it is free. Null counts from its creation.
  add column confirmed_free_at timestamptz,
  add column availability_asked_at timestamptz;

create index listings_to_ask_about on listings (coalesce(confirmed_free_at, created_at))
  where is_shown and availability_asked_at is null;
create index listings_asked_about on listings (availability_asked_at)
  where is_shown and availability_asked_at is not null;
