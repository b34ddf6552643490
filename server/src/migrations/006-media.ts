import { fence } from './fence.ts';

export const media = `
create table media (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  "uploadedBy" uuid not null,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "uploadedBy") references users
);

${fence('media')}
`;
