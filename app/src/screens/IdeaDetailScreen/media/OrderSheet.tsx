import type { Media } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cacheMedia, moveMedia } from '../../../api/media';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconButton } from '../../../components/IconButton';
import { Thumbnail } from '../../../components/media/Thumbnail';
import { useKeptFile } from '../../../components/media/useKeptFile';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { announce } from '../../../helpers/announce';
import { useOnline } from '../../../hooks/useOnline';
import { useAppDispatch } from '../../../hooks/useStore';
import type { UnsentFile } from '../../../hooks/useUploads';
import { uploadActions } from '../../../reducers/uploads.reducer';
import { spacing } from '../../../theme';

type File = Media | UnsentFile;
type Direction = -1 | 1;

const isSent = (file: File): file is Media => 'url' in file;

function Picture({ file }: { file: File }): ReactElement {
  const isKept = !isSent(file) && file.kind === 'photo';
  const kept = useKeptFile(isKept ? file.id : undefined);
  return (
    <Thumbnail uri={isSent(file) ? file.thumbnailUrl : kept} kind={file.kind} />
  );
}

/** A position just beyond `neighbour`, and short of the file after that. */
function positionPast(neighbour: File, next: File | undefined, by: Direction) {
  return next
    ? (neighbour.position + next.position) / 2
    : Math.max(neighbour.position + by, neighbour.position / 2);
}

type Props = { files: File[]; onClose: () => void };

/** Moves files earlier or later, each move saved as it is made. */
export function OrderSheet({ files, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [isSaving, setSaving] = useState(false);
  const [error, setError] = useState<unknown>();
  const sorted = [...files].sort((a, b) => a.position - b.position);
  const count = sorted.length;

  async function save(file: File, position: number) {
    if (!isSent(file)) {
      dispatch(uploadActions.uploadMoved({ id: file.id, position }));
      return;
    }
    await dispatch(cacheMedia(await dispatch(moveMedia(file, position))));
  }

  async function move(file: File, index: number, by: Direction) {
    const neighbour = sorted[index + by];
    if (!neighbour || isSaving) return;
    setSaving(true);
    setError(undefined);
    await save(file, positionPast(neighbour, sorted[index + 2 * by], by)).then(
      () => announce(t('media.order.moved', { index: index + by + 1, count })),
      setError,
    );
    setSaving(false);
  }

  return (
    <Sheet
      visible
      title={t('media.order.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ErrorNotice error={error} />
      {!online && files.some(isSent) && (
        <Text variant="meta">{t('media.order.offline')}</Text>
      )}
      {sorted.map((file, index) => {
        const place = t('media.place', {
          kind: t(`media.kinds.${file.kind}`),
          index: index + 1,
          count,
        });
        const isStuck = isSent(file) && !online;
        return (
          <View key={file.id} style={styles.row}>
            <Picture file={file} />
            <Text numberOfLines={2} style={styles.name}>
              {file.caption || t(`media.kinds.${file.kind}`)}
            </Text>
            <IconButton
              icon="arrow-up"
              label={t('media.order.earlier', { place })}
              disabled={isStuck || index === 0}
              onPress={() => move(file, index, -1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('media.order.later', { place })}
              disabled={isStuck || index === count - 1}
              onPress={() => move(file, index, 1)}
            />
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1, marginLeft: spacing.sm },
});
