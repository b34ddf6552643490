const STEP = `array_position(array['relate', 'experiment', 'verify', 'expand', 'review'], step)`;
const IN_ORDER = `${STEP}, position, "createdAt", id`;
/** How the app used to pick After: the newest photo of the furthest step. */
const AS_SHOWN = `kind, ${STEP} desc, "createdAt" desc`;

const OF_IDEA = `"orgId" = ideas."orgId" and "ideaId" = ideas.id`;
const OF_ATTEMPT = `"orgId" = attempts."orgId" and "ideaId" = attempts."ideaId"`;
const IS_CURRENT = `(step = 'relate' or round > ideas."rejectedRound")`;

const confirmedAt = (which: 'min' | 'max'): string =>
  `(select ${which}("createdAt") from votes where ${OF_IDEA} and round = ideas.round and vote = 'confirm')`;

const pairAmong = (files: string, afterOrder: string): string => `
  "beforeMediaId" = (select id from media where ${files} and step = 'relate' order by kind, ${IN_ORDER} limit 1),
  "afterMediaId" = (select id from media where ${files} and step in ('experiment', 'verify') order by ${afterOrder} limit 1)`;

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

-- Where peers have voted, the pair is the one that they were shown, but never with a rejected attempt's file.
update attempts set ${pairAmong(
  `${OF_ATTEMPT} and round <= attempts.round and (step = 'relate' or round > (
    select coalesce(max(round), 0) from attempts earlier where ${OF_ATTEMPT} and round < attempts.round and outcome = 'rejected'))`,
  AS_SHOWN,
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

update ideas set ${pairAmong(`${OF_IDEA} and ${IS_CURRENT} and "createdAt" <= ${confirmedAt('min')}`, AS_SHOWN)},
  "fixedMediaIds" = array(
    select id from media where ${OF_IDEA} and ${IS_CURRENT} and "createdAt" <= ${confirmedAt('max')} order by ${IN_ORDER})
where "confirmerIds" <> '{}' and exists (select from media where ${OF_IDEA});

update ideas set ${pairAmong(`${OF_IDEA} and ${IS_CURRENT}`, IN_ORDER)}
where "confirmerIds" = '{}' and exists (select from media where ${OF_IDEA});

update ideas set
  "beforeKey" = (select "thumbnailKey" from media where "orgId" = ideas."orgId" and id = ideas."beforeMediaId"),
  "afterKey" = (select "thumbnailKey" from media where "orgId" = ideas."orgId" and id = ideas."afterMediaId"),
  ("coverKey", "coverBlurhash") = (
    select "thumbnailKey", blurhash from media
    where ${OF_IDEA} and "thumbnailKey" is not null and ${IS_CURRENT}
    order by kind, id is distinct from ideas."beforeMediaId", ${IN_ORDER} limit 1)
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
