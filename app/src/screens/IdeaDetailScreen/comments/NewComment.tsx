import type { Idea } from '@frontline/core';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { useHeldFiles } from '../../../hooks/useHeldFiles';
import { useMe } from '../../../hooks/useMe';
import { useSavedFields } from '../../../hooks/useSavedFields';
import { useUploads } from '../../../hooks/useUploads';
import { Attachments } from '../media/Attachments';
import { CommentFrame } from './CommentFrame';
import { Composer, type ComposerRef } from './Composer';
import { WithdrawSheet } from './WithdrawSheet';

type Props = {
  idea: Idea;
  /** Queues the comment, and gives its id. */
  onSend: (text: string, mentionIds: string[]) => string;
  ref: Ref<ComposerRef>;
};

/** The field above the thread, with its files. What it holds outlasts the idea's archiving. */
export function NewComment({ idea, onSend, ref }: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const name = `comment:${idea.id}`;
  const files = useHeldFiles(idea.id, name);
  const [typed, keep] = useSavedFields(name);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const kinds = useUploads(idea.id)
    .uploads.filter(({ form }) => form === files.form)
    .map(({ kind }) => kind);

  function inPlaceOfText(): string | undefined {
    const [kind] = kinds;
    if (!kind) return undefined;
    return kinds.every((other) => other === kind)
      ? t(`comments.inPlaceOfText.${kind}`, { count: kinds.length })
      : t('comments.inPlaceOfText.mixed');
  }

  if (idea.can.comment) {
    return (
      <Attachments
        canAdd
        ideaId={idea.id}
        form={files.form}
        addLabel={t('comments.attach')}
      >
        {(attachButton) => (
          <Composer
            ref={ref}
            id={idea.id}
            people={idea.people}
            attachButton={attachButton}
            inPlaceOfText={inPlaceOfText()}
            onSubmit={(text, mentionIds) =>
              files.sendWith({ type: 'comment', id: onSend(text, mentionIds) })
            }
          />
        )}
      </Attachments>
    );
  }
  if (!typed?.text && files.count === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="archive"
        title={t('comments.unsendable')}
        message={t('comments.unsendableHint')}
        action={{
          label: t('common.discard'),
          onPress: () => setIsDiscarding(true),
        }}
      />
      <CommentFrame author={me} when={t('comments.notSent')}>
        {typed?.text ? <Text selectable>{typed.text}</Text> : null}
        <Attachments ideaId={idea.id} form={files.form} />
      </CommentFrame>
      {isDiscarding && (
        <WithdrawSheet
          isSent={false}
          onConfirm={() => {
            keep(undefined);
            files.discard();
          }}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
