import {
  checklist,
  CONFIRMS_NEEDED,
  type AdvancedIdea,
  type Idea,
} from '@frontline/core';
import { t } from 'i18next';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Resolutions } from '../../../components/TwoVersions';
import {
  isTemporary,
  toApiError,
  type ApiError,
} from '../../../helpers/apiError';
import { showToast } from '../../../helpers/toast';
import {
  afterSaving,
  editState,
  isResultDue,
  resolved,
  without,
  withTyped,
  type Edits,
  type EditState,
} from './edits';
import {
  hasResult,
  type FormErrors,
  type FormField,
  type FormValues,
} from './formValues';
import { markedAsRefused, markedAsSent } from './unanswered';
import { useIdeaWrites } from './useIdeaWrites';
import { useSeenVersion, type Refetch } from './useSeenVersion';
import { useSettledEdits } from './useSettledEdits';

type Action = 'save' | 'send' | 'advance';

export type IdeaEditor = EditState & {
  set: <Name extends FormField>(name: Name, typed: FormValues[Name]) => void;
  discard: (names: FormField[]) => void;
  save: () => void;
  /** Saves, and asks peers to verify the result. */
  sendResult: () => void;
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
  /** The two versions of each field in `conflicts` are being shown. */
  isChoosing: boolean;
  withBothKept: (name: FormField) => FormValues;
  resolve: (choices: Resolutions<FormField>) => void;
  stopChoosing: () => void;
};

type Failure = {
  error: ApiError;
  action: Action;
  step: Idea['step'];
  ideaVersion: string;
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

/** What the form lacks for there to be anything to send, in the server's own words. */
const noResult = (): FormErrors =>
  Object.fromEntries(
    checklist('verify', {}, CONFIRMS_NEEDED)
      .filter(({ met }) => !met)
      .map(({ code, message }) => [code, message]),
  );

function newsOf(action: Action, before: Idea, reply: Idea): string {
  if (reply.step !== 'verify') return t('idea.saved');
  if (reply.verifyResult === null && before.verifyResult !== null)
    return t('idea.resultRemoved');
  const isAsking =
    action === 'send' && !reply.sentBack && !reply.voting.tooFewVerifiers;
  return t(isAsking ? 'idea.sentToPeers' : 'idea.saved');
}

/** Typing, saving and advancing. An edit is dropped only once it is saved or the person discards it. */
export function useIdeaEditor({
  idea,
  opened,
  refetch,
  onAdvanced,
}: Options): IdeaEditor {
  const { edits, updateEdits, settle } = useSettledEdits(idea);
  const { seen, accept, reload } = useSeenVersion(idea, opened, refetch);
  const writes = useIdeaWrites();
  const [busy, setBusy] = useState<Action | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [invalid, setInvalid] = useState<Action | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const [saveCount, setSaveCount] = useState(0);
  const state = editState(idea, edits);
  // A rule that was unmet may be met by a vote or a colleague's edit.
  const ideaVersion = `${idea.updatedAt} ${idea.voting.confirmCount}`;

  function isStillTrue({ error, action, ...at }: Failure): boolean {
    if (error.status === 422) return at.ideaVersion === ideaVersion;
    if (!isTemporary(error)) return true;
    // A live update can show that a request without a reply did arrive.
    if (action === 'advance') return at.step === idea.step;
    return state.unsaved.length > 0 || (action === 'send' && idea.sentBack);
  }

  async function send(action: Action, sending: Edits, over = idea) {
    const { changes, errors, conflicts, heldBack, unsaved, values } = editState(
      over,
      sending,
    );
    const isInvalid =
      Object.keys(errors).length > 0 ||
      (action === 'send' && !hasResult(values));
    const isCurrent = action !== 'advance' || seen.updatedAt === idea.updatedAt;
    Keyboard.dismiss();
    setFailure(null);
    setInvalid(isInvalid ? action : null);
    setIsChoosing(isCurrent && conflicts.length > 0);
    if (isInvalid || (isCurrent && conflicts.length > 0)) return;
    if (action === 'save' && unsaved.length === 0) return;

    setBusy(action);
    updateEdits((latest) => markedAsSent(latest, unsaved, over));
    const applyReply = (reply: Idea) => {
      updateEdits((latest) =>
        afterSaving(latest, without(sending, heldBack), reply),
      );
      setSaveCount((count) => count + 1);
    };
    try {
      if (action === 'advance') {
        const { reply, isAnswered } = await writes.advance(over, {
          ...changes,
          expectedUpdatedAt: seen.updatedAt,
        });
        if (isAnswered) applyReply(reply);
        else await settle(reply);
        onAdvanced(reply);
      } else {
        const reply = await (
          action === 'send' ? writes.sendResult : writes.save
        )(over, sending);
        applyReply(reply);
        showToast(newsOf(action, over, reply));
      }
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!isTemporary(error))
        updateEdits((latest) => markedAsRefused(latest, sending));
      const newer =
        error.code === 'edit_conflict' ? (await refetch()).data : undefined;
      // What was in the way may be the writer's own earlier try.
      if (newer && newer.updatedAt !== over.updatedAt)
        await send(
          action === 'send' ? action : 'save',
          await settle(newer),
          newer,
        );
      else setFailure({ error, action, step: over.step, ideaVersion });
    }
    setBusy(null);
  }

  const error = failure && isStillTrue(failure) ? failure.error : null;
  const isOutdated = error?.code === 'idea_updated';
  const lacksResult =
    invalid === 'send' && idea.step === 'verify' && !hasResult(state.values);
  const errors: FormErrors = {
    ...(invalid && state.errors),
    ...(lacksResult && noResult()),
  };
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
      failure && error && isTemporary(error)
        ? () => void send(failure.action, edits)
        : undefined,
    isChoosing: isChoosing && state.conflicts.length > 0,
    withBothKept: (name) =>
      editState(idea, resolved(edits, idea, name, 'both')).values,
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
    sendResult: () => void send('send', edits),
    advance: () => void send('advance', edits),
    reload: async () => {
      if (!(await reload())) return;
      setFailure(null);
      showToast(t('idea.reloaded'), 'info');
    },
    resolve: (choices) => {
      accept();
      void send(
        isResultDue(idea, state) ? 'send' : 'save',
        updateEdits((latest) =>
          state.conflicts.reduce(
            (chosen, name) =>
              resolved(chosen, idea, name, choices[name] ?? 'mine'),
            latest,
          ),
        ),
      );
    },
    stopChoosing: () => setIsChoosing(false),
  };
}
