import type { Media } from '@frontline/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Player } from '../Player';
import { PillButton, StageNote } from '../Stage';
import { usePlace } from './usePlayback';
import { useVideoSource } from './useVideoSource';

type Props = Pick<
  ComponentProps<typeof Player>,
  'range' | 'frame' | 'above'
> & {
  item: Media;
};

/** Plays a video from the server, and keeps its place when a smaller file or a new copy takes over. */
export function StoredVideo({ item, ...player }: Props): ReactElement {
  const { t } = useTranslation();
  const place = usePlace(true);
  const { key, uri, onShowFull, ...source } = useVideoSource(item);
  if (uri === null) return <NotPlayable message={source.whenUnplayable} />;
  return (
    <>
      {onShowFull && (
        <View style={styles.quality}>
          <PillButton
            icon="wifi"
            label={t('media.viewer.showFull')}
            onPress={onShowFull}
          />
        </View>
      )}
      <Player key={key} uri={uri} place={place} {...source} {...player} />
    </>
  );
}

export function NotPlayable({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.fill}>
      <StageNote message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  quality: { alignItems: 'center', paddingBottom: spacing.sm },
});
