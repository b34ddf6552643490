import { canLeadHuddle, type HuddleBody } from '@frontline/core';
import { randomUUID } from 'node:crypto';
import { refusal } from '../../platform/http/errors.ts';
import { transact, type CallerScope } from '../../platform/scope.ts';
import { requireTeam } from './team.ts';

/** The team's "last time" is its latest `asOf`, so a repeat or a late arrival never moves it back. */
export function finishHuddle(
  scope: CallerScope,
  teamId: string,
  { id = randomUUID(), asOf }: HuddleBody,
): Promise<void> {
  return transact(scope, async (tx) => {
    const { db, orgId, caller, now } = tx;
    await requireTeam(tx, teamId);
    if (!canLeadHuddle(caller, teamId)) throw refusal('forbidden.leadHuddle');
    const finishedAt = now.toISOString();
    const stored = await db
      .insertInto('huddles')
      .values({
        orgId,
        id,
        teamId,
        leaderId: caller.id,
        asOf: asOf && Date.parse(asOf) < now.getTime() ? asOf : finishedAt,
        finishedAt,
      })
      .onConflict((repeat) =>
        repeat.columns(['orgId', 'id']).doUpdateSet({ id }),
      )
      .returning('teamId')
      .executeTakeFirstOrThrow();
    if (stored.teamId !== teamId) throw refusal('id_taken.huddle');
  });
}
