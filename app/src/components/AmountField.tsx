import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney, formatNumber, readAmount } from '../helpers/format';
import { spacing } from '../theme';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'value' | 'trailing'> & {
  /** The text as typed. `readAmount` gives its number. */
  value: string;
  currency?: string;
  unit?: string;
};

/** A number field that shows how it read what was typed, unless that would only repeat it. */
export function AmountField({
  currency,
  unit,
  hint,
  error,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const amount = readAmount(field.value);
  const suffix = currency ?? unit;
  const write = (value: number) =>
    currency
      ? formatMoney(value, currency)
      : `${formatNumber(value)} ${unit ?? ''}`.trim();

  return (
    <TextField
      inputMode="decimal"
      error={amount.ok ? error : amount.message}
      hint={
        amount.ok &&
        amount.value !== null &&
        (currency || formatNumber(amount.value) !== field.value.trim())
          ? t('common.readAs', { amount: write(amount.value) })
          : hint
      }
      trailing={
        suffix ? (
          <Text variant="meta" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </Text>
        ) : null
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  suffix: { maxWidth: '45%', paddingRight: spacing.md },
});
