import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardSheet } from '../../components/DiscardSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Pill } from '../../components/Pill';
import { StepPill } from '../../components/StepPill';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { useDraft, type Draft } from '../../hooks/useDraft';
import { isComplete } from '../../reducers/draftRules';
import { spacing } from '../../theme';
import { CardFrame } from './CardFrame';
import { DraftPicture } from './DraftPicture';

const looks = {
  local: { tone: 'neutral', icon: 'smartphone' },
  waiting: { tone: 'warning', icon: 'clock' },
  submitting: { tone: 'warning', icon: 'clock' },
  sent: { tone: 'success', icon: 'check' },
  paused: { tone: 'warning', icon: 'pause' },
  clashing: { tone: 'danger', icon: 'copy' },
  attention: { tone: 'danger', icon: 'alert-circle' },
} as const;

/** Why a draft waits for its author. It can be submitted from here only if they wrote all of it here. */
function DraftQuestion({
  draft,
  onOpen,
}: {
  draft: Draft;
  onOpen: () => void;
}) {
  const { t } = useTranslation();
  const pause = draft.status === 'paused' ? draft.submitPause : undefined;
  return (
    <Banner
      tone="warning"
      message={t(pause ? `newIdea.submitPaused.${pause}` : 'newIdea.clashing')}
      action={
        pause === 'edited' && isComplete(draft.fields)
          ? { label: t('newIdea.submit'), onPress: () => void draft.submit() }
          : { label: t('newIdea.review'), onPress: onOpen }
      }
    />
  );
}

type Props = { id: string; thumbnailUrl?: string | null };

/** A draft on this device, and how far it has come on its way to the server. */
export const DraftCard = memo(function DraftCard({
  id,
  thumbnailUrl,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const draft = useDraft(id);
  const [discarding, setDiscarding] = useState(false);
  const { title, relateText } = draft.fields;
  const status =
    draft.status === 'waiting' && draft.isSubmitQueued
      ? 'submitting'
      : draft.status;
  const edit = () => navigation.navigate('NewIdea', { draftId: id });

  return (
    <CardFrame
      ideaId={id}
      onPress={edit}
      actions={
        status === 'paused' || status === 'clashing' ? (
          <DraftQuestion draft={draft} onOpen={edit} />
        ) : (
          status === 'attention' && (
            <>
              <ErrorNotice error={draft.refusal} />
              <ButtonRow>
                <Button label={t('common.edit')} onPress={edit} />
                <Button
                  variant="secondary"
                  label={t('common.retry')}
                  onPress={draft.retry}
                />
                <Button
                  variant="quiet"
                  label={t('common.discard')}
                  onPress={() => setDiscarding(true)}
                />
              </ButtonRow>
              <DiscardSheet
                what="draft"
                visible={discarding}
                onDiscard={draft.discard}
                onClose={() => setDiscarding(false)}
              />
            </>
          )
        )
      }
    >
      <DraftPicture id={id} thumbnailUrl={thumbnailUrl} />
      <View style={styles.words}>
        <Text variant="title" numberOfLines={3}>
          {title.trim() || t('feed.untitled')}
        </Text>
        {relateText ? (
          <Text variant="meta" numberOfLines={1}>
            {relateText}
          </Text>
        ) : null}
      </View>
      <View style={styles.marks}>
        <StepPill step="draft" />
        <Pill label={t(`feed.draftStatus.${status}`)} {...looks[status]} />
      </View>
    </CardFrame>
  );
});

const styles = StyleSheet.create({
  words: { gap: spacing.xs },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
