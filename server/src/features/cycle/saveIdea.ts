import { isDeepStrictEqual } from 'node:util';
import {
  CONFIRMS_NEEDED,
  countConfirms,
  isCycleStep,
  nextTimestamp,
  unmetRules,
} from '@frontline/core';
import type { CallerWrite } from '../../platform/scope.ts';
import { retally } from '../dashboard/tallies.ts';
import {
  announce,
  recordActivity,
  type IdeaColumns,
} from '../idea/activity.ts';
import { findIdeaHead, type IdeaRow } from '../idea/queries.ts';
import { indexIdeas } from '../search/indexIdeas.ts';
import { tell } from '../idea/tell.ts';
import { findVerifiers } from '../idea/verifiers.ts';

const JSON_COLUMNS: (keyof IdeaRow)[] = [
  'measurement',
  'places',
  'fieldChangedAt',
];

/** What follows from the idea's other columns, stored so that lists need not work it out. */
export function standingOf(
  idea: IdeaRow,
): Pick<IdeaRow, 'awaitingVotes' | 'readyToAdvance'> {
  const confirmCount = countConfirms(idea);
  return {
    awaitingVotes:
      idea.step === 'verify' &&
      idea.verifyResult !== null &&
      confirmCount < CONFIRMS_NEEDED,
    readyToAdvance:
      isCycleStep(idea.step) &&
      unmetRules(idea.step, idea, confirmCount).length === 0,
  };
}

function changedColumns(before: IdeaRow, after: IdeaRow): IdeaColumns {
  const names = (Object.keys(after) as (keyof IdeaRow)[]).filter(
    (name) => !isDeepStrictEqual(before[name], after[name]),
  );
  return Object.fromEntries(
    names.map((name) => [
      name,
      JSON_COLUMNS.includes(name) && after[name] !== null
        ? JSON.stringify(after[name])
        : after[name],
    ]),
  );
}

/** The idea after a change to its content, step or people, each of which moves `updatedAt`. */
export function revised(
  tx: CallerWrite,
  idea: IdeaRow,
  changes: Partial<IdeaRow>,
): IdeaRow {
  const updatedAt = nextTimestamp(idea.updatedAt, tx.now);
  const stepChangedAt =
    changes.step && changes.step !== idea.step ? updatedAt : idea.stepChangedAt;
  return { ...idea, ...changes, updatedAt, stepChangedAt };
}

/**
 * Stores a locked idea's new state, and keeps all that hangs on it in step:
 * the queues, search, the dashboard's totals, and the call for votes.
 */
export async function saveIdea(
  tx: CallerWrite,
  before: IdeaRow,
  changed: IdeaRow,
): Promise<void> {
  const standing = standingOf(changed);
  const verifiers = standing.awaitingVotes
    ? await findVerifiers(tx, changed)
    : undefined;
  const idea = {
    ...changed,
    ...standing,
    openToOrganization: verifiers?.openToOrganization ?? false,
  };
  await recordActivity(tx, idea, 'idea', changedColumns(before, idea));
  if (idea.step !== 'draft' && idea.updatedAt !== before.updatedAt) {
    await indexIdeas(tx, [idea]);
    if (
      idea.step !== before.step ||
      idea.teamId !== before.teamId ||
      idea.step === 'done'
    )
      await retally(tx, [before], [idea]);
  }
  if (idea.sourceIdeaId && idea.step !== before.step) {
    // The original shows how far each copy has come.
    announce(tx, await findIdeaHead(tx, idea.sourceIdeaId), 'idea');
  }
  if (verifiers && (!before.awaitingVotes || idea.round !== before.round)) {
    await tell(tx, idea, 'vote_wanted', verifiers.candidateIds);
  }
}
