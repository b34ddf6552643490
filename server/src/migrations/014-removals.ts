import { fence } from './fence.ts';

export const removals = `
create table removed_ids (
  "orgId" uuid not null references organizations,
  id uuid not null,
  "removedAt" timestamptz(3) not null,
  primary key ("orgId", id)
);
${fence('removed_ids')}
`;
