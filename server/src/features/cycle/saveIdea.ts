import { awaitsVotes, nextTimestamp } from '@frontline/core';
import { isDeepStrictEqual } from 'node:util';
import type { CallerWrite } from '../../platform/scope.ts';
import { retally } from '../dashboard/tallies.ts';
import { announce, recordActivity } from '../idea/activity.ts';
import { flagsOf } from '../idea/flags.ts';
import { findIdeaHead, type IdeaRow } from '../idea/queries.ts';
import type { IdeaColumns } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';
import { findVerifiers, listPeers } from '../idea/verifiers.ts';
import { indexIdeas } from '../search/indexIdeas.ts';
import { tellNamedTeams } from './places.ts';

const JSON_COLUMNS: (keyof IdeaRow)[] = [
  'measurement',
  'places',
  'fieldChangedAt',
];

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
 * the queues, search, the dashboard's totals, the call for votes, and the teams that it names.
 */
export async function saveIdea(
  tx: CallerWrite,
  before: IdeaRow,
  changed: IdeaRow,
): Promise<void> {
  const peers = awaitsVotes(changed) ? await listPeers(tx, changed.teamId) : [];
  const idea = { ...changed, ...flagsOf(changed, peers) };
  await recordActivity(tx, idea, 'idea', changedColumns(before, idea));
  if (idea.updatedAt !== before.updatedAt) await indexIdeas(tx, [idea]);
  await retally(tx, before, idea);
  if (idea.sourceIdeaId && idea.step !== before.step) {
    // The original shows how far each copy has come.
    announce(tx, await findIdeaHead(tx, idea.sourceIdeaId), 'idea');
  }
  await tellNamedTeams(tx, idea);
  if (
    idea.awaitingVotes &&
    (!before.awaitingVotes || idea.round !== before.round)
  ) {
    const { candidateIds } = await findVerifiers(tx, idea);
    await tell(tx, idea, 'vote_wanted', candidateIds);
  }
}
