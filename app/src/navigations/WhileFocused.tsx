import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

type Props = { fill?: boolean; children: ReactNode };

const hiddenInBrowser = Platform.select<object>({
  web: { visibility: 'hidden' },
});

/** A browser keeps other screens behind the open one, where the Tab key must not reach them. */
export function WhileFocused({ fill, children }: Props): ReactElement {
  const focused = useIsFocused();
  return (
    <View style={[fill && styles.fill, !focused && hiddenInBrowser]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
