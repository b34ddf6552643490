import { ideaFieldsSchema, type Fixed, type Idea } from '@frontline/core';
import { t } from 'i18next';
import { baseApi } from '../../api/baseApi';
import { createDraft, submitDraft, updateDraft } from '../../api/drafts';
import { feedApi } from '../../api/feed';
import { toApiError } from '../../helpers/apiError';
import { toCalendarDate } from '../../helpers/format';
import { showToast } from '../../helpers/toast';
import { mergeDraft, unsentFields } from '../../reducers/draftMerge';
import {
  clashingFields,
  fieldsOf,
  hasUnsentChanges,
  isComplete,
  toIdeaInput,
} from '../../reducers/draftRules';
import { outboxActions } from '../../reducers/outbox.reducer';
import {
  ALREADY_SUBMITTED,
  type StoredDraft,
  type Writing,
} from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';
import { refusal } from './park';
import { sendWithdrawals } from './sendWithdrawals';
import { followDiscard } from './serverDrafts';

const { draftClosed, draftCompared, draftSending, itemRemoved } = outboxActions;

const versionOf = (idea: Idea) => ({
  fields: fieldsOf(idea),
  updatedAt: idea.updatedAt,
});

/** The change was made on the day that it was written down, however long the draft then waits. */
function fixedOf({ fields, fix, createdAt }: StoredDraft): Fixed | undefined {
  return (
    fix && {
      experimentText: fields.proposal,
      experimentDate: toCalendarDate(new Date(createdAt)),
      verifyResult: fix.result.trim() || undefined,
    }
  );
}

/** Whether the idea was submitted without being taken to Verify, or without the result that the draft has by now. */
function lacksFix({ fix }: StoredDraft, idea: Idea): boolean {
  if (!fix) return false;
  const result = ideaFieldsSchema.shape.verifyResult.safeParse(fix.result).data;
  return result ? result !== idea.verifyResult : idea.step === 'relate';
}

/** Sends the fields that differ from `seen`. The server refuses them if it has a later version. */
function sendChanges(
  { dispatch }: SessionContext,
  draft: StoredDraft,
  seen: Idea,
): Promise<Idea> {
  dispatch(draftSending({ id: draft.id, fields: draft.fields }));
  return dispatch(
    updateDraft(draft.id, {
      ...unsentFields(draft),
      expectedUpdatedAt: seen.updatedAt,
    }),
  );
}

/** The draft is an idea by now. Colleagues may be working on it, so only a Submit may add to it. */
async function closeSubmitted(
  context: SessionContext,
  idea: Idea,
): Promise<void> {
  const { dispatch, getState } = context;
  const { id } = idea;
  const { drafts, items } = getState().outbox;
  if (!drafts[id]) return;
  const { draft } = mergeDraft(drafts[id], versionOf(idea));
  const isAsked = `submit:${id}` in items;

  if (lacksFix(draft, idea))
    throw refusal(ALREADY_SUBMITTED, t('sync.alreadySubmitted'));
  if (hasUnsentChanges(draft)) {
    if (idea.step !== 'relate' || clashingFields(draft).length > 0)
      throw refusal(ALREADY_SUBMITTED, t('sync.alreadySubmitted'));
    if (!isAsked) throw refusal(ALREADY_SUBMITTED, t('sync.submittedWithout'));
    await sendChanges(context, draft, idea);
    return;
  }
  dispatch(
    feedApi.util.upsertQueryEntries([
      { endpointName: 'getIdea', arg: id, value: idea },
    ]),
  );
  dispatch(draftClosed({ id, how: 'submitted' }));
  dispatch(baseApi.util.invalidateTags(['Feed', 'YourTurn']));
  if (draft.fix) dispatch(baseApi.util.invalidateTags(['Me', 'Points']));
  if (!isAsked) showToast(t('sync.wasSubmitted'), 'info');
}

/** Any part can be repeated without harm. Returning with the item still queued starts it over. */
async function reconcile(
  context: SessionContext,
  item: Writing,
  { id, fields, sent }: StoredDraft,
) {
  const { dispatch, getState } = context;
  const current = () => getState().outbox.drafts[id];
  const isSubmitDue = (draft: StoredDraft) =>
    `submit:${id}` in getState().outbox.items && !hasUnsentChanges(draft);

  if (!sent) dispatch(draftSending({ id, fields }));
  let idea = await dispatch(createDraft({ id, ...toIdeaInput(fields) }));
  // Another browser tab has had a reply meanwhile, which may be newer than this one.
  if (current()?.sent?.updatedAt !== sent?.updatedAt) return;
  if (idea.step !== 'draft') return closeSubmitted(context, idea);
  dispatch(draftCompared({ id, ...versionOf(idea) }));

  const merged = current();
  if (
    !merged ||
    clashingFields(merged).length > 0 ||
    !isComplete(merged.fields)
  )
    return;
  if (hasUnsentChanges(merged)) {
    idea = await sendChanges(context, merged, idea);
    if (idea.step !== 'draft') return closeSubmitted(context, idea);
    dispatch(draftCompared({ id, ...versionOf(idea) }));
  }
  if (item.kind === 'save') dispatch(itemRemoved(item.id));

  // A photo that was taken back must be gone before colleagues can open the idea.
  if (item.kind === 'submit') await sendWithdrawals(context, id);
  const due = current();
  if (item.kind === 'submit' && due && isSubmitDue(due)) {
    const body = { expectedUpdatedAt: idea.updatedAt, fixed: fixedOf(due) };
    await closeSubmitted(context, await dispatch(submitDraft(id, body)));
  }
}

/** Brings a draft and the server's copy together and submits it if asked, or rejects with an `ApiError`. */
export async function sendDraft(
  context: SessionContext,
  item: Writing,
): Promise<void> {
  const { dispatch, getState } = context;
  const id = item.ideaId;
  const draft = getState().outbox.drafts[id];
  if (
    !draft ||
    clashingFields(draft).length > 0 ||
    (item.kind === 'save' && !isComplete(draft.fields))
  ) {
    dispatch(itemRemoved(item.id));
    return;
  }
  try {
    await reconcile(context, item, draft).catch(async (error: unknown) => {
      // Either its team is gone or the draft is. Only creating it again tells which.
      if (toApiError(error).status === 404)
        await dispatch(createDraft({ id, ...toIdeaInput(draft.fields) }));
      throw error;
    });
  } catch (error) {
    const { code } = toApiError(error);
    if (code === 'removed') followDiscard(context, id);
    // Someone wrote between two of these requests, so the item starts over from their version.
    else if (code !== 'edit_conflict' && code !== 'idea_updated') throw error;
  }
}
