import { createSelector } from '@reduxjs/toolkit';
import type { DeviceState } from '.';
import { hasUnsentChanges } from './draftRules';
import { isWithdrawal } from './outbox.items';
import { KEEPS_FAILING, type OutboxItem, type Writing } from './outbox.types';

/** `attention`: the server refused this, or something before it on the same idea. */
export type SendStatus = 'waiting' | 'sent' | 'attention';
/**
 * `local`: too incomplete for the server, so on this device only. `paused`: its Submit waits for its
 * author. `clashing`: another device changed the same field.
 */
export type DraftStatus = SendStatus | 'local' | 'paused' | 'clashing';

export const selectQueue = createSelector(
  [(state: DeviceState) => state.outbox.items],
  (items): OutboxItem[] =>
    Object.values(items).sort(
      (a, b) => a.position - b.position || a.id.localeCompare(b.id),
    ),
);

export const selectWithdrawals = createSelector([selectQueue], (queue) =>
  queue.filter(isWithdrawal),
);

const standsAlone = ({ kind }: OutboxItem) =>
  kind === 'reading' || kind === 'choice';

/**
 * Why an item is parked: its own refusal, or the first one before it on the same idea. An item that
 * the server fails on says nothing about its idea, and holds up no other. Readings and
 * choices need no order, so they neither hold up nor wait.
 */
export function refusalOf(queue: OutboxItem[], item: Writing): string | null {
  if (standsAlone(item)) return item.refusal;
  const holdsUp = (earlier: OutboxItem) =>
    !standsAlone(earlier) &&
    earlier.ideaId === item.ideaId &&
    earlier.refusal !== null &&
    earlier.refusalCode !== KEEPS_FAILING &&
    !isWithdrawal(earlier);
  return (
    queue.slice(0, queue.indexOf(item)).find(holdsUp)?.refusal ?? item.refusal
  );
}

export function selectNextItem(state: DeviceState): Writing | undefined {
  const queue = selectQueue(state);
  const awaitsPhoto = (item: Writing) =>
    item.kind === 'choice' && item.mediaId in state.uploads.items;
  return queue.find(
    (item): item is Writing =>
      !isWithdrawal(item) &&
      !awaitsPhoto(item) &&
      refusalOf(queue, item) === null,
  );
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

/** How many comments, files and readings that colleagues may be seeing wait to be removed. */
export function selectWithdrawingCount(state: DeviceState): number {
  const { drafts, closedDrafts } = state.outbox;
  const isDraft = (id: string) =>
    id in drafts || closedDrafts[id] === 'discarded';
  return selectWithdrawals(state).filter(
    ({ ideaId, refusal }) => refusal === null && !isDraft(ideaId),
  ).length;
}

/** Drafts with changes that the server lacks, and comments and readings that it has not taken. */
export function selectUnsentCount(state: DeviceState): number {
  const drafts = Object.values(state.outbox.drafts).filter(
    // The result of a fix reaches the server only with Submit.
    ({ id, fix }) => selectHasUnsentWork(state, id) || fix?.result.trim(),
  );
  const others = selectQueue(state).filter(
    ({ kind }) => kind === 'comment' || kind === 'reading',
  );
  return drafts.length + others.length;
}
