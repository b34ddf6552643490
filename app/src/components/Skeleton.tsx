import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Card } from './Card';
import { useReducedMotion } from './useReducedMotion';

type Props = { count?: number };

/** Pulsing cards that stand in for content on its way. */
export function Skeleton({ count = 3 }: Props): ReactElement {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (reducedMotion) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bar, styles.title]} />
          <View style={styles.bar} />
          <View style={[styles.bar, styles.short]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  bar: {
    height: 14,
    borderRadius: radii.round,
    backgroundColor: colors.skeleton,
  },
  title: { width: '70%', height: 18 },
  short: { width: '40%' },
});
