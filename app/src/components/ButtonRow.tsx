import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

type Props = { children: ReactNode };

/** Buttons of equal width, which stack when they no longer fit side by side. */
export function ButtonRow({ children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={styles.cell}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: 120 },
});
