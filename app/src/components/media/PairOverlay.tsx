import type { Media } from '@frontline/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadow, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Segmented } from '../Segmented';
import { dragSurface } from './dragSurface';
import { frameRatio, PairPicture } from './PairPicture';
import { clampShare, sliderProps } from './sliderProps';
import { useDrag } from './useDrag';

const HALF = 0.5;
const MAX_HEIGHT = 440;

type Props = { before: Media; after: Media };

/** Lays Before over After, with a divider to drag. */
export function PairOverlay({ before, after }: Props): ReactElement {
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
  const aspectRatio = frameRatio([before, after]);
  const divider = share * width;
  // The handle stays whole, and within reach, at either end.
  const handle = Math.min(
    width - sizes.touch,
    Math.max(0, divider - sizes.touch / 2),
  );

  return (
    <View style={styles.frame}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[
          styles.stage,
          { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio },
        ]}
      >
        <PairPicture media={after} side="after" />
        <View style={[styles.clip, { width: divider }]}>
          <View style={[styles.whole, { width }]}>
            <PairPicture media={before} side="before" />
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
  clip: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  whole: { height: '100%' },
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
