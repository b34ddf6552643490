import { fence } from './fence.ts';

export const accounts = `
create table organizations (
  id uuid primary key,
  name text not null,
  currency text not null,
  "hourlyCost" numeric(12, 2) not null check ("hourlyCost" >= 0),
  "stallDays" integer not null default 7 check ("stallDays" > 0),
  "createdAt" timestamptz(3) not null
);
alter table organizations enable row level security;
create policy own_organization on organizations using (id = current_org());
grant select, update on organizations to frontline_tenant;

create table organization_domains (
  domain text primary key,
  "orgId" uuid not null references organizations
);
create index on organization_domains ("orgId");

create table users (
  "orgId" uuid not null references organizations,
  id uuid not null,
  email text not null,
  -- Another organization has since claimed the address's domain.
  "addressReleased" boolean not null default false check (not ("addressReleased" and active)),
  "displayName" text not null,
  -- The name without case or accents, for searching and sorting.
  "searchName" text collate "C" not null,
  "avatarKey" text,
  role text not null check (role in ('member', 'manager', 'admin')),
  active boolean not null default true,
  "pointBalance" integer not null default 0 constraint balance_not_negative check ("pointBalance" >= 0),
  "notificationSettings" jsonb not null default '{}',
  "firstSignedInAt" timestamptz(3),
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id)
);

create unique index on users (email) where not "addressReleased";
create index on users ("orgId", "searchName", id);
create index on users ("orgId", id) where role <> 'member';

create table teams (
  "orgId" uuid not null references organizations,
  id uuid not null,
  name text not null,
  "isGeneral" boolean not null default false,
  primary key ("orgId", id)
);
create unique index on teams ("orgId") where "isGeneral";

create table team_members (
  "orgId" uuid not null,
  "teamId" uuid not null,
  "userId" uuid not null,
  primary key ("orgId", "teamId", "userId"),
  foreign key ("orgId", "teamId") references teams,
  foreign key ("orgId", "userId") references users
);
create index on team_members ("orgId", "userId", "teamId");

create table sessions (
  "tokenHash" text primary key,
  "orgId" uuid not null,
  "userId" uuid not null,
  "createdAt" timestamptz(3) not null,
  "expiresAt" timestamptz(3) not null,
  foreign key ("orgId", "userId") references users
);
create index on sessions ("orgId", "userId");

create table passkeys (
  "orgId" uuid not null,
  "userId" uuid not null,
  id uuid not null,
  "credentialId" text not null unique,
  "publicKey" text not null,
  counter bigint not null,
  "createdAt" timestamptz(3) not null,
  "lastUsedAt" timestamptz(3),
  primary key ("orgId", "userId", id),
  foreign key ("orgId", "userId") references users
);

create table admin_actions (
  "orgId" uuid not null,
  position bigint generated always as identity,
  id uuid not null,
  "actorId" uuid not null,
  summary text not null,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", position),
  foreign key ("orgId", "actorId") references users
);

${fence('organization_domains', 'users', 'teams', 'team_members', 'sessions', 'passkeys', 'admin_actions')}
revoke update, delete on admin_actions from frontline_tenant;

-- The rest are filled before anyone's organization is known, so the tenant role cannot read them.
create table sign_in_codes (
  email text primary key,
  "codeHash" text,
  "codeExpiresAt" timestamptz(3),
  "wrongTries" integer not null default 0,
  "sentAt" jsonb not null default '[]',
  "failedAt" jsonb not null default '[]',
  "updatedAt" timestamptz(3) not null
);

create table passkey_challenges (
  challenge text primary key,
  -- Who is adding a passkey. Null for a sign-in.
  "userId" uuid,
  "expiresAt" timestamptz(3) not null
);

create table access_requests (
  id uuid primary key,
  email text not null,
  "orgName" text not null,
  contact text not null,
  "createdAt" timestamptz(3) not null
);
create index on access_requests ("createdAt", id);
create index on access_requests (email);
`;
