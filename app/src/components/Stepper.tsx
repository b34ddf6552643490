import {
  CYCLE_STEPS,
  hasPassed,
  isCycleStep,
  type Step,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { StepperFill } from './StepperFill';
import { Text } from './Text';
import { useRuler } from './useRuler';

const NODE = 30;
const LINE = 4;
const LINKS = CYCLE_STEPS.length - 1;

/** Whether names of these widths, each centred in an equal column, keep clear of their neighbours. */
function fitSideBySide(widths: number[], room: number): boolean {
  const column = room / widths.length;
  return widths.every(
    (width, index) =>
      !room || (width + (widths[index + 1] ?? 0)) / 2 + spacing.xs <= column,
  );
}

type Props = { step: Step; muted?: boolean };

export function Stepper({ step, muted }: Props): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const names = CYCLE_STEPS.map((each) => t(`steps.${each}`));
  const { ruler, widths } = useRuler(names, { variant: 'caption' });
  const passed = CYCLE_STEPS.filter((each) => hasPassed(step, each)).length;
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
      <View style={styles.row}>
        <View style={styles.track}>
          <StepperFill
            percent={(Math.min(passed, LINKS) / LINKS) * 100}
            style={{ height: LINE, backgroundColor: color }}
          />
        </View>
        {CYCLE_STEPS.map((each, index) => (
          <View key={each} style={styles.step}>
            <View
              style={[
                styles.node,
                index < passed && {
                  borderColor: color,
                  backgroundColor: color,
                },
                each === step && [styles.current, { borderColor: color }],
              ]}
            >
              {index < passed ? (
                <Icon name="check" size={16} color={colors.onDark} />
              ) : (
                <Text
                  variant="label"
                  allowFontScaling={false}
                  color={each === step ? color : colors.textMuted}
                  style={styles.number}
                >
                  {index + 1}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
      {fitSideBySide(widths, width) ? (
        <View style={styles.row}>
          {CYCLE_STEPS.map((each, index) => (
            <View key={each} style={styles.step}>
              <Text
                variant="caption"
                centered
                color={each === step ? color : undefined}
                style={{ minWidth: (widths[index] ?? 0) + spacing.xs }}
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
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    top: '50%',
    left: '10%',
    right: '10%',
    marginTop: -LINE / 2,
    backgroundColor: colors.border,
  },
  step: { flex: 1, alignItems: 'center' },
  node: {
    minWidth: NODE,
    minHeight: NODE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  current: { boxShadow: `0 0 0 4px ${tones.action.tint}` },
  number: { lineHeight: 16 },
});
