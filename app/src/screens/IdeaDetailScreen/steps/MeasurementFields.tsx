import { costOfUnit, PERIODS_PER_YEAR } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AmountField } from '../../../components/AmountField';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { TextField } from '../../../components/TextField';
import { SIDES } from '../../../helpers/media/pairing';
import { useMe } from '../../../hooks/useMe';
import {
  timesOf,
  withBetter,
  type TypedMeasurement,
} from '../editing/formValues';
import { styles } from '../styles';
import type { EditorProps } from './fields';
import { OnRequest } from './OnRequest';

const PERIODS = Object.keys(PERIODS_PER_YEAR) as TypedMeasurement['per'][];
const DIRECTIONS = ['lower', 'higher'] as const;
// A reading can be below zero, and the decimal keypad has no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'decimal-pad',
} as const);

type Props = EditorProps & { typed: TypedMeasurement };

/** What was measured and its two numbers. The rest appears once those are there. */
export function MeasurementFields({ editor, typed }: Props): ReactElement {
  const { t } = useTranslation();
  const { organization } = useMe();
  const part = (name: Exclude<keyof TypedMeasurement, 'per' | 'better'>) => ({
    label: t(`measuring.${name}`),
    value: typed[name],
    error: editor.errors[`measurement.${name}`],
    onChangeText: (text: string) =>
      editor.set('measurement', { ...typed, [name]: text }),
  });
  const hasNumbers = SIDES.every((side) => typed[side].trim() !== '');
  const hasFrequency = typed.times.trim() !== '';
  const needsPrice =
    hasFrequency && costOfUnit(typed.unit.trim(), organization) === null;

  return (
    <>
      <TextField {...part('what')} placeholder={t('measuring.whatExample')} />
      <View style={styles.numbers}>
        {SIDES.map((side) => (
          <View key={side} style={styles.number}>
            <AmountField
              {...part(side)}
              inputMode={undefined}
              keyboardType={SIGNED_KEYPAD}
            />
          </View>
        ))}
        <View style={styles.number}>
          <TextField
            {...part('unit')}
            autoCapitalize="none"
            placeholder={t('measuring.unitShort')}
          />
        </View>
      </View>
      {hasNumbers && (
        <ChoiceChips
          hideLabel
          label={t('measuring.whichIsBetter')}
          options={DIRECTIONS.map((value) => ({
            value,
            label: t(`measuring.better.${value}`),
          }))}
          value={typed.better ?? 'lower'}
          onChange={(better) =>
            editor.set('measurement', withBetter(typed, better))
          }
        />
      )}
      {(hasNumbers || hasFrequency || typed.unitCost !== '') && (
        <OnRequest
          label={t(
            hasFrequency ? 'measuring.changeTimes' : 'measuring.addTimes',
          )}
          icon={hasFrequency ? 'edit-2' : 'plus'}
          isNeeded={Boolean(part('times').error ?? part('unitCost').error)}
        >
          <AmountField
            {...part('times')}
            optional
            unit={t('measuring.timesSuffix', { count: timesOf(typed) })}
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
        </OnRequest>
      )}
    </>
  );
}
