import { newIdeaBodySchema, type Idea } from '@frontline/core';
import { t } from 'i18next';
import { shallowEqual } from 'react-redux';
import { baseApi } from '../../api/baseApi';
import { postComment } from '../../api/comments';
import {
  createDraft,
  deleteDraft,
  submitDraft,
  updateDraft,
} from '../../api/drafts';
import { feedApi } from '../../api/feed';
import { toApiError, type ApiError } from '../../helpers/apiError';
import { fieldsOf, isComplete, toIdeaInput } from '../../reducers/draftRules';
import { outboxActions } from '../../reducers/outbox.reducer';
import { hasUnsentChanges } from '../../reducers/outbox.selectors';
import type {
  CommentItem,
  DraftFields,
  OutboxItem,
} from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';

const { draftSaved, draftClosed, itemSent } = outboxActions;

/** The server trims and normalizes text, so compare what it would store. */
function hasFields(idea: Idea, fields: DraftFields): boolean {
  const stored = (draft: DraftFields) =>
    newIdeaBodySchema.safeParse(toIdeaInput({ ...draft, sourceIdeaId: null }))
      .data;
  return shallowEqual(
    stored(fieldsOf(idea)),
    stored({ ...fields, teamId: fields.teamId ?? idea.teamId }),
  );
}

function alreadySubmitted(): ApiError {
  const message = t('sync.alreadySubmitted');
  return { status: 422, code: 'already_submitted', message, unmet: [] };
}

async function overwriteDraft(
  { dispatch }: SessionContext,
  idea: Idea,
  fields: DraftFields,
): Promise<Idea> {
  const data = {
    ...toIdeaInput({ ...fields, sourceIdeaId: null }),
    expectedUpdatedAt: idea.updatedAt,
  };
  try {
    return await dispatch(updateDraft(idea.id, data));
  } catch (error) {
    // Another tab of the same person wrote in between. The next try starts from its version.
    throw toApiError(error).status === 409 ? toApiError(undefined) : error;
  }
}

/**
 * Makes the server's copy equal this device's, and submits it if asked. Any part can be repeated
 * without harm. If the draft changes meanwhile, its item stays queued and this starts over.
 */
async function sendDraft(context: SessionContext, item: OutboxItem) {
  const { dispatch, getState } = context;
  const id = item.ideaId;
  const draft = getState().outbox.drafts[id];
  if (!draft || (item.kind === 'save' && !isComplete(draft.fields))) {
    dispatch(itemSent(item));
    return;
  }
  const { fields } = draft;
  const hasChanged = () =>
    !shallowEqual(getState().outbox.drafts[id]?.fields, fields);

  let idea = await dispatch(createDraft({ id, ...toIdeaInput(fields) }));
  if (!hasFields(idea, fields)) {
    if (hasChanged()) return;
    if (idea.step === 'draft')
      idea = await overwriteDraft(context, idea, fields);
    // Colleagues may be working on it by now, and an old draft must not overwrite them.
    else if (hasUnsentChanges(draft)) throw alreadySubmitted();
  }
  dispatch(draftSaved({ id, fields, updatedAt: idea.updatedAt }));

  const isStillAsked = item.id in getState().outbox.items && !hasChanged();
  if (idea.step === 'draft' && item.kind === 'submit' && isStillAsked) {
    idea = await dispatch(submitDraft(id));
  }

  if (idea.step === 'draft') {
    if (item.kind === 'save') dispatch(itemSent(item));
  } else if (!hasChanged()) {
    dispatch(
      feedApi.util.upsertQueryEntries([
        { endpointName: 'getIdea', arg: id, value: idea },
      ]),
    );
    dispatch(draftClosed({ id, how: 'submitted' }));
    dispatch(baseApi.util.invalidateTags(['Feed', 'YourTurn']));
  }
}

async function sendDiscard({ dispatch }: SessionContext, item: OutboxItem) {
  try {
    await dispatch(deleteDraft(item.ideaId));
  } catch (error) {
    // It never arrived, is gone already, or was submitted elsewhere: no draft is left to remove.
    if (![403, 404, 409, 422].includes(toApiError(error).status)) throw error;
  }
  dispatch(itemSent(item));
  dispatch(baseApi.util.invalidateTags(['Feed']));
}

async function sendComment({ dispatch }: SessionContext, item: CommentItem) {
  await dispatch(postComment(item));
  dispatch(itemSent(item));
  dispatch(
    baseApi.util.invalidateTags([{ type: 'Comments', id: item.ideaId }]),
  );
}

/** Delivers one item and takes it off the queue, or rejects with an `ApiError`. */
export function sendItem(
  context: SessionContext,
  item: OutboxItem,
): Promise<void> {
  switch (item.kind) {
    case 'comment':
      return sendComment(context, item);
    case 'discard':
      return sendDiscard(context, item);
    case 'save':
    case 'submit':
      return sendDraft(context, item);
  }
}
