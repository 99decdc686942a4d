create table properties (
  id uuid primary key default gen_random_uuid(),
  admin_id uuid not null references users on delete cascade,
  address text not null,
  created_at timestamptz not null
);
create index on properties (admin_id, created_at, id);

create table tenancies (
  property_id uuid not null references properties on delete cascade,
  tenant_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (property_id, tenant_id)
);
create index on tenancies (tenant_id, created_at, property_id);

-- By number, not by user: there may be no account yet.
create table property_invites (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references properties on delete cascade,
  phone text not null,
  created_at timestamptz not null,
  unique (property_id, phone)
);
create index on property_invites (phone, created_at, id);
create index on property_invites (created_at);

-- A request is its tenant's: it outlives the tenancy, the property and the landlord's account.
create table maintenance_requests (
  id uuid primary key default gen_random_uuid(),
  tenant_id uuid not null references users on delete cascade,
  property_id uuid references properties on delete set null,
  admin_id uuid references users on delete set null,
  filed_address text not null,
  category text not null
    check (category in ('plumbing', 'electrical', 'appliance', 'structural', 'pest', 'other')),
  urgency text not null check (urgency in ('low', 'medium', 'high', 'emergency')),
  description text not null,
  photos text[] not null,
  status text not null
    check (status in ('open', 'acknowledged', 'in_progress', 'resolved', 'closed')),
  stage text not null generated always as
    (case when status in ('resolved', 'closed') then 'done' else 'ongoing' end) stored,
  awaits_batch boolean not null default false,
  resolved_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (status <> 'resolved' or resolved_at is not null)
);
create index on maintenance_requests (tenant_id, created_at, id);
create index on maintenance_requests (admin_id, created_at, id);
create index on maintenance_requests (admin_id, stage, created_at, id);
create index on maintenance_requests (property_id, created_at, id);
create index on maintenance_requests (property_id) where stage = 'ongoing';
create index on maintenance_requests (admin_id) where awaits_batch and admin_id is not null;

create table maintenance_steps (
  request_id uuid not null references maintenance_requests on delete cascade,
  seq bigint generated always as identity,
  status text not null,
  note text,
  created_at timestamptz not null,
  primary key (request_id, seq)
);
