import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  blankFields,
  type CommentItem,
  type DraftFields,
  type OutboxItem,
  type OutboxState,
  type StoredDraft,
} from './outbox.types';

type Stamped<Payload> = PayloadAction<Payload & { now: number }>;
type Stored<Value> = PayloadAction<{ id: string; value: Value | undefined }>;
type DraftOnServer = { id: string; fields: DraftFields; updatedAt: string };
type CommentText = Pick<CommentItem, 'id' | 'text' | 'mentionIds'>;

const initialState: OutboxState = {
  drafts: {},
  items: {},
  sentComments: [],
  closedDrafts: {},
  closedFields: {},
  isBackingOff: false,
};

/** Later than every queued item, even if the clock was set back. */
function nextPosition(state: OutboxState, now: number): number {
  return Object.values(state.items).reduce(
    (position, item) => Math.max(position, item.position + 1),
    now,
  );
}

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

function removeDraft(state: OutboxState, id: string): void {
  const draft = state.drafts[id];
  if (draft) state.closedFields[id] = draft.fields;
  delete state.drafts[id];
}

/** Typing on in a draft that another tab or device has closed brings it back, so no word is lost. */
function openDraft(state: OutboxState, id: string, now: number): StoredDraft {
  delete state.closedDrafts[id];
  return (state.drafts[id] ??= {
    id,
    fields: state.closedFields[id] ?? blankFields,
    createdAt: new Date(now).toISOString(),
    sent: null,
  });
}

function closeDraft(
  state: OutboxState,
  id: string,
  how: 'submitted' | 'discarded',
): void {
  removeDraft(state, id);
  delete state.items[`save:${id}`];
  delete state.items[`submit:${id}`];
  state.closedDrafts[id] = how;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    draftStored(state, { payload }: Stored<StoredDraft>) {
      const { id, value } = payload;
      if (value) state.drafts[id] = value;
      else removeDraft(state, id);
      // Another tab has sent the submit that this one was waiting for.
      if (!value && state.items[`submit:${id}`])
        state.closedDrafts[id] = 'submitted';
    },
    itemStored(state, { payload }: Stored<OutboxItem>) {
      if (payload.value) state.items[payload.id] = payload.value;
      else delete state.items[payload.id];
      if (payload.value?.kind === 'discard')
        state.closedDrafts[payload.value.ideaId] = 'discarded';
    },

    draftEdited(
      state,
      { payload }: Stamped<{ id: string; changes: Partial<DraftFields> }>,
    ) {
      const { id, changes, now } = payload;
      if (state.closedDrafts[id] && Object.keys(changes).length === 0) return;
      const draft = openDraft(state, id, now);
      const fields = { ...draft.fields, ...changes };
      if (shallowEqual(fields, draft.fields)) return;
      draft.fields = fields;
      // Withdraw a queued submit, or it would publish this unfinished edit.
      delete state.items[`submit:${id}`];
      const save = state.items[`save:${id}`];
      if (save) save.refusal = null;
    },
    saveQueued(state, { payload }: Stamped<{ id: string }>) {
      queueForDraft(state, 'save', payload);
    },
    submitQueued(state, { payload }: Stamped<{ id: string }>) {
      if (state.closedDrafts[payload.id] === 'submitted') return;
      openDraft(state, payload.id, payload.now);
      delete state.items[`save:${payload.id}`];
      queueForDraft(state, 'submit', payload);
    },
    draftDiscarded(state, { payload }: Stamped<{ id: string }>) {
      closeDraft(state, payload.id, 'discarded');
      // Even a draft that was never acknowledged may have arrived.
      queueForDraft(state, 'discard', payload);
    },
    draftSaved(state, { payload }: PayloadAction<DraftOnServer>) {
      const { id, ...sent } = payload;
      const draft = state.drafts[id];
      if (draft) draft.sent = sent;
    },
    /** The server's copy, written on another device, becomes this device's. */
    draftReplacedFromServer(
      state,
      { payload }: PayloadAction<DraftOnServer & { createdAt: string }>,
    ) {
      const { id, createdAt, ...sent } = payload;
      if (state.closedDrafts[id]) return;
      state.drafts[id] = { id, createdAt, fields: sent.fields, sent };
    },
    draftClosed(
      state,
      {
        payload,
      }: PayloadAction<{ id: string; how: 'submitted' | 'discarded' }>,
    ) {
      closeDraft(state, payload.id, payload.how);
    },

    commentQueued(
      state,
      { payload }: Stamped<CommentText & { ideaId: string }>,
    ) {
      const { now, ...comment } = payload;
      state.items[comment.id] = {
        ...comment,
        kind: 'comment',
        position: nextPosition(state, now),
        refusal: null,
      };
    },
    commentEdited(state, { payload }: PayloadAction<CommentText>) {
      const item = state.items[payload.id];
      if (item?.kind !== 'comment') return;
      state.items[item.id] = { ...item, ...payload, refusal: null };
    },
    commentsShown(state, { payload }: PayloadAction<string[]>) {
      state.sentComments = state.sentComments.filter(
        ({ id }) => !payload.includes(id),
      );
    },

    itemSent(state, { payload: item }: PayloadAction<OutboxItem>) {
      delete state.items[item.id];
      if (item.kind === 'comment') state.sentComments.push(item);
    },
    itemRefused(
      state,
      { payload }: PayloadAction<{ id: string; refusal: string }>,
    ) {
      const item = state.items[payload.id];
      if (item) item.refusal = payload.refusal;
    },
    itemDiscarded(state, { payload: id }: PayloadAction<string>) {
      delete state.items[id];
    },
    ideaRetried(state, { payload: ideaId }: PayloadAction<string>) {
      for (const item of Object.values(state.items)) {
        if (item.ideaId === ideaId) item.refusal = null;
      }
    },
    backoffChanged(state, { payload }: PayloadAction<boolean>) {
      state.isBackingOff = payload;
    },
  },
});

export const outboxActions = outboxSlice.actions;
