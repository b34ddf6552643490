import { type LiveEvent, nextTimestamp, onlySeenBy } from '@frontline/core';
import { sql } from 'kysely';
import type { CallerWrite, Write } from '../../platform/scope.ts';
import type { IdeaHead } from './queries.ts';
import { type IdeaColumns, updateIdea } from './row.ts';

type Change = Extract<LiveEvent, { type: 'idea' }>['change'];

/** Tells everyone who may see the idea that a part of it changed. */
export function announce(tx: Write, idea: IdeaHead, change: Change): void {
  tx.publish(
    { type: 'idea', ideaId: idea.id, teamId: idea.teamId, change },
    onlySeenBy(idea),
  );
}

/** Later than all that has happened to the locked idea, so that its history has one order. */
export function activityTime(tx: Write, idea: IdeaHead): string {
  return nextTimestamp(idea.lastActivityAt, tx.now);
}

function answered(tx: CallerWrite, idea: IdeaHead): IdeaColumns | undefined {
  return tx.caller.id === idea.authorId
    ? undefined
    : { answeredAt: sql`coalesce("answeredAt", ${tx.now.toISOString()})` };
}

/** Notes the first time that anyone but its author acts on the locked idea. `recordActivity` does so by itself. */
export async function markAnswered(
  tx: CallerWrite,
  idea: IdeaHead,
): Promise<void> {
  const columns = answered(tx, idea);
  if (columns) await updateIdea(tx, idea.id, columns);
}

/** Lifts the locked idea in the Feed and announces the change, leaving `updatedAt` alone. */
export async function recordActivity(
  tx: CallerWrite,
  idea: IdeaHead,
  change: Change,
  columns: IdeaColumns = {},
): Promise<void> {
  await updateIdea(tx, idea.id, {
    ...columns,
    ...answered(tx, idea),
    lastActivityAt: activityTime(tx, idea),
    lastActorId: tx.caller.id,
  });
  announce(tx, idea, change);
}
