import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { DeviceState } from '.';
import type { OutboxItem, StoredDraft } from './outbox.types';

/** `attention`: the server refused this, or something before it on the same idea. */
export type SendStatus = 'waiting' | 'sent' | 'attention';
/** `local`: too incomplete for the server, so on this device only. */
export type DraftStatus = SendStatus | 'local';

export const selectQueue = createSelector(
  [(state: DeviceState) => state.outbox.items],
  (items): OutboxItem[] =>
    Object.values(items).sort(
      (a, b) => a.position - b.position || a.id.localeCompare(b.id),
    ),
);

/** Why an item is parked: its own refusal, or the first one before it on the same idea. */
export function refusalOf(
  queue: OutboxItem[],
  item: OutboxItem,
): string | null {
  const upToItem = queue.slice(0, queue.indexOf(item) + 1);
  return (
    upToItem.find(
      ({ ideaId, refusal }) => ideaId === item.ideaId && refusal !== null,
    )?.refusal ?? null
  );
}

export function selectNextItem(state: DeviceState): OutboxItem | undefined {
  const queue = selectQueue(state);
  return queue.find((item) => refusalOf(queue, item) === null);
}

export function hasUnsentChanges({ fields, sent }: StoredDraft): boolean {
  return !shallowEqual(fields, sent?.fields);
}

/** The item that will carry this draft to the server. */
export function selectDraftItem(
  { outbox }: DeviceState,
  id: string,
): OutboxItem | undefined {
  return outbox.items[`submit:${id}`] ?? outbox.items[`save:${id}`];
}

export function selectHasUnsentWork(state: DeviceState, id: string): boolean {
  const draft = state.outbox.drafts[id];
  if (!draft) return false;
  return hasUnsentChanges(draft) || selectDraftItem(state, id) !== undefined;
}

/** Whether the server has this idea, so that files can be attached to it. */
export function selectIsOnServer({ outbox }: DeviceState, id: string): boolean {
  const draft = outbox.drafts[id];
  return draft ? draft.sent !== null : outbox.closedDrafts[id] !== 'discarded';
}

/** Drafts with changes that the server lacks, and comments that it has not taken. */
export function selectUnsentCount(state: DeviceState): number {
  const drafts = Object.keys(state.outbox.drafts).filter((id) =>
    selectHasUnsentWork(state, id),
  );
  const comments = selectQueue(state).filter(({ kind }) => kind === 'comment');
  return drafts.length + comments.length;
}
