import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { tones } from '../../theme';
import type { CardMark } from './marks';

export function MarkLine({ icon, tone, label }: CardMark): ReactElement {
  const color = tones[tone].text;
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  label: { flex: 1 },
});
