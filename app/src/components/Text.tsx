import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typography } from '../theme';

/** The largest headings grow less than the text below them, as the phones' own do. */
const LARGE_HEADING_GROWTH = 1.6;

type Props = TextProps & {
  variant?: keyof typeof typography;
  /** A value from the theme, in place of the variant's own. */
  color?: string;
  centered?: boolean;
};

export function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const isLarge = variant === 'welcome' || variant === 'page';
  const isHeading = isLarge || variant === 'heading';
  return (
    <NativeText
      {...(isHeading && !rest.role && { role: 'heading', 'aria-level': 1 })}
      maxFontSizeMultiplier={isLarge ? LARGE_HEADING_GROWTH : undefined}
      style={[
        styles[variant],
        color !== undefined && { color },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  welcome: { ...typography.welcome, color: colors.onDark },
  page: { ...typography.page, color: colors.indigo },
  heading: { ...typography.heading, color: colors.indigo },
  title: { ...typography.title, color: colors.indigo },
  body: { ...typography.body, color: colors.text },
  strong: { ...typography.strong, color: colors.text },
  meta: { ...typography.meta, color: colors.textMuted },
  label: { ...typography.label, color: colors.text },
  caption: { ...typography.caption, color: colors.textMuted },
  centered: { textAlign: 'center' },
});
