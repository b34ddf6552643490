import type { AdvancedIdea, Idea } from '@frontline/core';
import { t } from 'i18next';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  useAdvanceIdeaMutation,
  useEditIdeaMutation,
} from '../../../api/ideas';
import { DOUBLE_TAP_MS } from '../../../constants/timing';
import {
  isTemporary,
  toApiError,
  type ApiError,
} from '../../../helpers/apiError';
import { showToast } from '../../../helpers/toast';
import { wait } from '../../../helpers/wait';
import {
  afterSaving,
  editState,
  resolved,
  without,
  withTyped,
  type Edits,
  type EditState,
  type Resolution,
} from './edits';
import type { FormErrors, FormField, FormValues } from './formValues';
import { useEdits } from './useEdits';
import { useSeenVersion, type Refetch } from './useSeenVersion';

type Action = 'save' | 'advance';

export type IdeaEditor = EditState & {
  set: <Name extends FormField>(name: Name, typed: FormValues[Name]) => void;
  discard: (names: FormField[]) => void;
  save: () => void;
  advance: () => void;
  reload: () => void;
  busy: Action | null;
  /** Why the last save or advance did not happen. */
  refusal: string | null;
  /** Repeats it, where that may help. */
  retry: (() => void) | undefined;
  isOutdated: boolean;
  /** Counts the saves, so that a form that was opened for one can close. */
  saveCount: number;
  /** The field whose two versions are being shown. */
  choosing: FormField | undefined;
  resolve: (name: FormField, choice: Resolution) => void;
  stopChoosing: () => void;
};

type Options = {
  idea: Idea;
  /** The server's first answer after the screen opened. */
  opened: Idea | undefined;
  refetch: Refetch;
  onAdvanced: (idea: AdvancedIdea) => void;
};

const messagesOf = ({ message, unmet }: ApiError) =>
  unmet.length > 0 ? unmet.map((rule) => rule.message).join('\n') : message;

/** Typing, saving and advancing. An edit is dropped only once it is saved or the person discards it. */
export function useIdeaEditor({
  idea,
  opened,
  refetch,
  onAdvanced,
}: Options): IdeaEditor {
  const [edits, updateEdits] = useEdits(idea.id);
  const { seen, accept, reload } = useSeenVersion(idea, opened, refetch);
  const [editIdea] = useEditIdeaMutation();
  const [advanceIdea] = useAdvanceIdeaMutation();
  const [busy, setBusy] = useState<Action | null>(null);
  const [failure, setFailure] = useState<{
    error: ApiError;
    action: Action;
    ideaVersion: string;
  } | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);
  const [saveCount, setSaveCount] = useState(0);
  const state = editState(idea, edits);
  // A rule that was unmet may be met by a vote or a colleague's edit.
  const ideaVersion = `${idea.updatedAt} ${idea.voting.confirmCount}`;

  async function send(action: Action, sending: Edits) {
    const { changes, errors, conflicts, heldBack, unsaved } = editState(
      idea,
      sending,
    );
    const isInvalid = Object.keys(errors).length > 0;
    const isCurrent = action === 'save' || seen.updatedAt === idea.updatedAt;
    Keyboard.dismiss();
    setFailure(null);
    setShowsErrors(isInvalid);
    setIsChoosing(isCurrent && conflicts.length > 0);
    if (isInvalid || (isCurrent && conflicts.length > 0)) return;
    if (action === 'save' && unsaved.length === 0) return;

    setBusy(action);
    const request = { ideaId: idea.id, ...changes };
    const applyReply = (reply: Idea) => {
      updateEdits((latest) =>
        afterSaving(latest, without(sending, heldBack), reply),
      );
      setSaveCount((count) => count + 1);
    };
    try {
      if (action === 'advance') {
        const reply = await advanceIdea({
          ...request,
          expectedUpdatedAt: seen.updatedAt,
        }).unwrap();
        applyReply(reply);
        onAdvanced(reply);
        // The next step's button is in the same place, and a gloved double tap must not reach it.
        await wait(DOUBLE_TAP_MS);
      } else {
        // No field has changed between the start of its edit and this version, or it would be a conflict.
        const reply = await editIdea({
          ...request,
          expectedUpdatedAt: idea.updatedAt,
        }).unwrap();
        applyReply(reply);
        showToast(
          t(
            reply.step === 'verify' && 'verifyResult' in changes
              ? 'idea.sentToPeers'
              : 'idea.saved',
          ),
        );
      }
    } catch (thrown) {
      const error = toApiError(thrown);
      const latest =
        error.code === 'edit_conflict' ? (await refetch()).data : undefined;
      if (latest && editState(latest, sending).conflicts.length > 0)
        setIsChoosing(true);
      else setFailure({ error, action, ideaVersion });
    }
    setBusy(null);
  }

  const error =
    failure &&
    (failure.error.status !== 422 || failure.ideaVersion === ideaVersion)
      ? failure.error
      : null;
  const isOutdated = error?.code === 'idea_updated';
  const errors: FormErrors = showsErrors ? state.errors : {};
  const unmet = Object.fromEntries(
    error?.unmet.map(({ code, message }) => [code, message]) ?? [],
  );

  return {
    ...state,
    errors: { ...unmet, ...errors },
    busy,
    saveCount,
    isOutdated,
    refusal: Object.values(errors)[0] ?? (error && messagesOf(error)),
    retry:
      failure && isTemporary(failure.error)
        ? () => void send(failure.action, edits)
        : undefined,
    choosing: isChoosing ? state.conflicts[0] : undefined,
    set: (name, typed) => {
      updateEdits((latest) => withTyped(latest, idea, name, typed));
      if (!isOutdated) setFailure(null);
      // Whoever writes in the form of a new step has seen that the idea moved.
      if (seen.step !== idea.step && state.unsaved.length === 0) accept();
    },
    discard: (names) => {
      updateEdits((latest) => without(latest, names));
      setFailure(null);
    },
    save: () => void send('save', edits),
    advance: () => void send('advance', edits),
    reload: async () => {
      if (!(await reload())) return;
      setFailure(null);
      showToast(t('idea.reloaded'), 'info');
    },
    resolve: (name, choice) => {
      accept();
      void send(
        'save',
        updateEdits((latest) => resolved(latest, idea, name, choice)),
      );
    },
    stopChoosing: () => setIsChoosing(false),
  };
}
