import { MEDIA_LIMITS, type Media } from '@frontline/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { preloadStudio } from '../../../components/media/capture/studioChunk';
import type { CaptureRequest } from '../../../components/media/capture/useCapture';
import { useIncomingFiles } from '../../../components/media/useIncomingFiles';
import { Text } from '../../../components/Text';
import type { StepTarget } from '../../../effects/uploads/queueUpload';
import { colors, radii, spacing, tones } from '../../../theme';
import { useHostedCapture } from './CaptureHost';
import { PlaceFiles } from './PlaceFiles';
import { ReorderButton } from './ReorderButton';
import { usePlace } from './usePlace';

type Props = {
  target: StepTarget;
  /** Of the whole idea. */
  media: Media[];
  /** Such files show with their own attempt, but keep their places here. */
  isRejected?: (file: Media) => boolean;
  /** The Before, to line the camera up with. */
  ghostUri?: string;
  canAdd: boolean;
  /** Takes the files that are pasted, or dropped elsewhere on the page. */
  isMain: boolean;
  /** The idea has left this step, so the Add button is less prominent. */
  isPassed?: boolean;
  startWithCamera?: boolean;
};

/** The photos and videos of one step: those on the server, those on their way, and adding more. */
export function MediaSection({
  target,
  media,
  isRejected = () => false,
  ghostUri,
  canAdd,
  isMain,
  isPassed = false,
  startWithCamera = false,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { step, isDraft } = target;
  const place = usePlace(target, media);
  const { count } = place;
  const rejectedCount = place.attached.filter(isRejected).length;
  const current = {
    ...place,
    attached: place.attached.filter((file) => !isRejected(file)),
  };
  const max = MEDIA_LIMITS.perStep;
  const room = canAdd ? place.adding.room : 0;

  const capture = useHostedCapture();
  const request: CaptureRequest = {
    ...place.adding,
    purpose: step,
    accepts: 'all',
    beforePhotoUri: ghostUri,
  };
  const { zoneRef, isDraggedOver } = useIncomingFiles({
    enabled: useIsFocused() && canAdd,
    takesRest: isMain,
    onFiles: (files) => capture.takeFiles(request, files),
  });

  useEffect(() => {
    if (canAdd) preloadStudio();
  }, [canAdd]);

  const [opensCamera] = useState(startWithCamera);
  const openCamera = useEffectEvent(() => capture.openSource(request, 'photo'));
  useEffect(() => {
    if (opensCamera) void openCamera();
  }, [opensCamera]);

  if (!canAdd && current.attached.length + place.unsent.length === 0)
    return null;
  return (
    <View ref={zoneRef} testID={`media-${step}`} style={styles.section}>
      {(isDraft || count > 0) && (
        <View style={styles.heading}>
          <Text
            variant={isDraft ? 'strong' : 'label'}
            color={isDraft ? undefined : colors.textMuted}
            style={styles.title}
          >
            {t('media.title')}
          </Text>
          {canAdd && <ReorderButton place={current} />}
          {canAdd && (
            <Text variant="meta">
              {count > 0
                ? t('media.count', { count, max })
                : t('common.optional')}
            </Text>
          )}
        </View>
      )}
      <PlaceFiles place={current} />
      {capture.purpose === step && (
        <>
          <ErrorNotice error={capture.refusal} />
          {capture.notes}
        </>
      )}
      {room > 0 && (
        <Button
          variant={isPassed ? 'quiet' : 'secondary'}
          style={isPassed && styles.quietAdd}
          icon="camera"
          label={t('media.add')}
          accessibilityLabel={
            isDraft ? undefined : t('media.addTo', { step: t(`steps.${step}`) })
          }
          onPress={() => capture.chooseSource(request)}
        />
      )}
      {canAdd && room === 0 && (
        <Text variant="meta">{t('media.stepFull', { max })}</Text>
      )}
      {canAdd && rejectedCount > 0 && (
        <Text variant="meta">
          {t('media.rejected', { count: rejectedCount })}
        </Text>
      )}
      {isDraggedOver && (
        <View style={styles.drop}>
          <Text variant="strong" color={colors.action}>
            {t('media.dropHere')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { flex: 1 },
  quietAdd: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginVertical: -spacing.sm,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  drop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.action,
    borderRadius: radii.card,
    backgroundColor: tones.action.tint,
    pointerEvents: 'none',
  },
});
