import {
  CYCLE_STEPS,
  hasPassed,
  isCycleStep,
  type Step,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { StepperFill } from './StepperFill';
import { Text } from './Text';

const NODE = 30;
const LINE = 4;
const LINKS = CYCLE_STEPS.length - 1;
/** Below this width five labels no longer fit side by side. */
const ROOM_FOR_LABELS = 350;

type Props = { step: Step; muted?: boolean };

export function Stepper({ step, muted }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showsAllLabels = width / fontScale >= ROOM_FOR_LABELS;
  const passed = CYCLE_STEPS.filter((each) => hasPassed(step, each)).length;
  const active = step === 'done' ? colors.success : colors.action;
  const color = muted ? colors.textMuted : active;
  const label = isCycleStep(step)
    ? t('idea.progress', { number: passed + 1, step: t(`steps.${step}`) })
    : t(step === 'done' ? 'idea.progressDone' : 'idea.progressDraft');

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <View style={styles.track}>
        <StepperFill
          percent={(Math.min(passed, LINKS) / LINKS) * 100}
          style={{ height: LINE, backgroundColor: color }}
        />
      </View>
      {CYCLE_STEPS.map((each, index) => {
        const isCurrent = each === step;
        return (
          <View key={each} style={styles.step}>
            <View
              style={[
                styles.node,
                index < passed && {
                  borderColor: color,
                  backgroundColor: color,
                },
                isCurrent && [styles.current, { borderColor: color }],
              ]}
            >
              {index < passed ? (
                <Icon name="check" size={16} color={colors.onDark} />
              ) : (
                <Text
                  variant="label"
                  allowFontScaling={false}
                  color={isCurrent ? color : colors.textMuted}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            {(showsAllLabels || isCurrent) && (
              <Text
                variant="caption"
                centered
                maxFontSizeMultiplier={1.3}
                color={isCurrent ? color : undefined}
                style={styles.label}
              >
                {t(`steps.${each}`)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: (NODE - LINE) / 2,
    left: '10%',
    right: '10%',
    backgroundColor: colors.border,
  },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  node: {
    width: NODE,
    height: NODE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  current: { boxShadow: `0 0 0 4px ${tones.action.tint}` },
  label: { minWidth: 88 },
});
