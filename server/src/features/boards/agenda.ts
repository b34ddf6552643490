import {
  CYCLE_STEPS,
  DAY_MS,
  dayOfTask,
  HUDDLE_TOPICS,
  UNANSWERED_DAYS,
  type Agenda,
  type HuddleTopic,
} from '@frontline/core';
import { sql } from 'kysely';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { listTasksAskedOf } from '../tasks/queries.ts';
import {
  firstOfTeam,
  prepareCardLists,
  STUCK_FIRST,
  UNDER_WAY,
} from './boardCards.ts';
import { requireTeam } from './team.ts';

/** A huddle takes ten minutes. What does not fit is on the board. */
const MOST_OF_TOPIC: Record<HuddleTopic, number> = {
  new: 20,
  stuck: 10,
  due: 10,
  votes: 10,
  wins: 10,
};
/** Enough to fill a topic after those that came up under an earlier one are left out. */
const FETCHED = Object.values(MOST_OF_TOPIC).reduce((a, b) => a + b) + 1;
const FIRST_HUDDLE_DAYS = 7;

/** Spelled out, as its index is. A done idea's tasks still fall due. */
const IS_OPEN = sql`step not in ('draft', 'archived')`;
const DUE_FIRST = sql`"nextTaskDay", id`;

interface Bounds {
  teamId: string;
  since: string;
  stalledBefore: string;
  unansweredBefore: string;
  today: string;
  /** Ideas that ask something of the team which it has yet to take, or which is due. */
  askingIds: string[];
}

const findCandidates = prepareCardLists<Bounds, HuddleTopic>((params) => {
  const { orgId, teamId, since } = params;
  const limit = sql.lit(FETCHED);
  const headsOfColumns = CYCLE_STEPS.map((step) =>
    firstOfTeam(params, sql`step = ${sql.lit(step)}`, STUCK_FIRST, FETCHED),
  );
  const unanswered = firstOfTeam(
    params,
    sql`${UNDER_WAY} and "answeredAt" is null and "submittedAt" <= ${params.unansweredBefore}`,
    sql`"submittedAt", id`,
    FETCHED,
  );
  const inQueue = (isOpen: boolean) =>
    firstOfTeam(
      params,
      sql`"awaitingVotes" and "openToOrganization" = ${sql.lit(isOpen)}`,
      sql`"lastActivityAt", id`,
      FETCHED,
    );
  return {
    new: firstOfTeam(
      params,
      sql`${UNDER_WAY} and "submittedAt" > ${since}`,
      sql`"submittedAt", id`,
      FETCHED,
    ),
    stuck: sql`(
      select * from (
        select * from (${sql.join(headsOfColumns, sql` union all `)}) heads
        where "openConcernCount" > 0 or "updatedAt" <= ${params.stalledBefore}
        union all ${unanswered}) ideas
      order by ${STUCK_FIRST} limit 2 * ${limit})`,
    due: sql`(
      select * from (
        ${firstOfTeam(params, sql`${IS_OPEN} and "nextTaskDay" <= ${params.today}`, DUE_FIRST, FETCHED)}
        union all
        select * from ideas where "orgId" = ${orgId} and id = any(${params.askingIds}::uuid[])) ideas
      order by "teamId" <> ${teamId}, ${DUE_FIRST} limit 2 * ${limit})`,
    votes: sql`(
      select * from (${inQueue(false)} union all ${inQueue(true)}) ideas
      order by "lastActivityAt", id limit ${limit})`,
    wins: firstOfTeam(
      params,
      sql`step = 'done' and "completedAt" > ${since}`,
      sql`"completedAt", id`,
      FETCHED,
    ),
  };
});

async function findLastTime(
  { db, orgId }: Scope,
  teamId: string,
): Promise<string | null> {
  const last = await db
    .selectFrom('huddles')
    .select('asOf')
    .where('orgId', '=', orgId)
    .where('teamId', '=', teamId)
    .orderBy('asOf', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.asOf ?? null;
}

export async function getAgenda(
  scope: CallerScope,
  teamId: string,
  today: string = scope.now.toISOString().slice(0, 10),
): Promise<Agenda> {
  const { caller, now } = scope;
  const daysAgo = (days: number) =>
    new Date(now.getTime() - days * DAY_MS).toISOString();
  await requireTeam(scope, teamId);
  const lastTime = await findLastTime(scope, teamId);
  const { tasks } = await listTasksAskedOf(scope, teamId);
  const cardsOf = await findCandidates(scope, {
    teamId,
    since: lastTime ?? daysAgo(FIRST_HUDDLE_DAYS),
    stalledBefore: daysAgo(caller.stallDays),
    unansweredBefore: daysAgo(UNANSWERED_DAYS),
    today,
    askingIds: tasks
      .filter((task) => {
        const day = dayOfTask(task);
        return task.assignee === null || (day !== null && day <= today);
      })
      .map(({ ideaId }) => ideaId),
  });

  const agenda: Agenda = {
    asOf: now.toISOString(),
    lastTime,
    items: [],
    shortened: [],
  };
  for (const topic of HUDDLE_TOPICS) {
    const byId = new Map(cardsOf(topic).map((card) => [card.id, card]));
    for (const { card } of agenda.items) byId.delete(card.id);
    const cards = [...byId.values()].slice(0, MOST_OF_TOPIC[topic]);
    agenda.items.push(...cards.map((card) => ({ topic, card })));
    if (byId.size > cards.length) agenda.shortened.push(topic);
  }
  return agenda;
}
