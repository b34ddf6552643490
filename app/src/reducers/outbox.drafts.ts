import type { PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { mergeDraft, type ServerVersion } from './draftMerge';
import { clashingFields, successorOf, type Fix } from './draftRules';
import {
  closeDraft,
  currentDraftId,
  nextPosition,
  removeDraft,
  type Stamped,
  type Stored,
} from './outbox.items';
import {
  ALREADY_SUBMITTED,
  blankFields,
  type DraftField,
  type DraftFields,
  type OutboxState,
  type StoredDraft,
  type SubmitPause,
} from './outbox.types';

type About<Payload> = PayloadAction<Payload & { id: string }>;

/** A draft has at most one item of each kind, which sends whatever the draft holds by then. */
function queueForDraft(
  state: OutboxState,
  kind: 'save' | 'submit' | 'discard',
  { id: ideaId, now }: { id: string; now: number },
): void {
  const id = `${kind}:${ideaId}`;
  const position = state.items[id]?.position ?? nextPosition(state, now);
  state.items[id] = { id, kind, ideaId, position, refusal: null };
}

/** Typing on in a draft that another tab or device has closed brings it back, so no word is lost. */
function openDraft(
  state: OutboxState,
  formId: string,
  now: number,
): StoredDraft {
  let id = currentDraftId(state, formId);
  const fields = state.closedFields[id] ?? blankFields;
  while (state.closedDrafts[id] === 'discarded')
    id = state.movedDrafts[id] = successorOf(id);
  delete state.closedDrafts[id];
  // The server has what a draft held when it was submitted, so only what is typed next is a change.
  const sent = id in state.closedFields ? { fields, updatedAt: '' } : null;
  return (state.drafts[id] ??= {
    id,
    fields,
    createdAt: new Date(now).toISOString(),
    sent,
  });
}

/** A Submit stands for the text that its author saw. Once that changes, it waits for them. */
function pauseSubmit(
  state: OutboxState,
  draft: StoredDraft,
  why: SubmitPause,
): void {
  const id = `submit:${draft.id}`;
  if (id in state.items || draft.submitPause) draft.submitPause = why;
  delete state.items[id];
}

/** The outbox's reducers for drafts. */
export const draftReducers = {
  draftStored(state: OutboxState, { payload }: Stored<StoredDraft>): void {
    const { id, value } = payload;
    if (value) state.drafts[id] = value;
    else removeDraft(state, id);
    // Another tab has sent the submit that this one was waiting for.
    if (!value && state.items[`submit:${id}`])
      state.closedDrafts[id] = 'submitted';
  },
  draftEdited(
    state: OutboxState,
    { payload }: Stamped<{ id: string; changes: Partial<DraftFields> }>,
  ): void {
    const { id, changes, now } = payload;
    const isSubmitted =
      state.closedDrafts[currentDraftId(state, id)] === 'submitted';
    if (isSubmitted && Object.keys(changes).length === 0) return;
    const draft = openDraft(state, id, now);
    const fields = { ...draft.fields, ...changes };
    if (shallowEqual(fields, draft.fields)) return;
    draft.fields = fields;
    pauseSubmit(state, draft, 'edited');
    const save = state.items[`save:${draft.id}`];
    // A refused save is queued anew when typing pauses, unless no edit can mend it.
    if (save?.refusal && save.refusalCode !== ALREADY_SUBMITTED)
      delete state.items[save.id];
  },
  fixEdited(
    state: OutboxState,
    {
      payload: { id, fix, now },
    }: Stamped<{ id: string; fix: Fix | undefined }>,
  ): void {
    const draft = openDraft(state, id, now);
    if (shallowEqual(fix, draft.fix)) return;
    draft.fix = fix;
    pauseSubmit(state, draft, 'edited');
  },
  clashSettled(
    state: OutboxState,
    { payload }: About<{ field: DraftField; value: string }>,
  ): void {
    const draft = state.drafts[payload.id];
    if (!draft) return;
    draft.fields[payload.field] = payload.value;
    delete draft.clashes?.[payload.field];
  },
  saveQueued(state: OutboxState, { payload }: Stamped<{ id: string }>): void {
    queueForDraft(state, 'save', payload);
  },
  submitQueued(
    state: OutboxState,
    { payload: { id, now } }: Stamped<{ id: string }>,
  ): void {
    if (state.closedDrafts[currentDraftId(state, id)] === 'submitted') return;
    const draft = openDraft(state, id, now);
    if (clashingFields(draft).length > 0) return;
    delete draft.submitPause;
    delete state.items[`save:${draft.id}`];
    queueForDraft(state, 'submit', { id: draft.id, now });
  },
  submitCancelled(
    state: OutboxState,
    { payload }: Stamped<{ id: string }>,
  ): void {
    const draft = state.drafts[payload.id];
    if (!draft) return;
    delete draft.submitPause;
    delete state.items[`submit:${draft.id}`];
    // The Submit may have arrived all the same, and a save finds that out.
    queueForDraft(state, 'save', payload);
  },
  draftDiscarded(
    state: OutboxState,
    { payload }: Stamped<{ id: string }>,
  ): void {
    const { id } = payload;
    const item = state.items[`submit:${id}`] ?? state.items[`save:${id}`];
    if (item?.refusalCode === ALREADY_SUBMITTED)
      return closeDraft(state, id, 'submitted');
    closeDraft(state, id, 'discarded');
    // Even a draft that was never acknowledged may have arrived.
    queueForDraft(state, 'discard', payload);
  },

  draftSending(
    state: OutboxState,
    { payload: { id, fields } }: About<{ fields: DraftFields }>,
  ): void {
    const draft = state.drafts[id];
    if (
      !draft ||
      draft.unanswered?.some((version) => shallowEqual(version, fields))
    )
      return;
    (draft.unanswered ??= []).push(fields);
  },
  draftCompared(
    state: OutboxState,
    { payload: { id, ...version } }: About<ServerVersion>,
  ): void {
    const before = state.drafts[id];
    if (!before) return;
    const { draft, isNews } = mergeDraft(before, version);
    if (isNews) pauseSubmit(state, draft, 'changedElsewhere');
    state.drafts[id] = draft;
  },
  /** The server's copy, written on another device, becomes this device's. */
  draftReplacedFromServer(
    state: OutboxState,
    { payload }: About<ServerVersion & { createdAt: string }>,
  ): void {
    const { id, createdAt, ...sent } = payload;
    if (state.closedDrafts[id]) return;
    const submitPause = state.drafts[id]?.submitPause && 'changedElsewhere';
    state.drafts[id] = {
      id,
      createdAt,
      fields: sent.fields,
      sent,
      submitPause,
      fix: state.drafts[id]?.fix,
    };
  },
  /** Another device has discarded this draft, and what was typed here goes on under a new id. */
  draftMoved(
    state: OutboxState,
    { payload: oldId }: PayloadAction<string>,
  ): void {
    const draft = state.drafts[oldId];
    if (!draft) return;
    pauseSubmit(state, draft, 'discardedElsewhere');
    const { fields, createdAt, submitPause, fix } = draft;
    const id = successorOf(oldId);
    closeDraft(state, oldId, 'discarded');
    state.movedDrafts[oldId] = id;
    delete state.closedDrafts[id];
    state.drafts[id] = { id, fields, createdAt, submitPause, fix, sent: null };
  },
  draftClosed(
    state: OutboxState,
    { payload }: About<{ how: 'submitted' | 'discarded' }>,
  ): void {
    closeDraft(state, payload.id, payload.how);
  },
};
