import type { AdvancedIdea } from '@frontline/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useReducedMotion } from '../../components/useReducedMotion';
import { useMe } from '../../hooks/useMe';
import { colors, radii, spacing, tones } from '../../theme';
import { Confetti } from './Confetti';

const TICKS = 12;
const TICK_MS = 50;

type Props = { advanced: AdvancedIdea };

function useCountUp(target: number, atOnce: boolean): number {
  const [tick, setTick] = useState(0);
  useEffect(() => {
    if (atOnce || tick === TICKS) return;
    const timer = setTimeout(() => setTick(tick + 1), TICK_MS);
    return () => clearTimeout(timer);
  }, [atOnce, tick]);
  return atOnce ? target : Math.ceil((target * tick) / TICKS);
}

/** What the advance that was just made has paid. */
export function PointsWon({
  advanced: { step, awarded, people, paidBefore, pointRules, unpaidUserIds },
}: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const reducedMotion = useReducedMotion();
  const mine = awarded.find(({ userId }) => userId === me.id)?.amount ?? 0;
  const counted = useCountUp(mine, reducedMotion);
  const isDone = step === 'done';
  const news = isDone
    ? t('idea.finished')
    : t('idea.reached', { step: t(`steps.${step}`) });
  const others = awarded
    .filter(({ userId }) => userId !== me.id)
    .map(({ userId, amount }) =>
      t('timeline.paid', {
        amount,
        name: people.find(({ id }) => id === userId)?.displayName ?? '',
      }),
    );
  const announcement = `${news}. ${mine > 0 ? t('idea.won', { count: mine }) : ''}`;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announcement),
    [announcement],
  );

  return (
    <View role="status" style={[styles.banner, isDone && styles.party]}>
      <Icon name="award" size={isDone ? 44 : 28} color={colors.success} />
      <View style={!isDone && styles.words}>
        <Text
          variant={isDone ? 'page' : 'strong'}
          centered={isDone}
          color={colors.success}
        >
          {isDone || mine === 0 ? news : t('idea.won', { count: counted })}
        </Text>
        {isDone && mine > 0 && (
          <Text variant="strong" centered>
            {t('idea.won', { count: counted })}
          </Text>
        )}
        {others.length > 0 && (
          <Text variant="meta" centered={isDone}>
            {others.join(' · ')}
          </Text>
        )}
        {unpaidUserIds.includes(me.id) && (
          <Text variant="meta" centered={isDone}>
            {t('idea.wasPastLimit')}
          </Text>
        )}
        {paidBefore && pointRules.step_advanced > 0 && (
          <Text variant="meta">{t('idea.paidEarlier')}</Text>
        )}
      </View>
      {isDone && !reducedMotion && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: tones.success.tint,
  },
  party: { flexDirection: 'column', paddingVertical: spacing.xl },
  words: { flex: 1 },
});
