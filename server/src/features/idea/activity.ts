import { nextTimestamp, type LiveEvent } from '@frontline/core';
import type { Updateable } from 'kysely';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerWrite, Write } from '../../platform/scope.ts';
import type { IdeaHead } from './queries.ts';

export type IdeaColumns = Updateable<Tables['ideas']>;
type Change = Extract<LiveEvent, { type: 'idea' }>['change'];

/** Tells everyone who may see the idea that a part of it changed. */
export function announce(tx: Write, idea: IdeaHead, change: Change): void {
  const audience = idea.step === 'draft' ? [idea.authorId] : undefined;
  tx.publish(
    { type: 'idea', ideaId: idea.id, teamId: idea.teamId, change },
    audience,
  );
}

/** Later than all that has happened to the locked idea, so that its history has one order. */
export function activityTime(tx: Write, idea: IdeaHead): string {
  return nextTimestamp(idea.lastActivityAt, tx.now);
}

/** Lifts the locked idea in the Feed and announces the change, leaving `updatedAt` alone. */
export async function recordActivity(
  tx: CallerWrite,
  idea: IdeaHead,
  change: Change,
  columns: IdeaColumns = {},
): Promise<void> {
  await tx.db
    .updateTable('ideas')
    .set({
      ...columns,
      lastActivityAt: activityTime(tx, idea),
      lastActorId: tx.caller.id,
    })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', idea.id)
    .execute();
  announce(tx, idea, change);
}
