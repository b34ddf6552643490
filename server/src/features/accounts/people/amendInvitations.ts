import { sql, type NotNull } from 'kysely';
import type { Write } from '../../../platform/scope.ts';
import { isInExactly, resolveTeams } from '../../directory/teams.ts';
import { putInTeams, type AddedPerson, type Placement } from './addPerson.ts';
import { withdrawInvitations } from './unusedInvitation.ts';

const hasWork = sql<boolean>`("pointBalance" > 0
  or exists (select from idea_people where "orgId" = users."orgId" and "userId" = users.id))`.as(
  'hasWork',
);

interface Amendment {
  /** Given another role or other teams. */
  moved: AddedPerson[];
  /** No longer in the list. */
  withdrawn: (AddedPerson & { email: string })[];
}

/**
 * Makes what earlier tries of a request invited agree with its latest form. Whoever has signed in
 * since, or has been changed by an admin, stays as they are. Whoever has points, or is on an idea,
 * is not withdrawn.
 */
export async function amendInvitations(
  tx: Write,
  requestId: string,
  addresses: Set<string>,
  { role, teamIds }: Placement,
): Promise<Amendment> {
  const { db, orgId } = tx;
  const teams = await resolveTeams(tx, teamIds);
  const earlier = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'role'])
    .select(
      sql<
        string[]
      >`array(select "teamId"::text from team_members where "orgId" = users."orgId" and "userId" = users.id)`.as(
        'teamIds',
      ),
    )
    .select(hasWork)
    .where((eb) => eb.and({ orgId, inviteRequestId: requestId, active: true }))
    .where('firstSignedInAt', 'is', null)
    .$narrowType<{ email: NotNull }>()
    .execute();

  const withdrawn = earlier.filter(
    (person) => !addresses.has(person.email) && !person.hasWork,
  );
  await withdrawInvitations(
    tx,
    withdrawn.map(({ id }) => id),
  );

  const isPlaced = (person: Placement) =>
    person.role === role && isInExactly(person, teams);
  const moved = earlier.filter(
    (person) => addresses.has(person.email) && !isPlaced(person),
  );
  if (moved.length > 0) {
    const ids = moved.map(({ id }) => id);
    await db
      .updateTable('users')
      .set({ role })
      .where('orgId', '=', orgId)
      .where('id', '=', sql<string>`any(${ids})`)
      .execute();
    await putInTeams(tx, ids, teams);
    tx.publish({ type: 'peopleChanged' }, ids);
  }
  return { moved, withdrawn };
}
