import type { Attempt } from '@frontline/core';
import type { Write } from '../../platform/scope.ts';
import type { IdeaRow } from '../idea/queries.ts';

type NextRound = Pick<
  IdeaRow,
  'round' | 'confirmerIds' | 'passerIds' | 'fixedMediaIds'
>;

/** Keeps the evidence as it was voted on, and gives the columns of the next round. */
export async function closeRound(
  tx: Write,
  idea: IdeaRow,
  outcome: Attempt['outcome'],
): Promise<NextRound> {
  const {
    id: ideaId,
    round,
    experimentText,
    experimentDate,
    verifyResult,
    resultIsGenerated,
    measurement,
    beforeMediaId,
    afterMediaId,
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
      beforeMediaId,
      afterMediaId,
      endedAt: tx.now.toISOString(),
    })
    .execute();
  return {
    round: round + 1,
    confirmerIds: [],
    passerIds: [],
    fixedMediaIds: [],
  };
}

/** What a reject changes. The result stays on the idea, so that the team can send it again as it is. */
export async function sendBack(
  tx: Write,
  idea: IdeaRow,
): Promise<Partial<IdeaRow>> {
  return {
    ...(await closeRound(tx, idea, 'rejected')),
    step: 'experiment',
    sentBack: true,
    rejectedRound: idea.round,
    chosenPair: idea.chosenPair.filter((side) => side !== 'afterMediaId'),
  };
}
