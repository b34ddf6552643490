import { fence } from './fence.ts';

export const collaboration = `
create table comments (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  "authorId" uuid not null,
  text text not null,
  "mentionIds" uuid[] not null default '{}',
  "removedReason" text,
  "createdAt" timestamptz(3) not null,
  "editedAt" timestamptz(3),
  deleted boolean not null default false,
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "authorId") references users
);
create index on comments ("orgId", "ideaId", "createdAt", id);

create table comment_reactions (
  "orgId" uuid not null,
  "commentId" uuid not null,
  emoji text not null,
  "userId" uuid not null,
  primary key ("orgId", "commentId", emoji, "userId"),
  foreign key ("orgId", "commentId") references comments on delete cascade,
  foreign key ("orgId", "userId") references users
);

create table tasks (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  text text not null,
  "assigneeId" uuid,
  "dueDate" date,
  done boolean not null default false,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "assigneeId") references users
);
create index on tasks ("orgId", "ideaId", "createdAt");
create index tasks_open on tasks ("orgId", "assigneeId", "dueDate", "createdAt") where not done;

-- No foreign keys: they would lock every recipient's row for each notice. People and submitted ideas are never deleted.
create table inbox_entries (
  "orgId" uuid not null,
  "userId" uuid not null,
  id uuid not null default gen_random_uuid(),
  "ideaId" uuid,
  title text not null,
  kind text not null,
  weight smallint not null,
  "actorId" uuid,
  "commentId" uuid,
  detail text,
  kinds text[] not null,
  count integer not null default 1,
  points integer not null,
  read boolean not null default false,
  "updatedAt" timestamptz(3) not null,
  primary key ("orgId", "userId", id)
);
create index inbox_newest on inbox_entries ("orgId", "userId", "updatedAt", id);
create unique index inbox_unread on inbox_entries ("orgId", "userId", "ideaId") where not read;

${fence('comments', 'comment_reactions', 'tasks', 'inbox_entries')}
`;
