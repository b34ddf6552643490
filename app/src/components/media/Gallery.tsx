import type { Media } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Thumbnail } from './Thumbnail';
import { MediaActions, type MediaEdits } from './viewer/MediaActions';
import { useViewer } from './viewer/useViewer';
import { VoicePlayer } from './voice/VoicePlayer';

type Props = {
  media: Media[];
  /** Without them the files only show. */
  edits?: MediaEdits;
};

/** Tiles that open the full-screen viewer, and below them the voice notes. */
export function Gallery({ media, edits }: Props): ReactElement | null {
  const { t } = useTranslation();
  const viewer = useViewer(media, edits);
  const pictures = media.filter(({ kind }) => kind !== 'audio');
  const voiceNotes = media.filter(({ kind }) => kind === 'audio');
  if (media.length === 0) return null;

  function labelOf(item: Media, among: Media[]): string {
    const { kind, caption } = item;
    const place = t('media.place', {
      kind: t(`media.kinds.${kind}`),
      index: among.indexOf(item) + 1,
      count: among.length,
    });
    return caption ? t('media.described', { place, caption }) : place;
  }

  return (
    <View style={styles.gallery}>
      {pictures.length > 0 && (
        <View style={styles.grid}>
          {pictures.map((item) => (
            <Touchable
              key={item.id}
              aria-label={labelOf(item, pictures)}
              onPress={() => viewer.open(item.id)}
              style={styles.tile}
            >
              <Thumbnail
                uri={item.thumbnailUrl}
                blurhash={item.blurhash}
                kind={item.kind}
                durationSeconds={item.durationSeconds}
                size="100%"
              />
              {item.caption ? (
                <Text variant="meta" numberOfLines={2}>
                  {item.caption}
                </Text>
              ) : null}
            </Touchable>
          ))}
        </View>
      )}
      {voiceNotes.map((item) => (
        <VoicePlayer
          key={item.id}
          uri={item.url}
          durationSeconds={item.durationSeconds}
          label={labelOf(item, voiceNotes)}
          caption={item.caption ?? item.uploader.displayName}
          actions={edits && <MediaActions item={item} edits={edits} />}
        />
      ))}
      {viewer.overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '33.33%', maxWidth: 136, gap: 2, padding: spacing.xs },
});
