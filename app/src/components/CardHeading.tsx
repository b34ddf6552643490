import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

const ROOM_FOR_TITLE = 140;

type Props = {
  title: string;
  facts: string[];
  /** A status or a price. It moves below the title when the two no longer fit side by side. */
  children?: ReactNode;
};

export function CardHeading({ title, facts, children }: Props): ReactElement {
  const flexBasis = ROOM_FOR_TITLE * useWindowDimensions().fontScale;
  return (
    <View style={styles.heading}>
      <View style={[styles.words, { flexBasis }]}>
        <Text variant="title">{title}</Text>
        <Text variant="meta">{facts.join(' · ')}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
