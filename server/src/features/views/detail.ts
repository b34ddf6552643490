import {
  abilitiesOn,
  type Costs,
  explainYearlySavings,
  type Idea,
  type IdeaField,
  type IdeaFields,
  ideaFieldsSchema,
  isCycleStep,
  type LinkedIdea,
  peopleOn,
  toUnmet,
  unmetRules,
} from '@frontline/core';
import type { Catalog } from '@frontline/core/catalog';
import { type RawBuilder, sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { mayJudgeSavings } from '../idea/authorise.ts';
import { type Viewer, viewerOf, visibleTo } from '../idea/conditions.ts';
import { evidenceMarkOf } from '../idea/evidenceMark.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { listMedia } from '../media/queries.ts';
import { getPointRules } from '../points/pointRules.ts';
import { listEarnings } from '../points/queries.ts';
import { describePeerReview } from '../peerReview/queries.ts';
import { describeReadings } from '../readings/queries.ts';
import { describeSupport } from '../support/queries.ts';
import { cardExtras, type CardRow, lastSeenBy, toCard } from './cards.ts';
import { describeNextPayout } from './payoutView.ts';
import { describeSource } from './sourceView.ts';
import { describeVerification } from './verificationView.ts';

const FIELDS = Object.keys(ideaFieldsSchema.shape) as IdeaField[];
const MAX_LINKS_SHOWN = 50;

type DetailRow = IdeaRow &
  CardRow &
  Pick<Idea, 'lastSeenAt' | 'copies'> & {
    askerIds: string[];
    sources: LinkedIdea[];
    /** Only beside a measurement. */
    costs: Costs | null;
  };

function linkedIdeas(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(found), '[]') from (
    select linked.id, title, step, "teamId", teams.name as "teamName"
    from ideas linked join teams on teams."orgId" = linked."orgId" and teams.id = linked."teamId"
    where linked."orgId" = ideas."orgId" and step <> 'draft' and ${condition}
    order by "createdAt" limit ${sql.lit(MAX_LINKS_SHOWN)}) found)`;
}

const selectDetail = prepare(
  (_db, params: Params<Viewer & { id: string }>) => sql<DetailRow>`
    select ideas.*, ${cardExtras(params)}, ${lastSeenBy(params)} as "lastSeenAt",
      array(select "userId" from join_requests where "orgId" = ideas."orgId" and "ideaId" = ideas.id order by "createdAt") as "askerIds",
      case when measurement is not null then (
        select json_build_object('currency', currency, 'hourlyCost', "hourlyCost") from organizations where id = ideas."orgId") end as costs,
      ${linkedIdeas(sql`linked.id = ideas."sourceIdeaId"`)} as sources,
      ${linkedIdeas(sql`linked."sourceIdeaId" = ideas.id`)} as copies
    from ideas where "orgId" = ${params.orgId} and id = ${params.id} and ${visibleTo(params)}`,
);

/** Everything that Idea detail shows, with what the caller may do, so that the app works nothing out again. */
export async function getIdea(
  scope: CallerScope,
  id: string,
  words: Catalog,
): Promise<Idea> {
  const { caller } = scope;
  const [[idea], pointRules] = await Promise.all([
    selectDetail(scope.db, { ...viewerOf(scope), id }),
    getPointRules(scope),
  ]);
  if (!idea) throw refusal('not_found.idea');
  const [
    media,
    earnings,
    { voting, attempts },
    peerReview,
    readings,
    support,
    source,
  ] = await Promise.all([
    listMedia(scope, idea),
    idea.paidSteps.length > 0 ? listEarnings(scope, id) : [],
    describeVerification(scope, idea, pointRules),
    describePeerReview(scope, idea),
    describeReadings(scope, idea),
    describeSupport(scope, idea),
    idea.sources[0] ? describeSource(scope, idea.sources[0]) : null,
  ]);
  const directory = await lookUpPeople(scope, [
    ...peopleOn(idea),
    ...idea.askerIds,
    idea.archivedBy,
    idea.savingsCorrection?.by ?? null,
    ...earnings.map(({ userId }) => userId),
  ]);
  const activeIds = peopleOn(idea).filter((userId) =>
    directory.isActive(userId),
  );
  const can = abilitiesOn(caller, idea, {
    openToOrganization: voting.openToOrganization,
    isActive: directory.isActive,
    hasAskedToJoin: idea.askerIds.includes(caller.id),
  });
  can.correctSavings &&= await mayJudgeSavings(scope, idea);
  const {
    step,
    archivedBy,
    archivedStep,
    measurement,
    costs,
    savingsCorrection,
  } = idea;
  const savingsSum =
    measurement && costs && explainYearlySavings(measurement, costs);
  const askerIds = idea.askerIds.filter(
    (userId) =>
      isCycleStep(step) &&
      directory.isActive(userId) &&
      (can.answerRequests || userId === caller.id),
  );
  const card = toCard(scope, idea, directory);
  return {
    ...card,
    ...(Object.fromEntries(
      FIELDS.map((field) => [field, idea[field]]),
    ) as IdeaFields),
    ...peerReview,
    ...readings,
    ...support,
    resultIsGenerated: idea.resultIsGenerated,
    suggestedSavings: savingsSum?.total ?? null,
    savingsSum,
    savingsCorrection: savingsCorrection && {
      ...savingsCorrection,
      by: directory.person(savingsCorrection.by),
    },
    orgId: idea.orgId,
    createdAt: idea.createdAt,
    stepChangedAt: idea.stepChangedAt,
    completedAt: idea.completedAt,
    lastSeenAt: idea.lastSeenAt,
    people: card.people.map((person) => ({
      ...person,
      active: directory.isActive(person.id),
    })),
    joinRequests: askerIds.map((userId) => directory.person(userId)),
    media,
    can,
    unmet: isCycleStep(step)
      ? unmetRules(step, idea, voting.confirmCount).map((rule) =>
          toUnmet(words, rule),
        )
      : [],
    round: idea.round,
    rejectedRound: idea.rejectedRound,
    evidenceMark: evidenceMarkOf(idea, media, readings.readings.series),
    voting,
    attempts,
    pointRules,
    paidSteps: idea.paidSteps,
    ...(await describeNextPayout(scope, idea, activeIds, pointRules)),
    earnings: earnings.map(({ userId, ...earning }) => ({
      ...earning,
      person: directory.person(userId),
    })),
    archived:
      archivedBy && archivedStep
        ? {
            by: directory.person(archivedBy),
            step: archivedStep,
            reason: idea.archivedReason,
          }
        : null,
    source,
    copies: idea.copies,
  };
}
