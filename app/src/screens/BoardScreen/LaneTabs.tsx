import type { Board } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import { laneCount, laneName, LANES, laneTone, type Lane } from './lanes';

type Props = { board: Board; lane: Lane; onChange: (lane: Lane) => void };

/** The whole board at a glance, and the way to each part of it. */
export function LaneTabs({ board, lane: open, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('board.lanes')} style={styles.tabs}>
      {LANES.map((lane) => {
        const { text, tint } = laneTone(board, lane);
        const selected = lane === open;
        const color = selected ? colors.onDark : text;
        const isStep = lane !== 'requests' && lane !== 'done';
        return (
          <Touchable
            key={lane}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(lane)}
            style={[
              styles.tab,
              !isStep && styles.aside,
              { backgroundColor: selected ? text : tint },
            ]}
          >
            <Text variant="title" color={color}>
              {laneCount(board, lane)}
            </Text>
            <Text variant={isStep ? 'caption' : 'label'} color={color}>
              {laneName(lane)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.panel,
  },
  aside: { minWidth: '45%', flexDirection: 'row', gap: spacing.sm },
});
