import { isOnIdea } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerWrite, Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { requirePeople } from '../directory/requirePeople.ts';
import { resolveTeams } from '../directory/teams.ts';
import type { IdeaHead } from '../idea/queries.ts';
import { listTaskRows, type TaskRow } from './queries.ts';

/** Keeps one task from mailing a whole plant. The rest of the team finds it in "Your turn". */
const MAX_TOLD_IN_TEAM = 50;

export type Holder = Pick<TaskRow, 'assigneeId' | 'teamId'>;

/** What a task forgets when its assignee no longer has it. */
export const UNTAKEN = {
  assigneeId: null,
  askedAsOutsider: false,
  taken: false,
  promisedDate: null,
  remindedAt: null,
} satisfies Partial<TaskRow>;

/** Whom to tell: the assignee, or else the team. */
export async function listHolderIds(
  { db, orgId }: Scope,
  { assigneeId, teamId }: Holder,
): Promise<string[]> {
  if (assigneeId !== null) return [assigneeId];
  if (teamId === null) return [];
  const members = await db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where(
      sql<boolean>`active and id = any(array(
        select "userId" from team_members where "orgId" = ${orgId} and "teamId" = ${teamId}))`,
    )
    .orderBy(sql`"firstSignedInAt" is null, role <> 'manager', id`)
    .limit(MAX_TOLD_IN_TEAM)
    .execute();
  return members.map(({ id }) => id);
}

/** Everyone who has one of the idea's open tasks, or whose team is asked to take one. */
export async function listTaskHolderIds(
  scope: Scope,
  ideaId: string,
): Promise<string[]> {
  const ids: string[] = [];
  for (const task of await listTaskRows(scope, ideaId))
    if (!task.done) ids.push(...(await listHolderIds(scope, task)));
  return ids;
}

async function checkHolder(tx: CallerWrite, holder: Holder): Promise<void> {
  const { assigneeId, teamId } = holder;
  if (assigneeId !== null && teamId !== null) throw refusal('one_holder');
  if (assigneeId !== null) {
    await requirePeople(tx, [assigneeId]);
    const people = await lookUpPeople(tx, [assigneeId]);
    const { displayName: name } = people.person(assigneeId);
    if (!people.isActive(assigneeId))
      throw refusal('deactivated.assignee', { name });
  }
  if (teamId !== null) {
    const [team] = await resolveTeams(tx, [teamId]);
    if (team && (await listHolderIds(tx, holder)).length === 0)
      throw refusal('empty_team', { name: team.name });
  }
}

/** The columns of a task that the caller hands to a person, a team or nobody. */
export async function handTo(tx: CallerWrite, idea: IdeaHead, holder: Holder) {
  await checkHolder(tx, holder);
  const { assigneeId, teamId } = holder;
  const askedAsOutsider = assigneeId !== null && !isOnIdea(assigneeId, idea);
  if (idea.step === 'draft' && (askedAsOutsider || teamId !== null))
    throw refusal('assignee_not_on_idea');
  return {
    ...UNTAKEN,
    assigneeId,
    teamId,
    askedAsOutsider,
    taken: assigneeId === tx.caller.id,
    askedById: tx.caller.id,
    askedAt: tx.now.toISOString(),
    declinedById: null,
    declineReason: null,
  } satisfies Partial<TaskRow>;
}
