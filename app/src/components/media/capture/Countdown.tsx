import { MEDIA_LIMITS } from '@frontline/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { Text } from '../../Text';
import { useHoldUnlocked } from '../../useHoldUnlocked';

const TICK_MS = 250;

/** Counts down from when it first shows. The camera stops the video by itself. */
export function Countdown(): ReactElement {
  const { t } = useTranslation();
  useHoldUnlocked(true);
  const [elapsed, setElapsed] = useState(0);
  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(
      () => setElapsed(Math.floor((Date.now() - startedAt) / 1000)),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.max(0, MEDIA_LIMITS.videoSeconds - elapsed);
  return (
    <View role="timer" style={styles.pill}>
      <View style={styles.dot} />
      <Text variant="title" color={colors.onDark} style={styles.digits}>
        {t('media.camera.secondsLeft', { seconds })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.onDark,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
