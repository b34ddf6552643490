import { fence } from './fence.ts';

export const boards = `
create table wall_links (
  "orgId" uuid not null,
  id uuid not null,
  "teamId" uuid not null,
  name text,
  "tokenHashes" text[] not null,
  "createdBy" uuid not null,
  "createdAt" timestamptz(3) not null,
  "revokedAt" timestamptz(3),
  primary key ("orgId", id),
  foreign key ("orgId", "teamId") references teams,
  foreign key ("orgId", "createdBy") references users
);
create index on wall_links ("teamId") where "revokedAt" is null;

create table huddles (
  "orgId" uuid not null,
  id uuid not null,
  "teamId" uuid not null,
  "leaderId" uuid not null,
  "asOf" timestamptz(3) not null,
  "finishedAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "teamId") references teams,
  foreign key ("orgId", "leaderId") references users
);
create index on huddles ("orgId", "teamId", "asOf");

create index ideas_board on ideas ("orgId", "teamId", step, ("openConcernCount" = 0), "updatedAt", id)
  where step in ('relate', 'experiment', 'verify', 'expand', 'review');
create index ideas_newest on ideas ("orgId", "teamId", "submittedAt", id)
  where step in ('relate', 'experiment', 'verify', 'expand', 'review');
create index ideas_unanswered on ideas ("orgId", "teamId", "submittedAt", id)
  where step in ('relate', 'experiment', 'verify', 'expand', 'review') and "answeredAt" is null;
create index ideas_wins on ideas ("orgId", "teamId", "completedAt", id) where step = 'done';

alter table ideas add "nextTaskDay" date;
update ideas set "nextTaskDay" = due.day
from (select "orgId", "ideaId", min("dueDate") as day from tasks where not done and "dueDate" is not null group by 1, 2) due
where ideas."orgId" = due."orgId" and ideas.id = due."ideaId";
create index ideas_due on ideas ("orgId", "teamId", "nextTaskDay", id)
  where "nextTaskDay" is not null and step not in ('draft', 'archived');

${fence('wall_links', 'huddles')}
`;
