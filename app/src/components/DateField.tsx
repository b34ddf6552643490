import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import {
  formatCalendarDate,
  fromCalendarDate,
  toCalendarDate,
} from '../helpers/format';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import type { DateFieldProps } from './DateField.types';
import { Field, inputBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const shown = value ? formatCalendarDate(value) : t('common.chooseDate');
  const marked = value ? fromCalendarDate(value) : new Date();
  const choose = (date: Date) => {
    setPicking(false);
    onChange(toCalendarDate(date));
  };

  return (
    <Field {...field}>
      <View
        style={[
          inputBox.box,
          picking && inputBox.focused,
          Boolean(field.error) && inputBox.invalid,
        ]}
      >
        <Touchable
          aria-label={field.label}
          aria-valuetext={shown}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(!picking);
          }}
          style={styles.opener}
        >
          <Icon name="calendar" />
          <Text color={value ? colors.text : colors.placeholder}>{shown}</Text>
        </Touchable>
        {value ? (
          <IconButton
            icon="x"
            label={t('common.clearDate')}
            color={colors.textMuted}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {picking && (
        <DateTimePicker
          mode="date"
          value={marked}
          minimumDate={min ? fromCalendarDate(min) : undefined}
          maximumDate={max ? fromCalendarDate(max) : undefined}
          onValueChange={(_, date) => choose(date)}
          onDismiss={() => setPicking(false)}
          {...(Platform.OS === 'ios' && {
            display: 'inline',
            accentColor: colors.action,
          })}
        />
      )}
      {/* The iOS calendar reports no tap on the day that it already marks. */}
      {picking && Platform.OS === 'ios' && (
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={() => choose(marked)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
