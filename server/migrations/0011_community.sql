create table posts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users on delete cascade,
  area_key text collate "C" not null check (length(area_key) = 6),
  text text not null,
  images text[] not null default '{}' check (cardinality(images) <= 4),
  tags text[] not null default '{}' check (cardinality(tags) <= 5),
  like_count integer not null default 0 check (like_count >= 0),
  comment_count integer not null default 0 check (comment_count >= 0),
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  is_screened boolean not null default false,
  removal_reason text check (removal_reason is null or status = 'hidden'),
  author_suspended boolean not null default false,
  is_shown boolean generated always as (status = 'visible' and not author_suspended) stored,
  created_at timestamptz not null
);
create index on posts (area_key, created_at, id) include (author_id) where is_shown;
create index on posts (created_at, id) include (author_id) where is_shown;
create index on posts (author_id);
create trigger show_pictures after update on posts for each row
  when (old.is_shown <> new.is_shown) execute function show_pictures_with_record();

-- Each shown post once for each of its tags: an index on an array cannot give them newest first.
create table tagged_posts (
  id uuid not null references posts on delete cascade,
  tag text collate "C" not null,
  area_key text collate "C" not null,
  author_id uuid not null,
  created_at timestamptz not null,
  primary key (id, tag)
);
create index on tagged_posts (area_key, tag, created_at, id) include (author_id);
create index on tagged_posts (tag, created_at, id) include (author_id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  is_screened boolean not null default false,
  removal_reason text check (removal_reason is null or status = 'hidden'),
  author_suspended boolean not null default false,
  is_shown boolean generated always as (status = 'visible' and not author_suspended) stored,
  created_at timestamptz not null
);
create index on comments (post_id, created_at, id);
create index on comments (author_id);

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (post_id, user_id)
);
create index on post_likes (user_id);

-- Triggers keep what is derived right, also when rows go with a deleted account.

create function file_under_tags() returns trigger language plpgsql as $$
begin
  if new.is_shown then
    insert into tagged_posts (id, tag, area_key, author_id, created_at)
    select new.id, unnest(new.tags), new.area_key, new.author_id, new.created_at
    on conflict do nothing;
  else
    delete from tagged_posts where id = new.id;
  end if;
  return null;
end $$;
create trigger file_under_tags after insert or update of status, author_suspended on posts
for each row execute function file_under_tags();

create function count_likes() returns trigger language plpgsql as $$
begin
  update posts set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create trigger count_likes after insert or delete on post_likes
for each row execute function count_likes();

create function count_comments() returns trigger language plpgsql as $$
begin
  update posts
  set comment_count = comment_count + (new.is_shown is true)::int - (old.is_shown is true)::int
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create trigger count_comments
after insert or delete or update of status, author_suspended on comments
for each row execute function count_comments();
