import { peopleOn, type SavingsCorrectionBody } from '@frontline/core';
import { checkedChange } from '../../platform/http/conflicts.ts';
import { refusal } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { abilitiesOf, mayJudgeSavings } from '../idea/authorise.ts';
import { lockIdea } from '../idea/lock.ts';
import { refuseIfArchived } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { withFieldsChanged } from './applyEdits.ts';
import { saveIdea } from './saveIdea.ts';

/** An admin replaces the team's figure, which the team can then no longer change. The same figure again changes nothing. */
export function correctSavings(
  scope: CallerScope,
  id: string,
  { reason, ...change }: SavingsCorrectionBody,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    refuseIfArchived(idea);
    if (!(await abilitiesOf(tx, idea)).correctSavings)
      throw refusal('no_savings');
    if (!(await mayJudgeSavings(tx, idea)))
      throw refusal('forbidden.correctOwnSavings');
    const { savingsEstimate: to } = checkedChange(idea, change);
    const { savingsEstimate: from, title } = idea;
    if (to === from) return;

    const at = tx.now.toISOString();
    const corrected = withFieldsChanged(
      tx,
      idea,
      {
        savingsEstimate: to,
        savingsCorrection: { by: tx.caller.id, reason, from, at },
      },
      ['savingsEstimate'],
    );
    await saveIdea(tx, idea, corrected);
    await addToTimeline(tx, idea, { kind: 'savings_corrected', note: reason });
    await tell(tx, idea, 'savings_corrected', peopleOn(idea), {
      detail: reason,
    });
    await recordAdminAction(tx, 'log.savingsCorrected', {
      title,
      from,
      to,
      reason,
    });
  });
}
