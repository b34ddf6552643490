const STEP_ORDER = `array_position(array['relate', 'experiment', 'verify', 'expand', 'review'], step), position, "createdAt", id`;

const OF_IDEA = `"orgId" = ideas."orgId" and "ideaId" = ideas.id`;

/** Until now a confirm held the files that were older than it. */
const lastConfirm = (owner: string, ideaId: string): string => `(
  select max("createdAt") from votes
  where "orgId" = ${owner}."orgId" and "ideaId" = ${ideaId} and round = ${owner}.round and vote = 'confirm')`;

/** The default pair of a round, among the files that were there by `seenAt`. */
const pairOf = (
  owner: string,
  ideaId: string,
  rejectedRound: string,
  seenAt: string,
): string => {
  const first = (condition: string, order: string): string => `(
    select id from media
    where "orgId" = ${owner}."orgId" and "ideaId" = ${ideaId} and "parentId" is null and round <= ${owner}.round
      and "createdAt" <= coalesce(${seenAt}, 'infinity') and ${condition}
    order by ${order} limit 1)`;
  return `
  "beforeMediaId" = ${first(`step = 'relate'`, `kind, ${STEP_ORDER}`)},
  "afterMediaId" = ${first(`step in ('experiment', 'verify') and round > ${rejectedRound}`, STEP_ORDER)}`;
};

export const evidence = `
alter table ideas
  add "beforeMediaId" uuid,
  add "afterMediaId" uuid,
  add "chosenPair" text[] not null default '{}',
  add "fixedMediaIds" uuid[] not null default '{}',
  add "rejectedRound" integer not null default 0,
  add "submittedAsFixed" boolean not null default false,
  add "savingsCorrection" jsonb;

alter table attempts
  add "beforeMediaId" uuid,
  add "afterMediaId" uuid;

-- What follows reads the timestamps for the last time.

update media set round = 1 + (
  select count(*) from attempts
  where "orgId" = media."orgId" and "ideaId" = media."ideaId" and "endedAt" < media."createdAt")
where ("orgId", "ideaId") in (select "orgId", "ideaId" from attempts);

update attempts set ${pairOf(
  'attempts',
  'attempts."ideaId"',
  `(select coalesce(max(round), 0) from attempts earlier
    where "orgId" = attempts."orgId" and "ideaId" = attempts."ideaId" and round < attempts.round and outcome = 'rejected')`,
  'null::timestamptz',
)};

-- At Experiment, a result that differs from the rejected one is the team's new one. At Verify, peers have been asked about it.
update ideas set "rejectedRound" = rejected.round,
  "sentBack" = coalesce("archivedStep", step) in ('experiment', 'verify') and (ideas."verifyResult" is null or (
    coalesce("archivedStep", step) = 'experiment' and ideas."verifyResult" = rejected."verifyResult"
      and ideas.measurement is not distinct from rejected.measurement) is true)
from (
  select distinct on ("orgId", "ideaId") * from attempts where outcome = 'rejected' order by "orgId", "ideaId", round desc
) rejected
where rejected."orgId" = ideas."orgId" and rejected."ideaId" = ideas.id;

update ideas set ${pairOf('ideas', 'ideas.id', 'ideas."rejectedRound"', lastConfirm('ideas', 'ideas.id'))},
  "fixedMediaIds" = array(
    select id from media
    where ${OF_IDEA} and "parentId" is null and (step = 'relate' or round > ideas."rejectedRound")
      and "createdAt" <= ${lastConfirm('ideas', 'ideas.id')}
    order by ${STEP_ORDER})
where exists (select from media where ${OF_IDEA});

update ideas set
  "beforeKey" = (select "thumbnailKey" from media where "orgId" = ideas."orgId" and id = ideas."beforeMediaId"),
  "afterKey" = (select "thumbnailKey" from media where "orgId" = ideas."orgId" and id = ideas."afterMediaId"),
  ("coverKey", "coverBlurhash") = (
    select "thumbnailKey", blurhash from media
    where ${OF_IDEA} and "parentId" is null and "thumbnailKey" is not null and (step = 'relate' or round > ideas."rejectedRound")
    order by kind, id is distinct from ideas."beforeMediaId", ${STEP_ORDER} limit 1)
where exists (select from media where ${OF_IDEA});

update ideas set "answeredAt" = answers.first
from (
  select acts."orgId", "ideaId", min(acts."createdAt") as first
  from (
    select "orgId", "ideaId", "actorId", "createdAt" from idea_events
    union all select "orgId", "ideaId", "authorId", "createdAt" from comments
    union all select "orgId", "ideaId", "userId", "createdAt" from join_requests
  ) acts join ideas on ideas."orgId" = acts."orgId" and ideas.id = "ideaId"
  where "actorId" <> "authorId"
  group by 1, 2
) answers
where answers."orgId" = ideas."orgId" and answers."ideaId" = ideas.id;
`;
