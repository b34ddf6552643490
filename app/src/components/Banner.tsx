import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
};

/** A tinted note inside a page. */
export function Banner({
  message,
  title,
  tone = 'info',
  icon = 'info',
  action,
  children,
}: Props): ReactElement {
  const { text, tint } = tones[tone];
  const isUrgent = tone === 'danger' || tone === 'warning';
  useAnnouncement(isUrgent && (title ? `${title}. ${message}` : message));
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <View style={styles.note}>
        <View style={styles.icon}>
          <Icon name={icon} color={text} />
        </View>
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" color={text}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
          {children}
        </View>
      </View>
      {action && (
        <Button variant="secondary" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
  },
  note: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    gap: spacing.md,
  },
  icon: { paddingTop: 2 },
  words: { flex: 1, gap: 2 },
  action: { marginLeft: 'auto' },
});
