import { CODE_LENGTH, westernDigits } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { inputBox } from '../../components/Field';
import { Text } from '../../components/Text';
import { noteActivity } from '../../helpers/activity';
import { colors, spacing, typography } from '../../theme';

type Props = {
  value: string;
  onChange: (digits: string) => void;
  label?: string;
  /** A PIN, which is neither shown nor offered to the device to remember. */
  isSecret?: boolean;
};

/** People paste "123 456", or the mail's whole subject, also after a few typed digits. */
function digitsIn(text: string): string {
  const digits = westernDigits(text.normalize('NFKC')).replace(/\D/g, '');
  return digits.slice(-CODE_LENGTH);
}

/** Boxes drawn under one real input, so that paste and autofill work. */
export function CodeInput({
  value,
  onChange,
  label,
  isSecret,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputBox.box,
              styles.box,
              focused && index === value.length && inputBox.focused,
            ]}
          >
            <Text variant="page" role="none" maxFontSizeMultiplier={1.4}>
              {isSecret && value[index] ? '•' : value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label ?? t('welcome.code')}
        value={value}
        onChangeText={(text) => onChange(digitsIn(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete={isSecret ? 'off' : 'one-time-code'}
        // A browser would offer to keep a password field's PIN for the next person.
        secureTextEntry={isSecret && Platform.OS !== 'web'}
        onChange={noteActivity}
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 60, justifyContent: 'center' },
  // iOS sends no touch to a view that is wholly transparent.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.transparent,
    fontSize: typography.body.fontSize,
  },
});
