create table fraud_reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references users on delete set null,
  phone text,
  upi_id text,
  -- The mobile number that the UPI ID starts with.
  upi_phone text,
  name text,
  description text not null,
  evidence text[] not null,
  status text not null default 'pending' check (status in ('pending', 'confirmed', 'dismissed')),
  public_summary text,
  dismiss_reason text,
  created_at timestamptz not null,
  decided_at timestamptz,
  check (num_nonnulls(phone, upi_id, name) > 0),
  check (status <> 'confirmed' or (num_nonnulls(phone, upi_id) > 0 and public_summary is not null))
);
create index on fraud_reports (reporter_id, created_at, id);
create index on fraud_reports (phone) where phone is not null;
create index on fraud_reports (upi_id) where upi_id is not null;
create index on fraud_reports (upi_phone) where upi_phone is not null;

-- The spellings under which a confirmed report's name is found.
create table fraud_names (
  key text collate "C" not null,
  identifier text collate "C" not null,
  report_id uuid not null references fraud_reports on delete cascade,
  primary key (key, identifier, report_id)
);
create index on fraud_names (report_id);

create table fraud_disputes (
  id uuid primary key default gen_random_uuid(),
  disputer_id uuid not null references users on delete cascade,
  entry_name text,
  is_own_number boolean not null,
  reason text not null,
  evidence text[] not null,
  status text not null default 'pending' check (status in ('pending', 'kept', 'removed')),
  created_at timestamptz not null,
  decided_at timestamptz
);
create index on fraud_disputes (disputer_id, created_at, id);

-- The entry as it stood when disputed. A report confirmed later does not fall with it.
create table fraud_disputed_reports (
  dispute_id uuid not null references fraud_disputes on delete cascade,
  report_id uuid not null references fraud_reports on delete cascade,
  primary key (dispute_id, report_id)
);
create index on fraud_disputed_reports (report_id);
