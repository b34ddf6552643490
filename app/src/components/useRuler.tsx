import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Text } from './Text';

type Ruler = {
  /** Draws nothing. Put it inside the view that holds the words. */
  ruler: ReactElement;
  /** One for each word, and 0 until it has been measured. */
  widths: number[];
  lineHeight: number;
};

/** Measures words as they are really drawn. `fontScale` cannot tell: a browser never reports its text size. */
export function useRuler(
  words: readonly string[],
  textProps: ComponentProps<typeof Text>,
): Ruler {
  const [sizes, setSizes] = useState<Record<string, LayoutRectangle>>({});

  function record(word: string, size: LayoutRectangle) {
    // In a browser, a screen that another covers has no size.
    if (size.width > 0) setSizes((known) => ({ ...known, [word]: size }));
  }

  return {
    widths: words.map((word) => Math.ceil(sizes[word]?.width ?? 0)),
    lineHeight: Math.max(...words.map((word) => sizes[word]?.height ?? 0)),
    ruler: (
      <View aria-hidden style={styles.ruler}>
        {[...new Set(words)].map((word) => (
          <Text
            key={word}
            {...textProps}
            onLayout={({ nativeEvent }) => record(word, nativeEvent.layout)}
          >
            {word}
          </Text>
        ))}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  ruler: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
});
