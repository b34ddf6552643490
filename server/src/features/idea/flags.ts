import {
  awaitsVotes,
  countConfirms,
  isCycleStep,
  isOpenToOrganization,
  type Teammate,
  unmetRules,
} from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Write } from '../../platform/scope.ts';
import { announce } from './activity.ts';
import { lockIdeaForJob } from './lock.ts';
import type { IdeaRow } from './queries.ts';
import { updateIdea } from './row.ts';
import { listPeers } from './verifiers.ts';

const FLAGS = [
  'awaitingVotes',
  'openToOrganization',
  'readyToAdvance',
] as const;
type Flags = Pick<IdeaRow, (typeof FLAGS)[number]>;

/** What follows from the idea's other columns and from its team, stored so that lists need not work it out. */
export function flagsOf(idea: IdeaRow, peers: Teammate[]): Flags {
  const awaitingVotes = awaitsVotes(idea);
  return {
    awaitingVotes,
    openToOrganization: awaitingVotes && isOpenToOrganization(idea, peers),
    readyToAdvance:
      isCycleStep(idea.step) &&
      !idea.sentBack &&
      unmetRules(idea.step, idea, countConfirms(idea)).length === 0,
  };
}

/** Corrects the flags of locked ideas. */
export async function refreshFlags(tx: Write, ideas: IdeaRow[]): Promise<void> {
  for (const [teamId, ofTeam] of Map.groupBy(ideas, (idea) => idea.teamId)) {
    const peers = ofTeam.some(awaitsVotes) ? await listPeers(tx, teamId) : [];
    for (const idea of ofTeam) {
      const flags = flagsOf(idea, peers);
      if (FLAGS.every((flag) => flags[flag] === idea[flag])) continue;
      await updateIdea(tx, idea.id, flags);
      announce(tx, idea, 'idea');
    }
  }
}

// Each queue has an index of its own.
const selectWaiting = prepare(
  (db, params: Params<{ orgId: string; teamId: string }>) => {
    const inQueue = (isOpen: boolean) =>
      db
        .selectFrom('ideas')
        .select([
          'id',
          'authorId',
          'collaboratorIds',
          'paidUserIds',
          'confirmerIds',
          'passerIds',
          'openToOrganization',
        ])
        .where('orgId', '=', params.orgId)
        .where('teamId', '=', params.teamId)
        .where(
          sql<boolean>`"awaitingVotes" and "openToOrganization" = ${sql.lit(isOpen)}`,
        );
    return inQueue(true).unionAll(inQueue(false));
  },
);

/**
 * Moves these teams' waiting ideas between the team's queue and the organization's. Call it
 * whenever someone joins or leaves a team, first signs in, or changes role or active state.
 */
export async function refreshVotingScope(
  tx: Write,
  teamIds: Iterable<string>,
): Promise<void> {
  for (const teamId of new Set(teamIds)) {
    const waiting = await selectWaiting(tx.db, { orgId: tx.orgId, teamId });
    if (waiting.length === 0) continue;
    const peers = await listPeers(tx, teamId);
    for (const idea of waiting) {
      if (isOpenToOrganization(idea, peers) === idea.openToOrganization)
        continue;
      const locked = await lockIdeaForJob(tx, idea.id);
      if (locked) await refreshFlags(tx, [locked]);
    }
  }
}
