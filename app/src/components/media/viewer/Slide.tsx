import type { Media } from '@frontline/core';
import { Image } from 'expo-image';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../../helpers/device/serverAddress';
import { Button } from '../../Button';
import { Player } from '../Player';
import { StageNote } from '../Stage';
import { Zoomable, type Zoom } from './Zoomable';

type Props = {
  item: Media;
  zoom: Ref<Zoom>;
  onSwipe: (direction: 1 | -1) => void;
};

/** One photo or video in the viewer. */
export function Slide({ item, zoom, onSwipe }: Props): ReactElement {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);
  const source = `${attempt} ${item.url}`;
  const [failed, setFailed] = useState<string>();
  const retry = () => setAttempt(attempt + 1);

  const zoomable = (picture: ReactElement) => (
    <Zoomable
      ref={zoom}
      aspectRatio={item.width / item.height}
      onSwipe={onSwipe}
    >
      {picture}
    </Zoomable>
  );

  if (item.kind === 'video') {
    return (
      <Player
        key={source}
        autoPlay
        uri={serverUrl(item.url)}
        durationSeconds={item.durationSeconds}
        whenUnplayable={t(
          item.processing
            ? 'media.viewer.processing'
            : 'media.viewer.videoFailed',
        )}
        onRetry={item.processing ? undefined : retry}
        frame={zoomable}
      />
    );
  }

  return (
    <View style={styles.fill}>
      {zoomable(
        <Image
          key={attempt}
          source={serverUrl(item.url)}
          placeholder={item.thumbnailUrl && serverUrl(item.thumbnailUrl)}
          contentFit="contain"
          placeholderContentFit="contain"
          allowDownscaling={false}
          accessibilityLabel={item.caption ?? t('media.kinds.photo')}
          onError={() => setFailed(source)}
          style={styles.fill}
        />,
      )}
      {failed === source && (
        <StageNote message={t('media.viewer.photoFailed')}>
          <Button label={t('common.retry')} onPress={retry} />
        </StageNote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
