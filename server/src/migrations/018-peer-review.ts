import { fence } from './fence.ts';

export const peerReview = `
alter table ideas
  add "passerIds" uuid[] not null default '{}',
  add "questionCount" integer not null default 0,
  add "checkCallPending" boolean not null default true,
  add "holdOutcome" text check ("holdOutcome" in ('held', 'slipped')),
  add "followsIdeaId" uuid,
  add foreign key ("orgId", "followsIdeaId") references ideas;
-- Nobody is asked about what was finished before there were checks.
update ideas set "checkCallPending" = false where "completedAt" is not null;
create index ideas_to_check on ideas ("completedAt") where step = 'done' and "checkCallPending";
create index ideas_follow_ups on ideas ("orgId", "followsIdeaId", "createdAt") where "followsIdeaId" is not null;

alter table impact_days
  add "heldCount" integer not null default 0,
  add "slippedCount" integer not null default 0,
  add "heldSavings" numeric not null default 0;

create table questions (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  "authorId" uuid not null,
  round integer not null,
  text text not null,
  "createdAt" timestamptz(3) not null,
  answer text,
  "answeredBy" uuid,
  "answeredAt" timestamptz(3),
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas,
  foreign key ("orgId", "authorId") references users,
  foreign key ("orgId", "answeredBy") references users,
  check (num_nulls(answer, "answeredBy", "answeredAt") in (0, 3))
);
create index on questions ("orgId", "ideaId");

create table concerns (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  "authorId" uuid not null,
  text text,
  "createdAt" timestamptz(3) not null,
  note text,
  "closedBy" uuid,
  "closedAt" timestamptz(3),
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas,
  foreign key ("orgId", "authorId") references users,
  foreign key ("orgId", "closedBy") references users,
  check (num_nulls(note, "closedBy", "closedAt") in (0, 3))
);
create index on concerns ("orgId", "ideaId") where "closedAt" is null;
create index on concerns ("orgId", "authorId", "createdAt");

create table checks (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  "authorId" uuid not null,
  outcome text not null check (outcome in ('held', 'slipped')),
  comment text,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas,
  foreign key ("orgId", "authorId") references users
);
create index on checks ("orgId", "ideaId", "createdAt");

create table check_requests (
  "orgId" uuid not null,
  "ideaId" uuid not null,
  "userId" uuid not null,
  "askedAt" timestamptz(3) not null,
  primary key ("orgId", "ideaId", "userId"),
  foreign key ("orgId", "ideaId") references ideas,
  foreign key ("orgId", "userId") references users
);
create index on check_requests ("orgId", "userId", "askedAt");

${fence('questions', 'concerns', 'checks', 'check_requests')}
`;
