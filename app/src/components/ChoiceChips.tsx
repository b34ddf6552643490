import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = FieldProps & {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

/** One choice among a few, as chips that wrap. */
export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
