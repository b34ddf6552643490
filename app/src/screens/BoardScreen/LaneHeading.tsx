import type { Board } from '@frontline/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme';
import { laneCount, laneName, laneTone, type Lane } from './lanes';

type Props = { board: Board; lane: Lane };

export function LaneHeading({ board, lane }: Props): ReactElement {
  const { text, tint } = laneTone(board, lane);
  return (
    <View style={[styles.heading, { backgroundColor: tint }]}>
      <Text variant="title" role="heading" aria-level={2} color={text}>
        {laneName(lane)}
      </Text>
      <Text variant="title" color={text}>
        {laneCount(board, lane)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
  },
});
