export const cards = `
alter table ideas
  add "sentBack" boolean not null default false,
  add "beforeKey" text,
  add "afterKey" text,
  add "openConcernCount" integer not null default 0,
  add "supportCount" integer not null default 0,
  add "waitingOnTeamId" uuid,
  add "waitingOnUserId" uuid,
  add "answeredAt" timestamptz(3);

alter table media
  drop constraint media_kind_check,
  add check (kind in ('photo', 'video', 'audio')),
  add round integer not null default 1,
  add "parentType" text check ("parentType" in ('comment', 'vote', 'check')),
  add "parentId" uuid,
  add position integer not null default 0,
  add check (num_nulls("parentType", "parentId") <> 1);

alter table votes add basis text check (basis in ('saw', 'tried', 'read'));
`;
