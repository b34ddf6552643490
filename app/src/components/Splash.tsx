import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Mark } from './Mark';

/** Carries on from the system's splash while the session is read from the device. public/index.html looks for its id. */
export function Splash(): ReactElement {
  return (
    <View id="splash" style={styles.page}>
      <Mark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.signIn,
  },
});
