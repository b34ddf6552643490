import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useMe } from '../hooks/useMe';
import { useSession } from '../hooks/useSession';
import { readableColumn, spacing, tones } from '../theme';

type Props = {
  fullWidth: boolean;
  /** Without the button, where a slip of the thumb would end a recording. */
  isBare?: boolean;
};

/** Under every header of a shared device. Unsent work is kept, so handing over asks nothing. */
export function WhoIsSignedIn({ fullWidth, isBare }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { signOut } = useSession();
  return (
    <SafeAreaView
      role="region"
      aria-label={t('shared.signedInAs', { name: me.displayName })}
      edges={isBare ? [] : ['left', 'right']}
      style={styles.band}
    >
      <View style={[styles.row, !fullWidth && readableColumn]}>
        <Avatar person={me} size={32} />
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {me.displayName}
        </Text>
        {!isBare && (
          <Button
            variant="quiet"
            icon="lock"
            label={t('shared.handOver')}
            onPress={signOut}
          />
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: tones.action.tint },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: 40,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  // Under large text the button takes a line of its own.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
