import { waitFor } from '@testing-library/react-native';
import { queueUpload } from '../../src/effects/uploads/queueUpload';
import { newId } from '../../src/helpers/newId';
import { outboxActions } from '../../src/reducers/outbox.reducer';
import {
  selectQueue,
  selectUnsentCount,
} from '../../src/reducers/outbox.selectors';
import type { DraftFields } from '../../src/reducers/outbox.types';
import { selectUploads } from '../../src/reducers/uploads.selectors';
import type { AppStore } from '../../src/store';
import { cachedPhoto } from './phoneFiles';

export function comment(store: AppStore, ideaId: string, text: string) {
  const id = newId();
  store.dispatch(
    outboxActions.commentQueued({
      id,
      ideaId,
      text,
      mentionIds: [],
      now: Date.now(),
    }),
  );
  return id;
}

export function typeDraft(
  store: AppStore,
  changes: Partial<DraftFields>,
  id = newId(),
) {
  store.dispatch(outboxActions.draftEdited({ id, changes, now: Date.now() }));
  return id;
}

export function submitDraft(store: AppStore, id: string) {
  store.dispatch(outboxActions.submitQueued({ id, now: Date.now() }));
}

export async function attachPhoto(
  store: AppStore,
  ideaId: string,
  { isDraft = false } = {},
) {
  const photo = {
    kind: 'photo',
    uri: await cachedPhoto(),
    mimeType: 'image/jpeg',
    durationSeconds: null,
    caption: '',
  } as const;
  await store.dispatch(queueUpload({ ideaId, step: 'relate', isDraft }, photo));
  return selectUploads(store.getState()).at(-1)!.id;
}

export const queueOf = (store: AppStore) => selectQueue(store.getState());

export const allSent = (store: AppStore) =>
  waitFor(() => {
    expect(queueOf(store)).toEqual([]);
    expect(selectUnsentCount(store.getState())).toBe(0);
  });
