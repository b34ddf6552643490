import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { noteActivity } from '../helpers/activity';
import { colors, sizes, spacing, typography } from '../theme';
import { Field, inputBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { plainInput } from './plainInput';

export type TextInputRef = ComponentRef<typeof TextInput>;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    icon?: IconName;
    /** Shown at the end of the box: a unit or a button. */
    trailing?: ReactNode;
    /** The lines that an empty multiline field shows. It grows with its text. */
    minLines?: number;
    ref?: Ref<TextInputRef>;
  };

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  icon,
  trailing,
  minLines = 3,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const minHeight = minLines * typography.body.lineHeight + 2 * spacing.md;
  return (
    <Field {...{ label, hideLabel, optional, hint, error }}>
      <View
        style={[
          inputBox.box,
          focused && inputBox.focused,
          Boolean(error) && inputBox.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.placeholder}
          // The keys of a phone's keyboard are no touches of the app's.
          onChange={noteActivity}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            plainInput,
            input.multiline && [styles.multiline, { minHeight }],
          ]}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    maxHeight: 280,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
