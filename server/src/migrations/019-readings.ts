import { fence } from './fence.ts';

export const readings = `
alter table ideas add "readingCount" integer not null default 0;

-- "mediaId" has no foreign key: a reading outlives its video.
create table readings (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  phase text not null check (phase in ('before', 'after')),
  value double precision not null,
  unit text not null,
  method text not null check (method in ('counter', 'stopwatch', 'typed', 'video')),
  "mediaId" uuid,
  "clipStart" double precision,
  "clipEnd" double precision,
  round integer not null,
  "missedRound" integer,
  "takerId" uuid not null,
  "takenAt" timestamptz(3) not null,
  day date not null,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "takerId") references users,
  check (num_nulls("mediaId", "clipStart", "clipEnd") = case method when 'video' then 0 else 3 end)
);
create index on readings ("orgId", "ideaId", "takenAt", id);

${fence('readings')}
`;
