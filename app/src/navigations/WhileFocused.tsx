import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { fill?: boolean; children: ReactNode };

/** A browser keeps the other tabs behind the open one, where the Tab key must not reach them. */
export function WhileFocused({ fill, children }: Props): ReactElement {
  const webProps: object = { inert: !useIsFocused() };
  return (
    <View style={fill && styles.fill} {...webProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
