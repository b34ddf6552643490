import type { Media } from '@frontline/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { preloadStudio } from '../../../components/media/capture/studioChunk';
import { Thumbnail } from '../../../components/media/Thumbnail';
import { useKeptFile } from '../../../components/media/useKeptFile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  queueUpload,
  type StepTarget,
} from '../../../effects/uploads/queueUpload';
import { ghostOf } from '../../../helpers/media/ghost';
import { describeUpload } from '../../../helpers/media/uploadStatus';
import { useAppDispatch } from '../../../hooks/useStore';
import { colors, radii, spacing, tones } from '../../../theme';
import { useHostedCapture } from './CaptureHost';
import { usePlace } from './usePlace';

type Props = {
  target: StepTarget;
  label: string;
  /** Of the whole idea. */
  media: Media[];
  fileId: string | undefined;
  onChange?: (fileId: string | undefined) => void;
  /** Another slot's photo, to line the camera up with. */
  ghostFileId?: string;
};

/** A square that holds one photo or video of a step, such as its Before. Pressing it takes another. */
export function MediaSlot({
  target,
  label,
  media,
  fileId,
  onChange,
  ghostFileId,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const capture = useHostedCapture();
  const { attached, unsent, withdraw } = usePlace(target, media);
  const sent = attached.find(({ id }) => id === fileId);
  const waiting = unsent.find(({ id }) => id === fileId);
  const file = sent ?? waiting;
  const preview = useKeptFile(waiting?.kind === 'photo' ? fileId : undefined);
  const sentGhost = media.find(({ id }) => id === ghostFileId);
  const keptGhost = useKeptFile(sentGhost ? undefined : ghostFileId);
  const status = waiting?.status;
  const purpose = `slot ${label}`;

  useEffect(preloadStudio, []);

  function fill(id: string | undefined) {
    if (fileId) withdraw(fileId);
    onChange?.(id);
  }

  const choose = () =>
    capture.chooseSource({
      purpose,
      accepts: 'pictures',
      room: 1,
      beforePhotoUri: ghostOf(sentGhost) ?? keptGhost ?? undefined,
      onUse: (taken) => dispatch(queueUpload(target, taken)).then(fill),
    });

  return (
    <View style={styles.slot}>
      <Text variant="strong">{label}</Text>
      <View>
        <Touchable
          aria-label={t(file ? 'media.slot.replace' : 'media.slot.add', {
            label,
          })}
          onPress={choose}
          style={!file && styles.empty}
        >
          {file ? (
            <Thumbnail
              uri={sent ? sent.thumbnailUrl : preview}
              blurhash={sent?.blurhash}
              kind={file.kind}
              size="100%"
            />
          ) : (
            <Icon name="camera" size={36} color={colors.action} />
          )}
        </Touchable>
        {file && (
          <IconButton
            icon="x"
            label={t('media.slot.remove', { label })}
            color={colors.onDark}
            onPress={() => fill(undefined)}
            style={styles.remove}
          />
        )}
      </View>
      {status &&
        ('reason' in status ? (
          <ErrorNotice error={status.reason} />
        ) : (
          <Text variant="meta">{describeUpload(status)}</Text>
        ))}
      {capture.purpose === purpose && (
        <>
          <ErrorNotice error={capture.refusal} />
          {capture.notes}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: spacing.xs },
  empty: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.action,
    borderRadius: radii.panel,
    backgroundColor: tones.action.tint,
  },
  remove: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    backgroundColor: colors.overPicture,
  },
});
