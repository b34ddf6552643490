import {
  newReadingBodySchema,
  PHASES,
  SECONDS,
  seriesUnit,
  type Idea,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../../../components/AmountField';
import { Button } from '../../../../components/Button';
import { ChoiceChips } from '../../../../components/ChoiceChips';
import { Segmented } from '../../../../components/Segmented';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { announce } from '../../../../helpers/announce';
import { readAmount } from '../../../../helpers/format';
import { formatReading } from '../../../../helpers/readings';
import { colors, sizes, spacing } from '../../../../theme';
import { useMeasuring, type Measuring } from '../useMeasuring';
import { useReadingActions, useReadings } from '../useReadings';
import { Counter } from './Counter';
import { Stopwatch } from './Stopwatch';

const TOOLS = ['counter', 'stopwatch', 'typed'] as const;
const entrySchema = newReadingBodySchema.pick({ value: true, unit: true });

type Props = { idea: Idea; onClose: () => void };

/** Takes one reading after another. It needs no connection. */
export function MeasureSheet({ idea, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [measuring, change] = useMeasuring(idea);
  const { readings } = useReadings(idea);
  const { log, withdraw } = useReadingActions(idea);
  const [saved, setSaved] = useState<{ id: string; message: string }>();
  const [errors, setErrors] = useState<{ value?: string; unit?: string }>({});
  const { tool, phase, count, startedAt, typed } = measuring;
  const unitField = tool === 'counter' ? 'countUnit' : 'typedUnit';

  function save(value: unknown, typedUnit: string, next: Partial<Measuring>) {
    const entry = entrySchema.safeParse({ value, unit: typedUnit });
    const issues = entry.error?.issues ?? [];
    setErrors(
      Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    );
    if (!entry.success) return;
    const known = readings.map((reading) => reading.unit);
    const unit = seriesUnit(entry.data.unit ?? '', known);
    const id = log({ phase, value: entry.data.value, unit, method: tool });
    const message = t(`readings.measure.saved.${phase}`, {
      value: formatReading(entry.data.value, unit),
    });
    change(next);
    setSaved({ id, message });
    announce(message);
  }

  function saveEntry() {
    const unit = measuring[unitField];
    if (tool === 'counter') return save(count, unit, { count: 0 });
    const amount = readAmount(typed);
    save(amount.ok ? amount.value : null, unit, { typed: '' });
  }

  function undo(id: string) {
    withdraw(id);
    setSaved(undefined);
  }

  return (
    <Sheet
      visible
      title={t('readings.measure.title')}
      onClose={onClose}
      footer={
        <>
          {/* Always there, so that the pad does not move from under a finger. */}
          <View style={styles.saved}>
            <Text
              role="status"
              variant={saved ? 'label' : 'meta'}
              color={saved && colors.success}
              style={styles.message}
            >
              {saved?.message ?? t('readings.measure.keptHint')}
            </Text>
            {saved && (
              <Button
                variant="quiet"
                label={t('readings.measure.undo')}
                onPress={() => undo(saved.id)}
              />
            )}
          </View>
          {tool !== 'stopwatch' && (
            <Button
              variant={tool === 'counter' ? 'secondary' : 'primary'}
              label={t(`readings.measure.saveAs.${phase}`)}
              onPress={saveEntry}
            />
          )}
        </>
      }
    >
      <Segmented
        label={t('readings.measure.tool')}
        options={TOOLS.map((value) => ({
          value,
          label: t(`readings.measure.tools.${value}`),
        }))}
        value={tool}
        onChange={(value) => {
          setErrors({});
          change({ tool: value });
        }}
      />
      <ChoiceChips
        label={t('readings.phase')}
        hint={idea.readings.isFixed ? t('readings.measure.fixed') : undefined}
        options={PHASES.map((value) => ({
          value,
          label: t(`readings.phases.${value}`),
        }))}
        value={phase}
        onChange={(value) => change({ phase: value })}
      />
      {tool === 'counter' && (
        <Counter count={count} onChange={(value) => change({ count: value })} />
      )}
      {tool === 'stopwatch' && (
        <Stopwatch
          startedAt={startedAt}
          onChange={(value) => change({ startedAt: value })}
          onTimed={(seconds, next) =>
            save(seconds, SECONDS, { startedAt: next })
          }
        />
      )}
      {tool === 'typed' && (
        <AmountField
          label={t('readings.measure.value')}
          value={typed}
          unit={measuring.typedUnit}
          error={errors.value}
          onChangeText={(value) => {
            setErrors({});
            change({ typed: value });
          }}
          onSubmitEditing={saveEntry}
        />
      )}
      {tool !== 'stopwatch' && (
        <TextField
          optional
          label={t(
            tool === 'counter' ? 'readings.measure.counting' : 'readings.unit',
          )}
          hint={readings.length > 0 ? t('readings.unitHint') : undefined}
          autoCapitalize="none"
          value={measuring[unitField]}
          error={errors.unit}
          onChangeText={(value) => change({ [unitField]: value })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saved: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  message: { flex: 1 },
});
