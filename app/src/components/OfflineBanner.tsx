import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('common.offline'));
  return (
    <View role="status" style={styles.banner}>
      <Icon name="wifi-off" size={16} color={tones.warning.text} />
      <Text variant="label" color={tones.warning.text}>
        {t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: tones.warning.tint,
  },
});
