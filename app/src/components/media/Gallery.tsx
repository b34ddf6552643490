import type { Media } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FullScreen } from './FullScreen';
import { Thumbnail } from './Thumbnail';
import type { MediaEdits } from './viewer/MediaActions';
import { Viewer } from './viewer/viewerChunk';

type Props = {
  media: Media[];
  /** Without them the viewer only shows. */
  edits?: MediaEdits;
};

/** Tiles that open the full-screen viewer. */
export function Gallery({ media, edits }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  // By id, so that the viewer stays on its item when colleagues add or remove others.
  const open = media.find(({ id }) => id === openId);
  const close = () => setOpenId(null);
  if (media.length === 0) return null;

  function labelOf({ kind, caption }: Media, index: number): string {
    const place = t('media.place', {
      kind: t(`media.kinds.${kind}`),
      index: index + 1,
      count: media.length,
    });
    return caption ? t('media.described', { place, caption }) : place;
  }

  return (
    <View style={styles.grid}>
      {media.map((item, index) => (
        <Touchable
          key={item.id}
          aria-label={labelOf(item, index)}
          onPress={() => setOpenId(item.id)}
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
      {open && (
        <FullScreen label={t('media.viewer.title')} onBack={close}>
          <Viewer
            media={media}
            item={open}
            edits={edits}
            onShow={setOpenId}
            onClose={close}
          />
        </FullScreen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '33.33%', maxWidth: 136, gap: 2, padding: spacing.xs },
});
