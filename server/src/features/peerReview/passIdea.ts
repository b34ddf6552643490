import { awaitsVotes, whyNotVote } from '@frontline/core';
import { HttpError } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { announce } from '../idea/activity.ts';
import { refreshFlags } from '../idea/flags.ts';
import { lockIdea } from '../idea/lock.ts';
import { updateIdea } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';
import { findVerifiers } from '../idea/verifiers.ts';
import { markIdeaRead } from '../inbox/markRead.ts';

/** Takes the idea out of the caller's queue for this round, unpaid, and asks others in their place. */
export function passIdea(
  scope: CallerScope,
  ideaId: string,
  round?: number,
): Promise<void> {
  return transact(scope, async (tx) => {
    const { caller } = tx;
    const before = await lockIdea(tx, ideaId);
    if (before.passerIds.includes(caller.id)) return;
    const asked = await findVerifiers(tx, before);
    const reason = whyNotVote(caller, before, {
      vote: 'confirm',
      openToOrganization: asked.openToOrganization,
      isOutdated: round !== undefined && round !== before.round,
    });
    if (reason) throw new HttpError(reason);

    const passerIds = [...before.passerIds, caller.id];
    const idea = { ...before, passerIds };
    await updateIdea(tx, ideaId, { passerIds });
    await refreshFlags(tx, [idea]);
    announce(tx, idea, 'idea');
    await markIdeaRead(tx, ideaId);
    if (!awaitsVotes(idea)) return;
    const { candidateIds } = await findVerifiers(tx, idea);
    const known = [...asked.candidateIds, ...passerIds];
    // The call comes from the server: the passer is not who wants the vote.
    await tell(
      { ...tx, caller: undefined },
      idea,
      'vote_wanted',
      candidateIds.filter((id) => !known.includes(id)),
    );
  });
}
