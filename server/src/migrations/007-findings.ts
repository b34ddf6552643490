import { fence } from './fence.ts';

/** What search and the dashboard read. Each write to an idea keeps it current. */
export const findings = `
create extension if not exists fuzzystrmatch;

create table idea_index (
  "orgId" uuid not null,
  "ideaId" uuid not null,
  "teamId" uuid not null,
  step text not null,
  "listedAt" timestamptz(3) not null,
  document tsvector not null,
  primary key ("orgId", "ideaId"),
  foreign key ("orgId", "ideaId") references ideas
);
create index on idea_index ("orgId", "listedAt", "ideaId");
create index on idea_index ("orgId", step, "listedAt", "ideaId");
create index on idea_index ("orgId", "teamId", "listedAt", "ideaId");
create index on idea_index using gin (document) with (gin_pending_list_limit = 256);

create table search_words (
  "orgId" uuid not null references organizations,
  word text collate "C" not null,
  primary key ("orgId", word)
);

create table step_counts (
  "orgId" uuid not null references organizations,
  "teamId" uuid not null,
  step text not null,
  count integer not null,
  primary key ("orgId", "teamId", step)
);

create table impact_days (
  "orgId" uuid not null references organizations,
  "teamId" uuid not null,
  day date not null,
  count integer not null,
  savings numeric not null,
  hours numeric not null,
  morale integer not null,
  customer integer not null,
  "missingFigures" integer not null,
  primary key ("orgId", "teamId", day)
);

${fence('idea_index', 'search_words', 'step_counts', 'impact_days')}
`;
