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
  email text not null unique,
  "displayName" text not null,
  "avatarKey" text,
  role text not null check (role in ('member', 'manager', 'admin')),
  active boolean not null default true,
  "pointBalance" integer not null default 0 constraint balance_not_negative check ("pointBalance" >= 0),
  "notificationSettings" jsonb not null default '{}',
  "firstSignedInAt" timestamptz(3),
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id)
);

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
  "isManager" boolean not null default false,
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

${fence('organization_domains', 'users', 'teams', 'team_members', 'sessions')}
`;
