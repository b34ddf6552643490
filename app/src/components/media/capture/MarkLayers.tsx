import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Size } from '../../../helpers/media/localMedia';
import {
  areaOf,
  isBlur,
  LINE_WIDTH,
  MARK_SPAN,
  OUTLINE_WIDTH,
  pathOf,
  type Mark,
} from '../../../helpers/media/marks';
import { colors } from '../../../theme';

type Props = {
  uri: string;
  size: Size;
  marks: Mark[];
  /** Is called for the photo and for each blur. */
  onLoad?: () => void;
  onError?: () => void;
};

/** A photo, its blurs, and the lines above them. They fill a view of this `size`. */
export function MarkLayers({
  uri,
  size,
  marks,
  ...events
}: Props): ReactElement {
  const scale = MARK_SPAN / Math.max(size.width, size.height, 1);
  const picture = {
    ...events,
    cachePolicy: 'none',
    contentFit: 'fill',
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
  } as const;

  return (
    <>
      <Image {...picture} source={uri} allowDownscaling={false} />
      {marks.filter(isBlur).map((mark, index) => {
        const { x, y, width, height } = areaOf(mark, size);
        return (
          <View
            key={index}
            style={[styles.cover, { left: x, top: y, width, height }]}
          >
            {mark.patch && <Image {...picture} source={mark.patch} />}
          </View>
        );
      })}
      <View style={StyleSheet.absoluteFill}>
        <Svg
          {...size}
          viewBox={`0 0 ${size.width * scale} ${size.height * scale}`}
        >
          {marks
            .filter((mark) => !isBlur(mark))
            .map((mark, index) => (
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
    </>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that a blur which has not been drawn yet hides just as much.
  cover: { position: 'absolute', backgroundColor: colors.outline },
});
