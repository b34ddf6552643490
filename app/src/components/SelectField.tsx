import { foldText } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import type { Choice } from './ChoiceChips';
import { Field, inputBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_FROM = 10;

type Props<Value> = FieldProps & {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice among many, made in a sheet that can be searched when it is long. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find((option) => option.value === value)?.label ?? '';
  const matches = open
    ? options.filter(({ label }) => foldText(label).includes(foldText(search)))
    : [];

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${chosen}`}
        onPress={() => {
          Keyboard.dismiss();
          setSearch('');
          setOpen(true);
        }}
        style={[inputBox.box, styles.opener]}
      >
        <Text numberOfLines={1} style={styles.label}>
          {chosen}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        {options.length >= SEARCH_FROM && (
          <SearchField
            label={t('common.search')}
            value={search}
            onChangeText={setSearch}
          />
        )}
        {matches.length === 0 && (
          <Text variant="meta">{t('common.noMatches')}</Text>
        )}
        <View role="radiogroup" aria-label={field.label}>
          {matches.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
              style={styles.option}
            >
              <Text
                variant={option.value === value ? 'strong' : 'body'}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.value === value && (
                <Icon name="check" color={colors.action} />
              )}
            </Touchable>
          ))}
        </View>
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: { gap: spacing.sm, paddingHorizontal: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
