import { fence } from './fence.ts';

export const media = `
create table media (
  "orgId" uuid not null,
  id uuid not null,
  "ideaId" uuid not null,
  step text not null check (step in ('relate', 'experiment', 'verify', 'expand', 'review')),
  kind text not null check (kind in ('photo', 'video')),
  "fileKey" text not null,
  "copyKey" text,
  "thumbnailKey" text,
  blurhash text,
  width integer not null,
  height integer not null,
  "durationSeconds" double precision,
  "sizeBytes" integer not null,
  "isHdr" boolean not null default false,
  "needsCopy" boolean not null default false,
  caption text,
  "uploadedBy" uuid not null,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "uploadedBy") references users
);
create index on media ("orgId", "ideaId", "createdAt");
create index on media ("orgId") where "needsCopy" or "thumbnailKey" is null;

${fence('media')}
`;
