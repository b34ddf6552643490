import type { Media } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../helpers/media/clock';
import { colors, radii, spacing } from '../../theme';
import { ReportButton } from '../Report';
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

type TileProps = { item: Media; label: string; onPress: () => void };

function Tile({ item, label, onPress }: TileProps): ReactElement {
  const { thumbnailUrl, blurhash, kind, caption, durationSeconds } = item;
  return (
    <View style={styles.tile}>
      <Touchable aria-label={label} onPress={onPress} style={styles.opener}>
        <Thumbnail {...{ blurhash, kind }} uri={thumbnailUrl} size="100%" />
        {caption ? (
          <Text variant="meta" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </Touchable>
      {/* Outside the button, whose name must hold all of its text. */}
      {kind === 'video' && durationSeconds ? (
        <View style={styles.length}>
          <Text
            variant="caption"
            color={colors.onDark}
            maxFontSizeMultiplier={1.2}
          >
            {formatClock(durationSeconds)}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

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
            <Tile
              key={item.id}
              item={item}
              label={labelOf(item, pictures)}
              onPress={() => viewer.open(item.id)}
            />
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
          actions={
            <>
              <ReportButton item={item} />
              {edits && <MediaActions item={item} edits={edits} />}
            </>
          }
        />
      ))}
      {viewer.overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '33.33%', maxWidth: 136, padding: spacing.xs },
  opener: { gap: 2 },
  length: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.overPicture,
    pointerEvents: 'none',
  },
});
