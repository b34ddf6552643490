import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../effects/effect';
import {
  clashingFields,
  hasUnsentChanges,
  isComplete,
  type Fix,
} from '../reducers/draftRules';
import { currentDraftId } from '../reducers/outbox.items';
import { outboxActions } from '../reducers/outbox.reducer';
import {
  selectDraftItem,
  type DraftStatus,
} from '../reducers/outbox.selectors';
import {
  blankFields,
  type DraftField,
  type DraftFields,
  type StoredDraft,
  type SubmitPause,
} from '../reducers/outbox.types';
import { useAppSelector } from './useStore';

const {
  clashSettled,
  draftDiscarded,
  draftEdited,
  fixEdited,
  ideaRetried,
  submitCancelled,
  submitQueued,
} = outboxActions;

export type SubmitOutcome = 'submitted' | 'waiting' | 'attention';

type DraftActions = {
  /** Call on each keystroke. The first call creates the draft; a change pauses a queued submit. */
  save: (changes: Partial<DraftFields>) => void;
  /** Marks the draft as a change that is made already, which Submit takes on to Verify. */
  saveFix: (fix: Fix | undefined) => void;
  /** Queues the submit, and resolves once it has arrived, was refused or has to wait. */
  submit: () => Promise<SubmitOutcome>;
  cancelSubmit: () => void;
  settle: (field: DraftField, value: string) => void;
  retry: () => void;
  discard: () => void;
};

/** A field that another device changed too, and the text that both began from. */
export type Clash = {
  field: DraftField;
  original: string;
  theirs: string;
  mine: string;
};

export type Draft = DraftActions & {
  /** It changes if the draft is written on after another device has discarded it. */
  id: string;
  /** False before the first `save`, and after a submit or a discard. */
  exists: boolean;
  fields: DraftFields;
  fix: Fix | undefined;
  status: DraftStatus;
  /** Submit was pressed, and the server has not taken it yet. */
  isSubmitQueued: boolean;
  /** It has become an idea since this form was opened. */
  isSubmitted: boolean;
  submitPause: SubmitPause | undefined;
  clashes: Clash[];
  /** The server's reason, while the status is `attention`. */
  refusal: string | null;
};

function selectStatus(state: RootState, id: string): DraftStatus {
  const draft = state.outbox.drafts[id];
  const item = selectDraftItem(state, id);
  if (item?.refusal) return 'attention';
  if (draft && clashingFields(draft).length > 0) return 'clashing';
  if (draft?.submitPause) return 'paused';
  if (!draft || !isComplete(draft.fields)) return 'local';
  return item || hasUnsentChanges(draft) ? 'waiting' : 'sent';
}

function selectOutcome(state: RootState, formId: string): SubmitOutcome | null {
  const id = currentDraftId(state.outbox, formId);
  if (state.outbox.closedDrafts[id] === 'submitted') return 'submitted';
  const item = selectDraftItem(state, id);
  if (item?.kind !== 'submit' || item.refusal) return 'attention';
  const isSending = state.connection.online && !state.outbox.isBackingOff;
  return isSending ? null : 'waiting';
}

function clashesOf(draft: StoredDraft): Clash[] {
  return clashingFields(draft).map((field) => ({
    field,
    original: draft.clashes?.[field] ?? '',
    theirs: draft.sent?.fields[field] ?? '',
    mine: draft.fields[field] ?? '',
  }));
}

/** One draft on this device. A new one needs only an id from `newId`. */
export function useDraft(formId: string): Draft {
  const store = useStore<RootState>();
  const id = useAppSelector((state) => currentDraftId(state.outbox, formId));
  const draft = useAppSelector((state) => state.outbox.drafts[id]);
  const closedFields = useAppSelector((state) => state.outbox.closedFields[id]);
  const isSubmitted = useAppSelector(
    (state) => state.outbox.closedDrafts[id] === 'submitted',
  );
  const item = useAppSelector((state) => selectDraftItem(state, id));
  const status = useAppSelector((state) => selectStatus(state, id));

  const actions = useMemo<DraftActions>(
    () => ({
      save: (changes) =>
        store.dispatch(draftEdited({ id, changes, now: Date.now() })),
      saveFix: (fix) => store.dispatch(fixEdited({ id, fix, now: Date.now() })),
      settle: (field, value) =>
        store.dispatch(clashSettled({ id, field, value })),
      retry: () => store.dispatch(ideaRetried(id)),
      discard: () => store.dispatch(draftDiscarded({ id, now: Date.now() })),
      cancelSubmit: () =>
        store.dispatch(submitCancelled({ id, now: Date.now() })),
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
    id,
    exists: draft !== undefined,
    fields: draft?.fields ?? closedFields ?? blankFields,
    fix: draft?.fix,
    status,
    isSubmitQueued: item?.kind === 'submit',
    isSubmitted,
    submitPause: draft?.submitPause,
    clashes: draft ? clashesOf(draft) : [],
    refusal: item?.refusal ?? null,
  };
}
