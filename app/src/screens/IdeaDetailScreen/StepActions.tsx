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
import { useMe } from '../../hooks/useMe';
import { useOnline } from '../../hooks/useOnline';
import { changesEvidence, isResultDue } from './editing/edits';
import type { IdeaEditor } from './editing/useIdeaEditor';
import { styles } from './styles';

type Props = { idea: Idea; editor: IdeaEditor };

/** The team's one main action. Advance stays pressable while a rule is unmet, and then says which. */
export function StepActions({ idea, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const me = useMe();
  const { busy } = editor;
  const { confirmCount } = idea.voting;
  const hasUnsaved = editor.unsaved.length > 0;
  const sends = isResultDue(idea, editor);
  const hasNewEvidence = idea.step === 'verify' && changesEvidence(editor);
  const isWaiting = idea.step === 'verify' && confirmCount < CONFIRMS_NEEDED;
  // Beside another button, an Advance that cannot succeed would only compete with it.
  const hidesAdvance = sends || hasNewEvidence || (isWaiting && hasUnsaved);
  const next =
    isCycleStep(idea.step) && !hidesAdvance
      ? t(`steps.${stepAfter(idea.step)}`)
      : null;

  function note(): string | null {
    if (!online)
      return t(hasUnsaved ? 'idea.unsavedOffline' : 'common.needsConnection');
    if (hasNewEvidence && confirmCount > 0)
      return t('idea.clearsVotes', { count: confirmCount });
    if (sends) return null;
    if (next && isWaiting)
      return t('idea.waiting', { count: CONFIRMS_NEEDED - confirmCount });
    if (next && idea.pastDailyLimit.includes(me.id))
      return t('idea.pastLimit', { count: me.organization.paidIdeasPerDay });
    return hasUnsaved ? t('idea.unsaved') : null;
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
        {(sends || hasUnsaved) && (
          <Button
            variant={next ? 'quiet' : 'primary'}
            label={t(sends ? 'idea.sendToPeers' : 'common.save')}
            busy={busy === 'save' || busy === 'send'}
            disabled={!online || busy === 'advance'}
            onPress={sends ? editor.sendResult : editor.save}
            style={!next && styles.grow}
          />
        )}
        {next && (
          <Button
            variant={isWaiting ? 'secondary' : 'primary'}
            label={t('idea.advanceTo', { step: next })}
            busy={busy === 'advance'}
            disabled={!online || busy === 'save'}
            onPress={editor.advance}
            style={styles.grow}
          />
        )}
      </View>
    </>
  );
}
