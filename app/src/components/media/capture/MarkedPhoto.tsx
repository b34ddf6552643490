import { Image } from 'expo-image';
import type { ComponentRef, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Size } from '../../../helpers/media/localMedia';
import {
  LINE_WIDTH,
  MARK_SPAN,
  OUTLINE_WIDTH,
  pathOf,
  type Mark,
  type Point,
} from '../../../helpers/media/marks';
import { colors } from '../../../theme';
import { dragSurface } from '../dragSurface';
import { useDrag } from '../useDrag';

type Props = {
  ref: Ref<ComponentRef<typeof View>>;
  uri: string;
  size: Size;
  marks: Mark[];
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
};

/** A photo to draw on. */
export function MarkedPhoto({
  ref,
  uri,
  size,
  marks,
  onStart,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = size;
  const scale = MARK_SPAN / Math.max(width, height, 1);
  const onPhoto = ({ x, y }: Point): Point => ({
    x: Math.min(width, Math.max(0, x)) * scale,
    y: Math.min(height, Math.max(0, y)) * scale,
  });
  const drag = useDrag({
    onStart: (point) => onStart(onPhoto(point)),
    onMove: (point) => onMove(onPhoto(point)),
  });

  return (
    <View ref={ref} collapsable={false} style={[styles.paper, size]}>
      <Image
        source={uri}
        cachePolicy="none"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg {...size} viewBox={`0 0 ${width * scale} ${height * scale}`}>
          {marks.map((mark, index) => (
            <G
              key={index}
              fill="none"
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path
                d={pathOf(mark)}
                stroke={colors.scrim}
                strokeWidth={OUTLINE_WIDTH}
              />
              <Path
                d={pathOf(mark)}
                stroke={mark.color}
                strokeWidth={LINE_WIDTH}
              />
            </G>
          ))}
        </Svg>
      </View>
      <View
        {...drag}
        accessible
        role="img"
        aria-label={t('media.markup.canvas')}
        style={[StyleSheet.absoluteFill, dragSurface]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.page },
});
