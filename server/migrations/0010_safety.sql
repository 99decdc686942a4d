create table safety_reports (
  id uuid primary key default gen_random_uuid(),
  -- A report outlives its author's account, tied to nobody.
  author_id uuid references users on delete set null,
  area_key text collate "C" not null check (length(area_key) = 6),
  category text not null check (category in ('lighting', 'crowd', 'incident', 'other')),
  severity integer not null check (severity between 1 and 5),
  time_of_day text not null check (time_of_day in ('day', 'evening', 'night')),
  text text not null,
  photo text,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  is_screened boolean not null default false,
  removal_reason text check (removal_reason is null or status = 'hidden'),
  author_suspended boolean not null default false,
  is_shown boolean generated always as (status = 'visible' and not author_suspended) stored,
  created_at timestamptz not null
);
create index on safety_reports (area_key, created_at, id) where is_shown;
create index on safety_reports (author_id, area_key, created_at);
create trigger show_pictures after update on safety_reports for each row
  when (old.is_shown <> new.is_shown) execute function show_pictures_with_record();

create table area_scores (
  area_key text collate "C" primary key,
  score integer check (score between 0 and 100),
  -- The sum in the score's formula at updated_at, neither capped nor rounded.
  penalty double precision not null,
  report_count integer not null,
  reporter_count integer not null default 0,
  per_category jsonb not null,
  per_time_of_day jsonb not null,
  latest_report_at timestamptz,
  updated_at timestamptz
);
