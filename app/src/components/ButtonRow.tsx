import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

const ROOM_FOR_LABEL = 120;

type Props = { children: ReactNode };

/** Buttons of equal width, which stack when they no longer fit side by side. */
export function ButtonRow({ children }: Props): ReactElement {
  const flexBasis = ROOM_FOR_LABEL * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? (
          <View style={[styles.cell, { flexBasis }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1 },
});
