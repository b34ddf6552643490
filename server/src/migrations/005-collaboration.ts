import { fence } from './fence.ts';

export const collaboration = `
create table comments (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  "authorId" uuid not null,
  text text not null,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "authorId") references users
);

${fence('comments')}
`;
