import type { CycleStep, Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { styles } from '../styles';

type Props = { idea: Idea; step: CycleStep };

/** What advancing pays, and why someone gets nothing. */
export function Payout({ idea, step }: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const nameOf = (userId: string) =>
    idea.people.find(({ id }) => id === userId)?.displayName ?? '';
  const unpaidOthers = idea.pastDailyLimit.filter((id) => id !== me.id);

  if (idea.paidSteps.includes(step) && idea.pointRules.step_advanced > 0)
    return <Text variant="meta">{t('idea.paidBefore')}</Text>;
  if (idea.nextPayout.length + unpaidOthers.length === 0) return null;
  return (
    <View style={styles.tight}>
      {idea.nextPayout.length > 0 && (
        <View style={styles.wrap}>
          <Text variant="meta">{t('idea.payout')}</Text>
          {idea.nextPayout.map(({ userId, amount }) => (
            <Pill
              key={userId}
              tone="action"
              icon="award"
              label={t('timeline.paid', {
                name: userId === me.id ? t('idea.you') : nameOf(userId),
                amount,
              })}
            />
          ))}
        </View>
      )}
      {unpaidOthers.map((id) => (
        <Text key={id} variant="meta">
          {t('idea.colleaguePastLimit', { name: nameOf(id) })}
        </Text>
      ))}
    </View>
  );
}
