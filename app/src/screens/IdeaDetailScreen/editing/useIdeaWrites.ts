import {
  isCycleStep,
  stepAfter,
  type AdvancedIdea,
  type Idea,
  type IdeaChangeBody,
} from '@frontline/core';
import {
  findWritten,
  useAdvanceIdeaMutation,
  useEditIdeaMutation,
} from '../../../api/ideas';
import { latest } from '../../../api/latest';
import { afterLostReply } from '../../../helpers/afterLostReply';
import { useMe } from '../../../hooks/useMe';
import { useAppDispatch } from '../../../hooks/useStore';
import { editState, type Edits } from './edits';
import { FIELDS_OF_STEP, readFields } from './formValues';

type Advance = {
  reply: AdvancedIdea;
  /** False if it was an earlier try that moved the idea, so this one's fields may be unsaved. */
  isAnswered: boolean;
};

type IdeaWrites = {
  save: (idea: Idea, edits: Edits) => Promise<Idea>;
  /** A save that also asks peers about the result, even if it is the one that they rejected. */
  sendResult: (idea: Idea, edits: Edits) => Promise<Idea>;
  advance: (idea: Idea, body: IdeaChangeBody) => Promise<Advance>;
};

/** Save and Advance. Either succeeds if the server has done it, whether or not its reply came. */
export function useIdeaWrites(): IdeaWrites {
  const dispatch = useAppDispatch();
  const me = useMe();
  const [editIdea] = useEditIdeaMutation();
  const [advanceIdea] = useAdvanceIdeaMutation();

  async function findAdvance(
    { id, step, paidSteps, pastDailyLimit }: Idea,
    after: string,
  ) {
    const entry = await dispatch(
      latest.timelineEntry(
        id,
        ({ kind, actor, step: reached, createdAt }) =>
          kind === 'advanced' &&
          actor.id === me.id &&
          isCycleStep(step) &&
          reached === stepAfter(step) &&
          Date.parse(createdAt) > Date.parse(after),
      ),
    );
    const idea = entry && (await dispatch(findWritten(id, () => true)));
    if (!idea) return undefined;
    const awarded = entry.points.map(({ person, amount }) => ({
      userId: person.id,
      amount,
    }));
    const paidBefore = paidSteps.some((paid) => paid === step);
    const unpaidUserIds = pastDailyLimit.filter(
      (userId) => !awarded.some((share) => share.userId === userId),
    );
    return {
      reply: { ...idea, awarded, paidBefore, unpaidUserIds },
      isAnswered: false,
    };
  }

  function save(idea: Idea, edits: Edits, resends: boolean) {
    const { changes, values, unsaved } = editState(idea, edits);
    return afterLostReply(
      editIdea({
        ideaId: idea.id,
        ...(resends && readFields(FIELDS_OF_STEP.verify, values).fields),
        ...changes,
        // No field has changed between the start of its edit and this version, or it would be a conflict.
        expectedUpdatedAt: idea.updatedAt,
      }).unwrap(),
      () =>
        dispatch(
          findWritten(idea.id, (found) => {
            const left = editState(found, edits);
            const open = [...left.unsaved, ...left.heldBack];
            return (
              !(resends && found.sentBack) &&
              unsaved.every((name) => !open.includes(name))
            );
          }),
        ),
    );
  }

  return {
    save: (idea, edits) => save(idea, edits, false),
    sendResult: (idea, edits) => save(idea, edits, idea.sentBack),
    advance: (idea, body) =>
      afterLostReply<Advance>(
        advanceIdea({ ideaId: idea.id, ...body })
          .unwrap()
          .then((reply) => ({ reply, isAnswered: true })),
        () => findAdvance(idea, body.expectedUpdatedAt),
        'idea_updated',
      ),
  };
}
