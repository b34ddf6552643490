import {
  commentEditBodySchema,
  TEXT_LIMITS,
  textLength,
  type Idea,
  type Person,
} from '@frontline/core';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { TextField, type TextInputRef } from '../../../components/TextField';
import { errorMessage } from '../../../helpers/errorMessage';
import { useSavedFields } from '../../../hooks/useSavedFields';
import { spacing } from '../../../theme';
import {
  completeMention,
  directionOf,
  idsMentionedIn,
  mentionOf,
  queryAfterEdit,
  splitAtMentions,
  type Mentioned,
  type MentionQuery,
} from './mentions';
import { MentionSuggestions } from './MentionSuggestions';

const COUNT_FROM = TEXT_LIMITS.comment * 0.9;

export type ComposerRef = { replyTo: (person: Person) => void };

type Props = {
  /** The idea's id for a new comment, otherwise the comment's. What is typed is kept under it. */
  id: string;
  people: Idea['people'];
  /** Throws to keep the text and show why. */
  onSubmit: (text: string, mentionIds: string[]) => unknown;
  editing?: { text: string; mentioned: Mentioned; onClose: () => void };
  attachButton?: ReactElement;
  /** Sent when nothing is typed. Given while there are files, which say enough. */
  inPlaceOfText?: string;
  ref?: Ref<ComposerRef>;
};

export function Composer({
  id,
  people,
  onSubmit,
  editing,
  attachButton,
  inPlaceOfText,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInputRef>(null);
  const [saved, save] = useSavedFields(`comment:${id}`);
  const { text = '', ...mentioned } = saved ?? {
    ...editing?.mentioned,
    text: editing?.text,
  };
  const [query, setQuery] = useState<MentionQuery>();
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const length = textLength(text);

  function type(next: string) {
    save(next || editing ? { ...mentioned, text: next } : undefined);
    const typing = queryAfterEdit(text, next);
    const isFinished = Object.values(mentioned).some((name) =>
      typing?.words.startsWith(`${name} `),
    );
    setQuery(isFinished ? undefined : typing);
    setError(undefined);
  }

  function mention(person: Person, next: string) {
    save({ ...mentioned, [person.id]: person.displayName, text: next });
    setQuery(undefined);
    input.current?.focus();
  }

  const followedBy = (addition: string) =>
    `${text}${/\S$/.test(text) ? ' ' : ''}${addition}`;

  useImperativeHandle(ref, () => ({
    replyTo: (person) =>
      mention(person, followedBy(`${mentionOf(person.displayName)} `)),
  }));

  function finish() {
    save(undefined);
    setQuery(undefined);
    editing?.onClose();
  }

  async function submit() {
    const mentionIds = idsMentionedIn(text, mentioned);
    const body = commentEditBodySchema.safeParse({
      text: length > 0 ? text : inPlaceOfText,
      mentionIds,
    });
    if (!body.success) return setError(body.error.issues[0]?.message);
    setBusy(true);
    try {
      await onSubmit(body.data.text, mentionIds);
      finish();
    } catch (failure) {
      setError(errorMessage(failure));
    } finally {
      setBusy(false);
    }
  }

  // A browser would otherwise take the direction from a name at the head of the text.
  const direction = {
    dir: directionOf(splitAtMentions(text, Object.values(mentioned))),
  };
  const label = t(editing ? 'comments.editLabel' : 'comments.write');
  return (
    <View style={styles.composer}>
      <TextField
        {...direction}
        ref={input}
        multiline
        minLines={2}
        hideLabel
        label={label}
        placeholder={label}
        autoFocus={editing !== undefined}
        value={text}
        onChangeText={type}
        error={error}
        hint={
          length >= COUNT_FROM
            ? t('comments.length', { length, max: TEXT_LIMITS.comment })
            : undefined
        }
      />
      {query && (
        <MentionSuggestions
          people={people}
          words={query.words}
          onPick={(person) =>
            mention(person, completeMention(text, query, person.displayName))
          }
        />
      )}
      <View style={styles.buttons}>
        {attachButton}
        <IconButton
          icon="at-sign"
          label={t('comments.mention')}
          style={styles.mention}
          onPress={() => {
            type(followedBy('@'));
            input.current?.focus();
          }}
        />
        {editing && (
          <Button variant="quiet" label={t('common.cancel')} onPress={finish} />
        )}
        <Button
          icon={editing ? undefined : 'send'}
          label={t(editing ? 'common.save' : 'comments.send')}
          disabled={length === 0 && !inPlaceOfText}
          busy={busy}
          onPress={submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  mention: { marginRight: 'auto' },
});
