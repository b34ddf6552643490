import { captionBodySchema } from '@frontline/core';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, readableColumn, spacing } from '../../../theme';
import { Button } from '../../Button';
import { ButtonRow } from '../../ButtonRow';
import { ErrorNotice } from '../../ErrorNotice';
import { IconButton } from '../../IconButton';
import { TextField } from '../../TextField';
import { Player } from '../Player';
import { PillButton, StageNote, TopBar } from '../Stage';
import { VoicePlayer } from '../voice/VoicePlayer';
import type { Shot } from './shot';
import { ShotTabs } from './ShotTabs';
import { TrimFields } from './TrimFields';

type Props = {
  shots: [Shot, ...Shot[]];
  /** Which of them shows. */
  index: number;
  notice?: string;
  /** Without captions and mark-up. */
  isPlain: boolean;
  canRetake: boolean;
  onShow: (index: number) => void;
  onChange: (shot: Shot) => void;
  onMarkUp: (shot: Shot, aspectRatio: number) => void;
  onDrop: (shot: Shot) => void;
  onUse: () => Promise<void>;
  onClose: () => void;
};

function captionError({ caption }: Shot): string | undefined {
  return captionBodySchema.safeParse({ caption }).error?.issues[0]?.message;
}

/** The last look before files are attached. */
export function Review({
  shots,
  index,
  notice,
  isPlain,
  canRetake,
  onShow,
  onChange,
  onMarkUp,
  onDrop,
  onUse,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  /** Each photo's shape once it shows, or null if this device cannot show it. */
  const [shapes, setShapes] = useState<Record<string, number | null>>({});
  const [seen, setSeen] = useState<Shot['media'][]>([]);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const shot = shots[Math.min(index, shots.length - 1)] ?? shots[0];
  const { kind, uri, durationSeconds } = shot.marked ?? shot.media;
  const shape = shapes[uri];
  const isSeveral = shots.length > 1;

  function show(place: number) {
    setSeen([...seen, shot.media]);
    onShow(place);
  }

  async function confirm() {
    const invalid = shots.findIndex(captionError);
    if (invalid >= 0) return show(invalid);
    // Nobody should lose the end of a clip without having been asked.
    const unasked = shots.findIndex(
      (other) => other.trim && other !== shot && !seen.includes(other.media),
    );
    if (unasked >= 0) return show(unasked);
    setBusy(true);
    setError(undefined);
    await onUse().catch(setError);
    setBusy(false);
  }

  return (
    <>
      <TopBar onClose={onClose}>
        {isSeveral && (
          <IconButton
            icon="trash-2"
            label={t('media.review.leaveOut')}
            color={colors.onDark}
            disabled={isBusy}
            onPress={() => onDrop(shot)}
          />
        )}
        {!isPlain && shape ? (
          <PillButton
            icon="edit-2"
            label={t('media.review.markUp')}
            disabled={isBusy}
            onPress={() => onMarkUp(shot, shape)}
          />
        ) : null}
      </TopBar>
      {kind === 'audio' ? (
        <View style={styles.voice}>
          <VoicePlayer
            {...{ uri, durationSeconds }}
            label={t('media.kinds.audio')}
          />
        </View>
      ) : kind === 'video' ? (
        <Player
          key={uri}
          uri={uri}
          durationSeconds={durationSeconds}
          range={shot.trim}
          whenUnplayable={t('media.review.noPreview')}
        />
      ) : (
        <View style={styles.stage}>
          <Image
            key={uri}
            source={uri}
            contentFit="contain"
            cachePolicy="none"
            accessibilityLabel={t('media.kinds.photo')}
            onLoad={({ source: { width, height } }) =>
              setShapes((all) => ({ ...all, [uri]: width / height }))
            }
            onError={() => setShapes((all) => ({ ...all, [uri]: null }))}
            style={[styles.stage, shape === null && styles.hidden]}
          />
          {shape === null && (
            <StageNote
              message={t(
                `media.review.${isPlain ? 'noPreview' : 'sentAsItIs'}`,
              )}
            />
          )}
        </View>
      )}
      <View
        style={[
          styles.panel,
          { marginBottom: -bottom, paddingBottom: bottom + spacing.lg },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.form}
        >
          <ErrorNotice error={error ?? notice} />
          {isSeveral && <ShotTabs shots={shots} current={shot} onShow={show} />}
          {kind === 'video' && shot.trim && durationSeconds ? (
            <TrimFields
              trim={shot.trim}
              duration={durationSeconds}
              onChange={(trim) => onChange({ ...shot, trim })}
            />
          ) : null}
          {!isPlain && (
            <TextField
              hideLabel
              label={t('media.caption')}
              placeholder={t('media.captionExample')}
              value={shot.caption}
              error={captionError(shot)}
              readOnly={isBusy}
              enterKeyHint="done"
              onChangeText={(caption) => onChange({ ...shot, caption })}
            />
          )}
        </ScrollView>
        <ButtonRow>
          {canRetake && (
            <Button
              variant="secondary"
              label={t('media.review.retake')}
              disabled={isBusy}
              onPress={() => onDrop(shot)}
            />
          )}
          <Button
            label={
              isSeveral
                ? t('media.review.all', { count: shots.length })
                : t(`media.review.${shot.trim ? 'part' : kind}`)
            }
            busy={isBusy}
            onPress={confirm}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  hidden: { opacity: 0 },
  panel: {
    ...readableColumn,
    maxHeight: '60%',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  form: { gap: spacing.md },
  voice: {
    ...readableColumn,
    flex: 1,
    justifyContent: 'center',
    maxWidth: 420 + 2 * spacing.lg,
    padding: spacing.lg,
  },
});
