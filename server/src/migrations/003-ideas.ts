import { fence } from './fence.ts';

export const ideas = `
create table ideas (
  "orgId" uuid not null,
  id uuid not null,
  "teamId" uuid not null,
  "authorId" uuid not null,
  "collaboratorIds" uuid[] not null default '{}',
  title text not null,
  step text not null check (step in ('draft', 'relate', 'experiment', 'verify', 'expand', 'review', 'done', 'archived')),
  "helpWanted" boolean not null default false,
  "coverKey" text,
  "coverBlurhash" text,
  "commentCount" integer not null default 0,
  "createdAt" timestamptz(3) not null,
  "submittedAt" timestamptz(3),
  "updatedAt" timestamptz(3) not null,
  "stepChangedAt" timestamptz(3) not null,
  "completedAt" timestamptz(3),
  "lastActivityAt" timestamptz(3) not null,
  "lastActorId" uuid not null,
  "remindedAt" timestamptz(3),
  round integer not null default 1,
  "confirmerIds" uuid[] not null default '{}',
  "paidSteps" text[] not null default '{}',
  "paidUserIds" uuid[] not null default '{}',
  "awaitingVotes" boolean not null default false,
  "openToOrganization" boolean not null default false,
  "readyToAdvance" boolean not null default false,
  "relateText" text not null,
  proposal text,
  "experimentText" text,
  "experimentDate" date,
  "verifyResult" text,
  measurement jsonb,
  "expandText" text,
  places jsonb not null default '[]',
  "reviewText" text,
  "moraleImpact" smallint check ("moraleImpact" between 1 and 5),
  "customerImpact" smallint check ("customerImpact" between 1 and 5),
  "savingsEstimate" numeric(14, 2),
  "hoursInvested" numeric(9, 2),
  "fieldChangedAt" jsonb not null default '{}',
  "sourceIdeaId" uuid,
  "archivedBy" uuid,
  "archivedStep" text,
  "archivedReason" text,
  primary key ("orgId", id),
  foreign key ("orgId", "teamId") references teams,
  foreign key ("orgId", "authorId") references users,
  foreign key ("orgId", "archivedBy") references users,
  foreign key ("orgId", "sourceIdeaId") references ideas
);
create index ideas_feed on ideas ("orgId", "teamId", "lastActivityAt", id) where step <> 'archived';
create index ideas_team_queue on ideas ("orgId", "teamId", "lastActivityAt", id) where "awaitingVotes" and not "openToOrganization";
create index ideas_open_queue on ideas ("orgId", "lastActivityAt", id) where "awaitingVotes" and "openToOrganization";
create index ideas_copies on ideas ("orgId", "sourceIdeaId") where "sourceIdeaId" is not null;

create table idea_people (
  "orgId" uuid not null,
  "ideaId" uuid not null,
  "userId" uuid not null,
  primary key ("orgId", "ideaId", "userId"),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "userId") references users
);
create index on idea_people ("orgId", "userId", "ideaId");

create function mirror_idea_people() returns trigger language plpgsql as $$ begin
  delete from idea_people where "orgId" = new."orgId" and "ideaId" = new.id;
  insert into idea_people select new."orgId", new.id, unnest(new."authorId" || new."collaboratorIds");
  return null;
end $$;
create trigger mirror_people after insert or update of "collaboratorIds" on ideas
  for each row execute function mirror_idea_people();

create table idea_reads (
  "orgId" uuid not null,
  "ideaId" uuid not null,
  "userId" uuid not null,
  "seenAt" timestamptz(3) not null,
  primary key ("orgId", "ideaId", "userId"),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "userId") references users
);

create table join_requests (
  "orgId" uuid not null,
  "ideaId" uuid not null,
  "userId" uuid not null,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", "ideaId", "userId"),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "userId") references users
);

create table votes (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  "verifierId" uuid not null,
  round integer not null,
  vote text not null check (vote in ('confirm', 'reject')),
  comment text,
  "pointsEarned" integer not null,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id),
  unique ("orgId", "ideaId", round, "verifierId"),
  foreign key ("orgId", "ideaId") references ideas,
  foreign key ("orgId", "verifierId") references users
);

create table attempts (
  "orgId" uuid not null,
  "ideaId" uuid not null,
  round integer not null,
  outcome text not null check (outcome in ('rejected', 'changed')),
  "experimentText" text,
  "experimentDate" date,
  "verifyResult" text,
  measurement jsonb,
  "endedAt" timestamptz(3) not null,
  primary key ("orgId", "ideaId", round),
  foreign key ("orgId", "ideaId") references ideas
);

create table idea_events (
  "orgId" uuid not null,
  "ideaId" uuid not null,
  position integer not null,
  id uuid not null,
  kind text not null,
  "actorId" uuid not null,
  "subjectId" uuid,
  step text,
  note text,
  fields text[] not null,
  points jsonb not null,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", "ideaId", position),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "actorId") references users,
  foreign key ("orgId", "subjectId") references users
);

${fence('ideas', 'idea_people', 'idea_reads', 'join_requests', 'votes', 'attempts', 'idea_events')}
`;
