import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance, Keyboard, Platform, StyleSheet, View } from 'react-native';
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

const HAS_DIALOG = Platform.OS === 'android';

/** Opens a dialog on Android, and a calendar below the field on iOS. */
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
  const range = {
    minimumDate: min ? fromCalendarDate(min) : undefined,
    maximumDate: max ? fromCalendarDate(max) : undefined,
  };
  const choose = (date: Date) => {
    setPicking(false);
    onChange(toCalendarDate(date));
  };

  // The dialog outlives the render that opened it, and must answer to the latest one.
  const latestChoose = useRef(choose);
  useEffect(() => {
    latestChoose.current = choose;
  });

  // The app has no dark look, but the dialog would follow the phone's.
  useEffect(() => {
    if (HAS_DIALOG) Appearance.setColorScheme('light');
  }, []);

  useEffect(() => {
    if (HAS_DIALOG && picking)
      return () => void DateTimePickerAndroid.dismiss('date');
  }, [picking]);

  function toggle() {
    Keyboard.dismiss();
    setPicking(!picking);
    if (!HAS_DIALOG || picking) return;
    // As a component, the dialog would jump back to `value` on every render.
    DateTimePickerAndroid.open({
      mode: 'date',
      value: marked,
      ...range,
      onValueChange: (_, date) => latestChoose.current(date),
      onDismiss: () => setPicking(false),
      onError: () => setPicking(false),
    });
  }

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
          onPress={toggle}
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
      {picking && !HAS_DIALOG && (
        <>
          <DateTimePicker
            mode="date"
            display="inline"
            accentColor={colors.action}
            value={marked}
            {...range}
            onValueChange={(_, date) => choose(date)}
          />
          {/* The calendar reports no tap on the day that it already marks. */}
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => choose(marked)}
          />
        </>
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
