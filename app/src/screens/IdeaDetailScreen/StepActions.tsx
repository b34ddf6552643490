import {
  CONFIRMS_NEEDED,
  isCycleStep,
  stepAfter,
  type Idea,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import { changesEvidence } from './editing/edits';
import type { IdeaEditor } from './editing/useIdeaEditor';
import { styles } from './styles';

type Props = { idea: Idea; editor: IdeaEditor };

/** Save and Advance. Advance stays pressable while a rule is unmet, and then says which. */
export function StepActions({ idea, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { busy } = editor;
  const { confirmCount } = idea.voting;
  const hasUnsaved = editor.unsaved.length > 0;
  const next = isCycleStep(idea.step)
    ? t(`steps.${stepAfter(idea.step)}`)
    : null;
  const hasNewEvidence = idea.step === 'verify' && changesEvidence(editor);
  const isWaiting = idea.step === 'verify' && confirmCount < CONFIRMS_NEEDED;
  const isSavePrimary = hasNewEvidence || !next;

  function note(): string | null {
    if (!online)
      return t(hasUnsaved ? 'idea.unsavedOffline' : 'common.needsConnection');
    if (hasNewEvidence && confirmCount > 0)
      return t('idea.clearsVotes', { count: confirmCount });
    if (hasUnsaved) return t('idea.unsaved');
    return isWaiting && idea.verifyResult !== null
      ? t('idea.waiting', { count: CONFIRMS_NEEDED - confirmCount })
      : null;
  }

  return (
    <>
      {editor.isOutdated ? (
        <Banner
          tone="danger"
          icon="refresh-cw"
          message={t('idea.updated')}
          action={{ label: t('idea.reload'), onPress: editor.reload }}
        />
      ) : (
        <ErrorNotice
          error={editor.refusal}
          onRetry={online ? editor.retry : undefined}
        />
      )}
      {!editor.refusal && note() && (
        <Text variant="meta" centered>
          {note()}
        </Text>
      )}
      <View style={styles.columns}>
        {hasUnsaved && (
          <Button
            variant={isSavePrimary ? 'primary' : 'secondary'}
            label={t(hasNewEvidence ? 'idea.sendToPeers' : 'common.save')}
            busy={busy === 'save'}
            disabled={!online || busy === 'advance'}
            onPress={editor.save}
            style={isSavePrimary && styles.grow}
          />
        )}
        {next && (
          <Button
            variant={hasNewEvidence || isWaiting ? 'secondary' : 'primary'}
            label={
              hasNewEvidence
                ? t('idea.advance')
                : t('idea.advanceTo', { step: next })
            }
            busy={busy === 'advance'}
            disabled={!online || busy === 'save'}
            onPress={editor.advance}
            style={!hasNewEvidence && styles.grow}
          />
        )}
      </View>
    </>
  );
}
