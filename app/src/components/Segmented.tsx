import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import type { Choice } from './ChoiceChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  /** `hasUnread` puts a dot on a view that is not the open one. */
  options: readonly (Choice<Value> & { hasUnread?: boolean })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Underlines the open view instead of filling it, where the page has a main action to stand out. */
  quiet?: boolean;
};

/** Switches between two to four views of the same screen. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  quiet = false,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const selectedColor = quiet ? colors.indigo : colors.onDark;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, quiet ? styles.ruled : styles.tinted]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const dotted = option.hasUnread && !selected;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={
              dotted
                ? t('common.withNews', { label: option.label })
                : option.label
            }
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              quiet ? styles.tab : styles.pill,
              selected && (quiet ? styles.underlined : styles.filled),
            ]}
          >
            <View style={styles.label}>
              <Text
                variant="label"
                centered
                color={selected ? selectedColor : colors.textMuted}
              >
                {option.label}
              </Text>
              {dotted && <View style={styles.dot} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text a segment moves to a second row, rather than break a word.
  track: { flexDirection: 'row', flexWrap: 'wrap' },
  tinted: { borderRadius: radii.card, backgroundColor: colors.panel },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  pill: { borderRadius: radii.card },
  tab: { borderBottomWidth: 3, borderBottomColor: colors.transparent },
  label: { maxWidth: '100%', alignSelf: 'center' },
  dot: {
    position: 'absolute',
    top: -4,
    right: -7,
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  filled: { backgroundColor: colors.indigo },
  underlined: { borderBottomColor: colors.indigo },
});
