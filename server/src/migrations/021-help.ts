import { fence } from './fence.ts';

export const help = `
alter table tasks
  add "teamId" uuid,
  add "askedById" uuid,
  add "askedAt" timestamptz(3),
  add "askedAsOutsider" boolean not null default false,
  add taken boolean not null default false,
  add "promisedDate" date,
  add "declinedById" uuid,
  add "declineReason" text,
  add "remindedAt" timestamptz(3),
  add foreign key ("orgId", "teamId") references teams,
  add foreign key ("orgId", "askedById") references users,
  add foreign key ("orgId", "declinedById") references users;
create index tasks_open_of_team on tasks ("orgId", "teamId") where not done and "teamId" is not null;
create index ideas_waiting on ideas ("orgId", id) where "waitingOnTeamId" is not null or "waitingOnUserId" is not null;

create table supporters (
  "orgId" uuid not null,
  "ideaId" uuid not null,
  "userId" uuid not null,
  withdrawn boolean not null default false,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", "ideaId", "userId"),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "userId") references users
);

-- No key to the comment or file: a report outlives it, and still counts towards its sender's limit.
create table reports (
  "orgId" uuid not null,
  "targetId" uuid not null,
  "targetType" text not null check ("targetType" in ('comment', 'media')),
  "reporterId" uuid not null,
  "ideaId" uuid not null,
  reason text,
  "createdAt" timestamptz(3) not null,
  "dismissedAt" timestamptz(3),
  primary key ("orgId", "targetId", "targetType", "reporterId"),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "reporterId") references users
);
create index on reports ("orgId", "reporterId", "createdAt");
create index reports_open on reports ("orgId", "createdAt") where "dismissedAt" is null;

alter table inbox_entries add "reportedId" uuid;
create index inbox_reported on inbox_entries ("orgId", "reportedId") where not read and "reportedId" is not null;

${fence('supporters', 'reports')}
`;
