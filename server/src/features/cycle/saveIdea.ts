import { awaitsVotes, nextTimestamp, PAIR_FIELDS } from '@frontline/core';
import { isDeepStrictEqual } from 'node:util';
import type { CallerWrite } from '../../platform/scope.ts';
import { retally } from '../dashboard/tallies.ts';
import { findTeam } from '../directory/teams.ts';
import { announce, recordActivity } from '../idea/activity.ts';
import { flagsOf } from '../idea/flags.ts';
import { listStepFiles, picturesOf } from '../idea/pictures.ts';
import { findIdeaHead, type IdeaRow } from '../idea/queries.ts';
import type { IdeaColumns } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { findVerifiers, listPeers } from '../idea/verifiers.ts';
import { indexIdeas } from '../search/indexIdeas.ts';
import { findWaitingColumns } from '../tasks/waiting.ts';
import { tellNamedTeams } from './places.ts';

const JSON_COLUMNS: (keyof IdeaRow)[] = [
  'measurement',
  'places',
  'fieldChangedAt',
  'savingsCorrection',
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

async function withPictures(
  tx: CallerWrite,
  before: IdeaRow,
  idea: IdeaRow,
): Promise<IdeaRow> {
  const isAffected =
    idea.round !== before.round ||
    PAIR_FIELDS.some((side) => idea[side] !== before[side]);
  return isAffected
    ? { ...idea, ...picturesOf(idea, await listStepFiles(tx, idea.id)) }
    : idea;
}

/** The original shows how far each copy has come, and an idea that slipped its follow-ups. */
async function announceLinked(tx: CallerWrite, idea: IdeaRow): Promise<void> {
  for (const id of [idea.sourceIdeaId, idea.followsIdeaId])
    if (id) announce(tx, await findIdeaHead(tx, id), 'idea');
}

async function tellManagers(tx: CallerWrite, idea: IdeaRow): Promise<void> {
  const team = await findTeam(tx, idea.teamId);
  await tell(tx, idea, 'submitted', team?.managerIds ?? []);
}

async function askForVotes(
  tx: CallerWrite,
  before: IdeaRow,
  idea: IdeaRow,
): Promise<void> {
  // Not so where it is restored, or a confirmer has joined it.
  const isSentByTeam =
    before.sentBack ||
    before.step === 'experiment' ||
    before.verifyResult === null;
  if (idea.rejectedRound > 0 && isSentByTeam)
    await addToTimeline(tx, idea, { kind: 'result_sent' });
  const { candidateIds } = await findVerifiers(tx, idea);
  await tell(tx, idea, 'vote_wanted', candidateIds);
}

/**
 * Stores a locked idea's new state, and keeps all that hangs on it in step: its pictures,
 * the queues, search, the dashboard's totals, the call for votes, and the teams that it concerns.
 */
export async function saveIdea(
  tx: CallerWrite,
  before: IdeaRow,
  changed: IdeaRow,
): Promise<void> {
  const peers = awaitsVotes(changed) ? await listPeers(tx, changed.teamId) : [];
  const hasMoved =
    changed.step !== before.step ||
    !isDeepStrictEqual(changed.collaboratorIds, before.collaboratorIds);
  const idea = {
    ...(await withPictures(tx, before, changed)),
    ...flagsOf(changed, peers),
    ...(hasMoved && (await findWaitingColumns(tx, changed))),
  };
  await recordActivity(tx, idea, 'idea', changedColumns(before, idea));
  if (idea.updatedAt !== before.updatedAt) await indexIdeas(tx, [idea]);
  await retally(tx, before, idea);
  if (idea.step !== before.step) await announceLinked(tx, idea);
  const isNewToTeam = before.step === 'draft' || idea.teamId !== before.teamId;
  if (isNewToTeam && idea.step !== 'draft') await tellManagers(tx, idea);
  await tellNamedTeams(tx, idea);
  if (
    idea.awaitingVotes &&
    (!before.awaitingVotes || idea.round !== before.round)
  )
    await askForVotes(tx, before, idea);
}
