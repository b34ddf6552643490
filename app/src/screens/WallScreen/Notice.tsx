import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mark } from '../../components/Mark';
import { colors, spacing } from '../../theme';
import { WallText } from './WallText';

type Props = { title: string; hint: string; dark?: boolean };

/** Fills the wall while it has no board to show. */
export function Notice({ title, hint, dark }: Props): ReactElement {
  return (
    <View role="main" style={[styles.notice, dark && styles.dark]}>
      <Mark size={120} />
      <WallText
        role="heading"
        size="team"
        color={colors.onDark}
        style={styles.words}
      >
        {title}
      </WallText>
      <WallText size="title" color={colors.onDarkMuted} style={styles.words}>
        {hint}
      </WallText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.indigo,
  },
  dark: { backgroundColor: colors.black },
  words: { textAlign: 'center' },
});
