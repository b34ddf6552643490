import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import {
  colors,
  fontFamily,
  radii,
  sizes,
  spacing,
  typography,
} from '../theme';
import type { DateFieldProps } from './DateField.types';
import { Field, inputBox } from './Field';

// Without a maximum, browsers let a year run to six digits.
const LAST_DATE = '9999-12-31';

export function DateField({
  value,
  onChange,
  min,
  max = LAST_DATE,
  ...field
}: DateFieldProps): ReactElement {
  return (
    <Field {...field}>
      <View style={[inputBox.box, Boolean(field.error) && inputBox.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value ?? ''}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value || null)}
          style={input}
        />
      </View>
    </Field>
  );
}

const input: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  paddingInline: spacing.md,
  border: 0,
  borderRadius: radii.panel,
  background: colors.transparent,
  color: colors.text,
  fontFamily,
  fontSize: typography.body.fontSize,
};
