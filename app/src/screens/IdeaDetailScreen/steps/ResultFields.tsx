import {
  costOfUnit,
  describeMeasurement,
  PERIODS_PER_YEAR,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AmountField } from '../../../components/AmountField';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { MeasuredResult } from '../../../components/MeasuredResult';
import { TextField } from '../../../components/TextField';
import { isSameValue } from '../../../helpers/changedFields';
import { useMe } from '../../../hooks/useMe';
import {
  BLANK_MEASUREMENT,
  readFields,
  type TypedMeasurement,
} from '../editing/formValues';
import { styles } from '../styles';
import { IdeaTextField, type EditorProps } from './fields';

const PERIODS = Object.keys(PERIODS_PER_YEAR) as TypedMeasurement['per'][];
// A reading can be below zero, and the decimal keypad has no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'decimal-pad',
} as const);

function MeasurementFields({
  editor,
  typed,
}: EditorProps & { typed: TypedMeasurement }): ReactElement {
  const { t } = useTranslation();
  const { organization } = useMe();
  const part = (name: Exclude<keyof TypedMeasurement, 'per'>) => ({
    label: t(`measuring.${name}`),
    value: typed[name],
    error: editor.errors[`measurement.${name}`],
    onChangeText: (text: string) =>
      editor.set('measurement', { ...typed, [name]: text }),
  });
  const hasFrequency = typed.times.trim() !== '';
  const needsPrice =
    hasFrequency && costOfUnit(typed.unit.trim(), organization) === null;

  return (
    <>
      <TextField {...part('what')} placeholder={t('measuring.whatExample')} />
      <View style={styles.columns}>
        {(['before', 'after'] as const).map((side) => (
          <View key={side} style={styles.grow}>
            <AmountField
              {...part(side)}
              inputMode={undefined}
              keyboardType={SIGNED_KEYPAD}
            />
          </View>
        ))}
      </View>
      <TextField
        {...part('unit')}
        optional
        autoCapitalize="none"
        placeholder={t('measuring.unitExample')}
      />
      <AmountField
        {...part('times')}
        optional
        unit={t('measuring.timesUnit')}
        hint={t('measuring.timesHint')}
      />
      {hasFrequency && (
        <ChoiceChips
          hideLabel
          label={t('measuring.period')}
          options={PERIODS.map((per) => ({
            value: per,
            label: t(`measuring.per.${per}`),
          }))}
          value={typed.per}
          onChange={(per) => editor.set('measurement', { ...typed, per })}
        />
      )}
      {(needsPrice || typed.unitCost !== '') && (
        <AmountField
          {...part('unitCost')}
          optional
          currency={organization.currency}
        />
      )}
    </>
  );
}

/** The result in words, in numbers, or both. */
export function ResultFields({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const typed = editor.values.measurement;
  const { measurement } = readFields(['measurement'], editor.values).fields;
  const [isAsking, setAsking] = useState(false);
  const remove = () => editor.set('measurement', null);

  function toggle() {
    if (!typed) editor.set('measurement', BLANK_MEASUREMENT);
    else if (isSameValue(typed, BLANK_MEASUREMENT)) remove();
    else setAsking(true);
  }

  return (
    <>
      {typed && <MeasurementFields editor={editor} typed={typed} />}
      {measurement && <MeasuredResult measurement={measurement} />}
      <IdeaTextField
        editor={editor}
        name="verifyResult"
        minLines={2}
        placeholder={measurement ? describeMeasurement(measurement) : undefined}
        hint={typed ? t('measuring.sentenceHint') : undefined}
      />
      <Button
        variant={typed ? 'quiet' : 'secondary'}
        icon={typed ? 'x' : 'bar-chart-2'}
        label={t(typed ? 'measuring.remove' : 'measuring.add')}
        onPress={toggle}
      />
      <DiscardSheet
        what="numbers"
        visible={isAsking}
        onDiscard={remove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
