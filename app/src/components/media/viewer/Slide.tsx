import type { Media } from '@frontline/core';
import { Image } from 'expo-image';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../../helpers/device/serverAddress';
import { Button } from '../../Button';
import { StoredVideo } from '../playback/StoredVideo';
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
  const [hasSmall, setHasSmall] = useState(false);

  const zoomable = (picture: ReactElement) => (
    <Zoomable
      ref={zoom}
      aspectRatio={item.width / item.height}
      onSwipe={onSwipe}
    >
      {picture}
    </Zoomable>
  );

  if (item.kind === 'video')
    return <StoredVideo item={item} frame={zoomable} />;

  return (
    <View style={styles.fill}>
      {zoomable(
        <View key={attempt} style={styles.fill}>
          <Image
            source={serverUrl(item.smallUrl ?? item.url)}
            placeholder={item.thumbnailUrl && serverUrl(item.thumbnailUrl)}
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            accessibilityLabel={item.caption ?? t('media.kinds.photo')}
            onLoad={() => setHasSmall(item.smallUrl !== null)}
            onError={() => setFailed(source)}
            style={styles.fill}
          />
          {/* Only now, so that the two do not share a slow link. */}
          {hasSmall && (
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <Image
                source={serverUrl(item.url)}
                contentFit="contain"
                allowDownscaling={false}
                accessibilityLabel=""
                style={styles.fill}
              />
            </View>
          )}
        </View>,
      )}
      {failed === source && (
        <StageNote message={t('media.viewer.photoFailed')}>
          <Button
            label={t('common.retry')}
            onPress={() => setAttempt(attempt + 1)}
          />
        </StageNote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
