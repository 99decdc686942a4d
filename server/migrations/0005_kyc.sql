create table kyc_submissions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text not null,
  id_image_path text not null,
  selfie_path text not null,
  property_doc_paths text[] not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reviewer_note text,
  submitted_at timestamptz not null,
  reviewed_at timestamptz
);
create index on kyc_submissions (user_id, submitted_at);
create unique index one_pending_submission on kyc_submissions (user_id) where status = 'pending';
