import { CYCLE_STEPS, type Dashboard, type Step } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRuler } from '../../components/useRuler';
import { formatNumber } from '../../helpers/format';
import { stepTones, tones } from '../../theme';
import { styles } from './styles';

const SHOWN_STEPS = [...CYCLE_STEPS, 'done'] as const;

type Props = { counts: Dashboard['ideasByStep']; onOpen: (step: Step) => void };

export function IdeasByStep({ counts, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { ruler, widths } = useRuler(
    SHOWN_STEPS.map((step) => t(`steps.${step}`)),
    { variant: 'body' },
  );
  const most = Math.max(...SHOWN_STEPS.map((step) => counts[step]));
  if (most === 0) return null;

  return (
    <Panel title={t('impact.byStep')}>
      <Text variant="meta" style={styles.hint}>
        {t('impact.byStepHint')}
      </Text>
      <View>
        {ruler}
        {SHOWN_STEPS.map((step) => (
          <Touchable
            key={step}
            aria-label={t('impact.stepCount', {
              step: t(`steps.${step}`),
              count: counts[step],
            })}
            onPress={() => onOpen(step)}
            style={styles.line}
          >
            <View style={styles.step}>
              <Text style={{ minWidth: Math.max(...widths) }}>
                {t(`steps.${step}`)}
              </Text>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * counts[step]) / most}%`,
                      backgroundColor: tones[stepTones[step]].text,
                    },
                  ]}
                />
              </View>
            </View>
            <Text variant="strong" style={styles.stepCount}>
              {formatNumber(counts[step])}
            </Text>
            <Icon name="chevron-right" />
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}
