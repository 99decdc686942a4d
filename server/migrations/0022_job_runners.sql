-- Each node's job runner reports here, so that the others can take over a dead one's jobs.
create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);
