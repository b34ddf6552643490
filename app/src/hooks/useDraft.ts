import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../effects/effect';
import { isComplete } from '../reducers/draftRules';
import { outboxActions } from '../reducers/outbox.reducer';
import {
  hasUnsentChanges,
  selectDraftItem,
  type DraftStatus,
} from '../reducers/outbox.selectors';
import { blankFields, type DraftFields } from '../reducers/outbox.types';
import { useAppSelector } from './useStore';

const { draftDiscarded, draftEdited, ideaRetried, submitQueued } =
  outboxActions;

export type SubmitOutcome = 'submitted' | 'waiting' | 'attention';

type DraftActions = {
  /** Call on each keystroke. The first call creates the draft; a change withdraws a queued submit. */
  save: (changes: Partial<DraftFields>) => void;
  /** Queues the submit, and resolves once it has arrived, was refused or has to wait. */
  submit: () => Promise<SubmitOutcome>;
  retry: () => void;
  discard: () => void;
};

export type Draft = DraftActions & {
  /** False before the first `save`, and after a submit or a discard. */
  exists: boolean;
  fields: DraftFields;
  status: DraftStatus;
  /** Submit was pressed, and the server has not taken it yet. */
  isSubmitQueued: boolean;
  /** The server's reason, while the status is `attention`. */
  refusal: string | null;
};

function selectStatus(state: RootState, id: string): DraftStatus {
  const draft = state.outbox.drafts[id];
  const item = selectDraftItem(state, id);
  if (item?.refusal) return 'attention';
  if (!draft || !isComplete(draft.fields)) return 'local';
  return item || hasUnsentChanges(draft) ? 'waiting' : 'sent';
}

function selectOutcome(state: RootState, id: string): SubmitOutcome | null {
  if (state.outbox.closedDrafts[id] === 'submitted') return 'submitted';
  const item = selectDraftItem(state, id);
  if (item?.refusal) return 'attention';
  const isSending =
    item?.kind === 'submit' &&
    state.connection.online &&
    !state.outbox.isBackingOff;
  return isSending ? null : 'waiting';
}

/** One draft on this device. A new one needs only an id from `newId`. */
export function useDraft(id: string): Draft {
  const store = useStore<RootState>();
  const draft = useAppSelector((state) => state.outbox.drafts[id]);
  const item = useAppSelector((state) => selectDraftItem(state, id));
  const status = useAppSelector((state) => selectStatus(state, id));

  const actions = useMemo<DraftActions>(
    () => ({
      save: (changes) =>
        store.dispatch(draftEdited({ id, changes, now: Date.now() })),
      retry: () => store.dispatch(ideaRetried(id)),
      discard: () => store.dispatch(draftDiscarded({ id, now: Date.now() })),
      submit: () =>
        new Promise((resolve) => {
          store.dispatch(submitQueued({ id, now: Date.now() }));
          const unsubscribe = store.subscribe(check);
          function check() {
            const outcome = selectOutcome(store.getState(), id);
            if (!outcome) return;
            unsubscribe();
            resolve(outcome);
          }
          check();
        }),
    }),
    [store, id],
  );

  return {
    ...actions,
    exists: draft !== undefined,
    fields: draft?.fields ?? blankFields,
    status,
    isSubmitQueued: item?.kind === 'submit',
    refusal: item?.refusal ?? null,
  };
}
