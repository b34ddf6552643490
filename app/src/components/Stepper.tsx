import {
  CYCLE_STEPS,
  hasPassed,
  isCycleStep,
  type Step,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { StepperFill } from './StepperFill';
import { Text } from './Text';
import { useRuler } from './useRuler';

const BAR = 6;

/** Whether names of these widths, each centred in an equal column, keep clear of their neighbours. */
function fitSideBySide(widths: number[], room: number): boolean {
  const column = room / widths.length;
  return widths.every(
    (width, index) =>
      !room || (width + (widths[index + 1] ?? 0)) / 2 + spacing.xs <= column,
  );
}

type Props = { step: Step; muted?: boolean };

/** One bar in five parts, filled up to the end of the step that the idea is at. */
export function Stepper({ step, muted }: Props): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const names = CYCLE_STEPS.map((each) => t(`steps.${each}`));
  const { ruler, widths } = useRuler(names, { variant: 'caption' });
  const passed = CYCLE_STEPS.filter((each) => hasPassed(step, each)).length;
  const filled = isCycleStep(step) ? passed + 1 : passed;
  const active = step === 'done' ? colors.success : colors.action;
  const color = muted ? colors.textMuted : active;
  const label = isCycleStep(step)
    ? t('idea.progress', { number: passed + 1, step: t(`steps.${step}`) })
    : t(step === 'done' ? 'idea.progressDone' : 'idea.progressDraft');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.stepper}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {ruler}
      {fitSideBySide(widths, width) ? (
        <View style={styles.row}>
          {CYCLE_STEPS.map((each, index) => (
            <View key={each} style={styles.step}>
              <Text
                variant="caption"
                centered
                color={each === step ? color : undefined}
                style={[
                  { minWidth: (widths[index] ?? 0) + spacing.xs },
                  each !== step && styles.other,
                ]}
              >
                {names[index]}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <Text variant="caption" centered color={color}>
          {label}
        </Text>
      )}
      <View style={styles.track}>
        <StepperFill
          percent={(filled / CYCLE_STEPS.length) * 100}
          style={{ height: BAR, backgroundColor: color }}
        />
        <View style={styles.parts}>
          {CYCLE_STEPS.slice(1).map((each) => (
            <View key={each} style={styles.gap} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: {
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  parts: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
  gap: { width: spacing.xs, backgroundColor: colors.page },
  other: { fontWeight: '400' },
  step: { flex: 1, alignItems: 'center' },
});
