import { MEDIA_LIMITS, type Media, type MediaParent } from '@frontline/core';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconButton } from '../../../components/IconButton';
import { preloadStudio } from '../../../components/media/capture/studioChunk';
import { useCapture } from '../../../components/media/capture/useCapture';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { PlaceFiles } from './PlaceFiles';
import { ReorderButton } from './ReorderButton';
import { usePlace } from './usePlace';

/** A parent that is queued or on the server, or the `form` of `useHeldFiles` before there is one. */
type Holder = { parent: MediaParent } | { form: string };

type Props = Holder & {
  ideaId: string;
  /** What the server has of this parent. */
  media?: Media[];
  canAdd?: boolean;
  photosOnly?: boolean;
  /** The idea's After, shown faintly over the camera to line the new photo up with. */
  ghostUri?: string;
  addLabel?: string;
  /** A row of the caller's, below the files, that takes a small button in place of the wide one. */
  children?: (addButton: ReactElement) => ReactNode;
};

/** The files of a comment, a vote or a check: those sent, those waiting, and adding more. */
export function Attachments({
  ideaId,
  media = [],
  canAdd = false,
  photosOnly = false,
  ghostUri,
  addLabel,
  children,
  ...holder
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const place = usePlace({ ideaId, ...holder }, media);
  const capture = useCapture();
  const hasFiles = place.attached.length + place.unsent.length > 0;
  const isFull = place.adding.room === 0;

  useEffect(() => {
    if (canAdd) preloadStudio();
  }, [canAdd]);

  if (!hasFiles && !canAdd && !children && !capture.purpose) return null;

  const label = addLabel ?? t(photosOnly ? 'media.addPhoto' : 'media.attach');
  const add = () =>
    capture.chooseSource({
      ...place.adding,
      purpose: 'attachment',
      accepts: photosOnly ? 'photos' : 'all',
      beforePhotoUri: ghostUri,
      ghostLabel: t('media.camera.ghostAfter'),
    });

  return (
    <View testID="attachments" style={styles.files}>
      {hasFiles && <PlaceFiles place={place} />}
      {canAdd && <ReorderButton place={place} />}
      <ErrorNotice error={capture.refusal} />
      {capture.notes}
      {canAdd && isFull && (
        <Text variant="meta">
          {t('media.allAttached', { max: MEDIA_LIMITS.perStep })}
        </Text>
      )}
      {children
        ? children(
            <IconButton
              icon="paperclip"
              label={label}
              disabled={!canAdd || isFull}
              onPress={add}
            />,
          )
        : canAdd &&
          !isFull && (
            <Button
              variant="secondary"
              icon="camera"
              label={label}
              onPress={add}
            />
          )}
      {capture.overlay}
    </View>
  );
}

const styles = StyleSheet.create({ files: { gap: spacing.sm } });
