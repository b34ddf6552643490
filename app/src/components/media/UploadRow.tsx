import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaKind } from '../../helpers/media/localMedia';
import {
  describeUpload,
  type UploadStatus,
} from '../../helpers/media/uploadStatus';
import { colors, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { Thumbnail } from './Thumbnail';
import { useKeptFile } from './useKeptFile';
import { VoicePlayer } from './voice/VoicePlayer';

export type UploadView = {
  id: string;
  kind: MediaKind;
  name?: string;
  caption: string;
  durationSeconds?: number | null;
  status: UploadStatus;
};

type Props = {
  upload: UploadView;
  /** In place of the caption, when the row stands for several files. */
  title?: string;
  onRetry: (id: string) => void;
  onCancel?: (id: string) => void;
};

/** A file on its way to the server. */
export function UploadRow({
  upload,
  title,
  onRetry,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const kept = useKeptFile(upload.kind === 'video' ? undefined : upload.id);
  const { id, kind, caption, status } = upload;
  const hasFailed = 'reason' in status;
  const fileName = hasFailed ? upload.name : undefined;
  const name = title ?? (caption || fileName || t(`media.kinds.${kind}`));
  const percent = status.is === 'sending' ? Math.floor(status.share * 100) : 0;
  useAnnouncement(
    hasFailed && `${name}: ${describeUpload(status)}. ${status.reason}`,
  );

  return (
    <View testID="upload" style={styles.frame}>
      <View style={styles.row}>
        <Thumbnail uri={kind === 'photo' ? kept : null} size={64} kind={kind} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          {hasFailed ? (
            <Text variant="label" role="alert" color={colors.danger}>
              {describeUpload(status)}
            </Text>
          ) : (
            <Text variant="meta">{describeUpload(status)}</Text>
          )}
          {status.is === 'sending' && (
            <View
              accessible
              role="progressbar"
              aria-label={name}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
          )}
        </View>
        {onCancel && (
          <IconButton
            icon="x"
            label={t(
              status.is === 'held' || status.is === 'unusable'
                ? 'media.upload.remove'
                : 'media.upload.cancel',
            )}
            color={colors.textMuted}
            onPress={() => onCancel(id)}
          />
        )}
      </View>
      {kind === 'audio' && kept && !title && (
        <VoicePlayer
          uri={kept}
          durationSeconds={upload.durationSeconds ?? null}
          label={name}
        />
      )}
      {hasFailed && (
        <View style={styles.failure}>
          <Text variant="meta" style={styles.reason}>
            {status.reason}
          </Text>
          {status.is === 'failed' && (
            <Button
              variant="secondary"
              icon="refresh-cw"
              label={t('common.retry')}
              onPress={() => onRetry(id)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
  track: {
    height: 6,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.skeleton,
  },
  fill: { height: '100%', backgroundColor: colors.action },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
