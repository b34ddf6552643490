import type { Media } from '@frontline/core';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { afterPhoto, beforePhoto } from '../../helpers/media/pairing';
import { serverUrl } from '../../helpers/device/serverAddress';
import { colors, radii, shadow, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Segmented } from '../Segmented';
import { Text } from '../Text';
import { dragSurface } from './dragSurface';
import { clampShare, sliderProps } from './sliderProps';
import { useDrag } from './useDrag';

const HALF = 0.5;
const MAX_HEIGHT = 440;

type Props = { media: Media[] };

function Side({
  photo,
  label,
  align,
}: {
  photo: Media;
  label: string;
  align: 'left' | 'right';
}): ReactElement {
  return (
    <>
      <Image
        source={serverUrl(photo.url)}
        placeholder={photo.blurhash ? { blurhash: photo.blurhash } : undefined}
        placeholderContentFit="cover"
        accessibilityLabel={
          photo.caption ? `${label}: ${photo.caption}` : label
        }
        style={styles.photo}
      />
      <View aria-hidden style={[styles.tag, { [align]: spacing.sm }]}>
        <Text variant="label" color={colors.onDark}>
          {label}
        </Text>
      </View>
    </>
  );
}

/** Lays a photo of the problem over a later one. Nothing shows until an idea has both. */
export function BeforeAfter({ media }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [share, setShare] = useState(HALF);
  const dragStart = useRef({ share, x: 0 });
  const drag = useDrag({
    onStart: ({ x }) => (dragStart.current = { share, x }),
    onMove: ({ x }) =>
      setShare(
        clampShare(dragStart.current.share + (x - dragStart.current.x) / width),
      ),
  });
  const before = beforePhoto(media);
  const after = afterPhoto(media);
  if (!before || !after) return null;

  const aspectRatio = Math.min(2, Math.max(0.75, before.width / before.height));
  const divider = share * width;
  // The handle stays whole, and within reach, at either end.
  const handle = Math.min(
    width - sizes.touch,
    Math.max(0, divider - sizes.touch / 2),
  );

  return (
    <View style={styles.frame}>
      <Text variant="strong">{t('media.compare.title')}</Text>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[
          styles.stage,
          { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio },
        ]}
      >
        <Side photo={after} label={t('media.compare.after')} align="right" />
        <View style={[styles.clip, { width: divider }]}>
          <View style={[styles.whole, { width }]}>
            <Side
              photo={before}
              label={t('media.compare.before')}
              align="left"
            />
          </View>
        </View>
        <View style={[styles.line, { left: divider - 1 }]} />
        <View
          {...drag}
          {...sliderProps({
            label: t('media.compare.divider'),
            share,
            valueText: t('media.compare.share', {
              percent: Math.round(share * 100),
            }),
            onChange: setShare,
          })}
          style={[styles.handle, dragSurface, { left: handle }]}
        >
          <View style={styles.knob}>
            <Icon name="code" color={colors.action} />
          </View>
        </View>
      </View>
      <Segmented
        label={t('media.compare.show')}
        options={[
          { value: 1, label: t('media.compare.before') },
          { value: HALF, label: t('media.compare.both') },
          { value: 0, label: t('media.compare.after') },
        ]}
        value={share > 0 && share < 1 ? HALF : share}
        onChange={setShare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  stage: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
  },
  photo: { position: 'absolute', inset: 0, backgroundColor: colors.skeleton },
  clip: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  whole: { height: '100%' },
  tag: {
    position: 'absolute',
    top: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.overPicture,
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.onDark,
  },
  handle: {
    position: 'absolute',
    top: '25%',
    bottom: '25%',
    width: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  knob: {
    ...shadow,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
});
