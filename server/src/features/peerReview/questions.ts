import {
  isOnIdea,
  isOpenToOrganization,
  MAX_OPEN_QUESTIONS_EACH,
  MAX_QUESTIONS_EACH,
  type NewQuestionBody,
  peopleOn,
  type Question,
  whyNotVote,
} from '@frontline/core';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { activityTime, recordActivity } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaRow, refuseIfArchived } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { listPeers } from '../idea/verifiers.ts';
import { markIdeaRead } from '../inbox/markRead.ts';
import { findQuestion, getQuestion } from './questionViews.ts';
import { lockIdeaUnlessReplayed } from './replays.ts';

/** Whoever could still vote may ask. */
async function requireVerifier(tx: CallerWrite, idea: IdeaRow): Promise<void> {
  const peers = await listPeers(tx, idea.teamId);
  const reason = whyNotVote(tx.caller, idea, {
    vote: 'reject',
    openToOrganization: isOpenToOrganization(idea, peers),
  });
  if (reason?.key === 'own_idea') throw refusal('own_idea.ask');
  if (reason) throw new HttpError(reason);
}

async function refusePastLimits(
  { db, orgId, caller }: CallerWrite,
  ideaId: string,
): Promise<void> {
  const asked = await db
    .selectFrom('questions')
    .select('answeredAt')
    .where((eb) => eb.and({ orgId, ideaId, authorId: caller.id }))
    .execute();
  const open = asked.filter(({ answeredAt }) => answeredAt === null);
  if (open.length >= MAX_OPEN_QUESTIONS_EACH)
    throw refusal('too_many_questions.open', { limit: open.length });
  if (asked.length >= MAX_QUESTIONS_EACH)
    throw refusal('too_many_questions.total', { limit: asked.length });
}

/** Pays nothing, and leaves the idea in the asker's queue. */
export async function askQuestion(
  scope: CallerScope,
  ideaId: string,
  { id = crypto.randomUUID(), text }: NewQuestionBody,
): Promise<Question> {
  await transact(scope, async (tx) => {
    const idea = await lockIdeaUnlessReplayed(tx, 'questions', { id, ideaId });
    if (!idea) return;
    await requireVerifier(tx, idea);
    await refusePastLimits(tx, ideaId);
    await tx.db
      .insertInto('questions')
      .values({
        orgId: tx.orgId,
        id,
        ideaId,
        authorId: tx.caller.id,
        round: idea.round,
        text,
        createdAt: activityTime(tx, idea),
      })
      .execute();
    await recordActivity(tx, idea, 'idea', {
      questionCount: idea.questionCount + 1,
    });
    await addToTimeline(tx, idea, { kind: 'asked', note: text });
    await tell(tx, idea, 'asked', peopleOn(idea), { detail: text });
    // Left unread, the call for their vote would hide the answer.
    await markIdeaRead(tx, ideaId);
  });
  return getQuestion(scope, id);
}

/** The first of the idea's people to answer has the word, and may correct it. */
export async function answerQuestion(
  scope: CallerScope,
  id: string,
  text: string,
): Promise<Question> {
  await transact(scope, async (tx) => {
    const idea = await lockIdea(tx, (await findQuestion(tx, id)).ideaId);
    // Read again, now that nobody else can be answering.
    const { authorId, answer, answeredBy } = await findQuestion(tx, id);
    if (answeredBy === tx.caller.id && answer === text) return;
    if (!isOnIdea(tx.caller.id, idea)) throw refusal('forbidden.answer');
    refuseIfArchived(idea);
    if (answeredBy && answeredBy !== tx.caller.id) {
      const people = await lookUpPeople(tx, [answeredBy]);
      const name = people.person(answeredBy).displayName;
      throw refusal('already_settled.question', { name });
    }
    await tx.db
      .updateTable('questions')
      .set({
        answer: text,
        answeredBy: tx.caller.id,
        answeredAt: activityTime(tx, idea),
      })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await recordActivity(tx, idea, 'idea');
    await addToTimeline(tx, idea, { kind: 'answered', note: text });
    await tell(tx, idea, 'answered', [authorId], { detail: text });
  });
  return getQuestion(scope, id);
}
