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

alter table idea_people add "teamId" uuid;
update idea_people set "teamId" = ideas."teamId" from ideas
where ideas."orgId" = idea_people."orgId" and ideas.id = "ideaId";
alter table idea_people alter "teamId" set not null;
drop index "idea_people_orgId_userId_ideaId_idx";
create index on idea_people ("orgId", "userId", "ideaId") include ("teamId");

create or replace function mirror_idea_people() returns trigger language plpgsql as $$ begin
  delete from idea_people where "orgId" = new."orgId" and "ideaId" = new.id;
  insert into idea_people select new."orgId", new.id, unnest(new."authorId" || new."collaboratorIds"), new."teamId";
  return null;
end $$;
create or replace trigger mirror_people after insert or update of "collaboratorIds", "teamId" on ideas
  for each row execute function mirror_idea_people();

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
