import type { Attempt } from '@frontline/core';
import type { Write } from '../../platform/scope.ts';
import type { IdeaRow } from '../idea/queries.ts';

/** Keeps the evidence as it was voted on, and gives the columns of the next round. */
export async function closeRound(
  tx: Write,
  idea: IdeaRow,
  outcome: Attempt['outcome'],
): Promise<Pick<IdeaRow, 'round' | 'confirmerIds'>> {
  const {
    id: ideaId,
    round,
    experimentText,
    experimentDate,
    verifyResult,
    resultIsGenerated,
    measurement,
  } = idea;
  await tx.db
    .insertInto('attempts')
    .values({
      orgId: tx.orgId,
      ideaId,
      round,
      outcome,
      experimentText,
      experimentDate,
      verifyResult,
      resultIsGenerated,
      measurement: measurement && JSON.stringify(measurement),
      endedAt: tx.now.toISOString(),
    })
    .execute();
  return { round: round + 1, confirmerIds: [] };
}
