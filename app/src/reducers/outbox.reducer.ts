import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { draftReducers } from './outbox.drafts';
import {
  applyWithdrawal,
  isWithdrawal,
  nextPosition,
  unpark,
  type Stamped,
  type Stored,
} from './outbox.items';
import {
  KEEPS_FAILING,
  type ChoiceItem,
  type CommentItem,
  type OutboxItem,
  type OutboxState,
  type ReadingItem,
} from './outbox.types';

type CommentText = Pick<CommentItem, 'id' | 'text' | 'mentionIds'>;
type Unqueued<Item> = Omit<
  Item,
  'kind' | 'position' | 'refusal' | 'refusalCode'
>;
type Target = { id: string; ideaId: string; reason?: string };

const initialState: OutboxState = {
  drafts: {},
  items: {},
  sentComments: [],
  closedDrafts: {},
  closedFields: {},
  movedDrafts: {},
  withdrawnIds: {},
  isBackingOff: false,
};

/** The same whether the thing is waiting, on its way or on the server: the device cannot always tell. */
function withdraw(
  state: OutboxState,
  kind: 'deleteComment' | 'deleteMedia' | 'deleteReading',
  { id: targetId, now, ...target }: Target & { now: number },
): void {
  const id = `${kind}:${targetId}`;
  const item = {
    ...target,
    id,
    kind,
    targetId,
    position: nextPosition(state, now),
    refusal: null,
  };
  state.items[id] = item;
  applyWithdrawal(state, item);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    ...draftReducers,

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
    /** One that has just been sent goes back into the queue. */
    commentEdited(state, { payload }: PayloadAction<CommentText>) {
      const item =
        state.items[payload.id] ??
        state.sentComments.find(({ id }) => id === payload.id);
      if (item?.kind !== 'comment') return;
      const earlierTexts = [...(item.earlierTexts ?? []), item.text];
      const edited = { ...item, ...payload, earlierTexts };
      unpark(edited);
      state.items[item.id] = edited;
      state.sentComments = state.sentComments.filter(
        ({ id }) => id !== item.id,
      );
    },
    /** The author is told what another device made of the comment, and may now replace that. */
    otherTextShown(
      state,
      { payload }: PayloadAction<{ id: string; text: string }>,
    ) {
      const item = state.items[payload.id];
      if (item?.kind === 'comment') item.earlierTexts?.push(payload.text);
    },
    commentSent(state, { payload: sent }: PayloadAction<CommentItem>) {
      const item = state.items[sent.id];
      if (item?.kind !== 'comment' || item.text !== sent.text) return;
      delete state.items[item.id];
      state.sentComments.push(item);
    },
    commentsListed(state, { payload }: PayloadAction<string[]>) {
      state.sentComments = state.sentComments.filter(
        ({ id }) => !payload.includes(id),
      );
    },

    commentWithdrawn(state, { payload }: Stamped<Target>) {
      withdraw(state, 'deleteComment', payload);
    },
    mediaWithdrawn(state, { payload }: Stamped<Target>) {
      // No file is sent before its draft has been acknowledged.
      if (state.drafts[payload.ideaId]?.sent === null)
        state.withdrawnIds[payload.id] = true;
      else withdraw(state, 'deleteMedia', payload);
    },

    readingQueued(state, { payload }: Stamped<Unqueued<ReadingItem>>) {
      const { now, ...reading } = payload;
      state.items[reading.id] = {
        ...reading,
        kind: 'reading',
        position: nextPosition(state, now),
        refusal: null,
      };
    },
    readingWithdrawn(state, { payload }: Stamped<Target>) {
      withdraw(state, 'deleteReading', payload);
    },
    pictureChosen(
      state,
      { payload }: Stamped<Omit<Unqueued<ChoiceItem>, 'id'>>,
    ) {
      const { now, ...choice } = payload;
      const id = `${choice.side}:${choice.ideaId}`;
      const position = nextPosition(state, now);
      state.items[id] = {
        ...choice,
        id,
        kind: 'choice',
        position,
        refusal: null,
      };
    },

    itemStored(state, { payload: { id, value } }: Stored<OutboxItem>) {
      if (value && !(id in state.withdrawnIds)) state.items[id] = value;
      else delete state.items[id];
      if (value && isWithdrawal(value)) applyWithdrawal(state, value);
    },
    itemRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.items[id];
    },
    itemRefused(
      state,
      { payload }: PayloadAction<{ id: string; code: string; message: string }>,
    ) {
      const item = state.items[payload.id];
      if (!item) return;
      item.refusal = payload.message;
      item.refusalCode = payload.code;
      if (isWithdrawal(item)) applyWithdrawal(state, item);
    },
    ideaRetried(state, { payload: ideaId }: PayloadAction<string>) {
      for (const item of Object.values(state.items)) {
        if (item.ideaId === ideaId && !isWithdrawal(item)) unpark(item);
      }
    },
    failingItemsRetried(state) {
      for (const item of Object.values(state.items)) {
        if (item.refusalCode === KEEPS_FAILING) unpark(item);
      }
    },
    backoffChanged(state, { payload }: PayloadAction<boolean>) {
      state.isBackingOff = payload;
    },
  },
});

export const outboxActions = outboxSlice.actions;
