create index listings_to_ask_about on listings (coalesce(confirmed_free_at, created_at))
  where is_shown and availability_asked_at is null;
create index listings_asked_about on listings (availability_asked_at)
  where is_shown and availability_asked_at is not null;
