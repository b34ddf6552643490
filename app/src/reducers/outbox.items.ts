import type { PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem, OutboxState, Withdrawal } from './outbox.types';

export type Stamped<Payload> = PayloadAction<Payload & { now: number }>;
export type Stored<Value> = PayloadAction<{
  id: string;
  value: Value | undefined;
}>;

export function isWithdrawal(item: OutboxItem): item is Withdrawal {
  return item.kind === 'discard' || 'targetId' in item;
}

/** Later than every queued item, even if the clock was set back. */
export function nextPosition(state: OutboxState, now: number): number {
  return Object.values(state.items).reduce(
    (position, item) => Math.max(position, item.position + 1),
    now,
  );
}

export function unpark(item: OutboxItem): void {
  item.refusal = null;
  delete item.refusalCode;
}

/** The id that a draft has by now, for a form that was opened before the draft moved. */
export function currentDraftId(state: OutboxState, id: string): string {
  const moved = state.movedDrafts[id];
  return moved === undefined ? id : currentDraftId(state, moved);
}

export function removeDraft(state: OutboxState, id: string): void {
  const draft = state.drafts[id];
  if (draft) state.closedFields[id] = draft.fields;
  delete state.drafts[id];
}

export function closeDraft(
  state: OutboxState,
  id: string,
  how: 'submitted' | 'discarded',
): void {
  removeDraft(state, id);
  delete state.items[`save:${id}`];
  delete state.items[`submit:${id}`];
  state.closedDrafts[id] = how;
}

/** Hides what a withdrawal takes back, or shows it again if the server has refused. */
export function applyWithdrawal(state: OutboxState, item: Withdrawal): void {
  const stands = item.refusal === null;
  if (item.kind === 'discard') {
    if (stands) closeDraft(state, item.ideaId, 'discarded');
    else delete state.closedDrafts[item.ideaId];
  } else if (stands) {
    state.withdrawnIds[item.targetId] = true;
    state.sentComments = state.sentComments.filter(
      ({ id }) => id !== item.targetId,
    );
    delete state.items[item.targetId];
  } else {
    delete state.withdrawnIds[item.targetId];
  }
}
