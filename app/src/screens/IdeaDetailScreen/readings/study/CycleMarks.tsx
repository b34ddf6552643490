import { PHASES, SECONDS } from '@frontline/core';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import type { Playback } from '../../../../components/media/playback/usePlayback';
import { PillButton } from '../../../../components/media/Stage';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatReading, formatStopwatch } from '../../../../helpers/readings';
import { colors, opacities, radii, sizes, spacing } from '../../../../theme';
import type { Cycles } from './useCycles';

/** Less than any frame, and more than a mark is rounded by. */
const SHORTEST_SECONDS = 0.015;

type Props = { cycles: Cycles; playback: Playback; canMark: boolean };

/** A video's marked cycles, and the buttons that mark the next. */
export function CycleMarks({ cycles, playback, canMark }: Props): ReactElement {
  const { t } = useTranslation();
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const [pickedId, setPickedId] = useState<string>();
  const { marked, start, phase } = cycles;
  const picked = marked.find(({ id }) => id === pickedId);
  const standing = (picked ?? marked.at(-1))?.standing ?? 'counts';
  const soFar = start === undefined ? 0 : playback.time - start;
  const canEnd = soFar > SHORTEST_SECONDS;

  return (
    <>
      {marked.length > 0 && (
        <View style={styles.row}>
          <ScrollView
            ref={row}
            horizontal
            role="radiogroup"
            aria-label={t('study.cycles')}
            onContentSizeChange={() => row.current?.scrollToEnd()}
            contentContainerStyle={styles.cycles}
          >
            {marked.map(({ id, value, clip, unsent }, index) => (
              <PillButton
                key={id}
                role="radio"
                selected={id === pickedId}
                icon={unsent?.refusal ? 'alert-circle' : undefined}
                label={t('study.cycle', {
                  index: index + 1,
                  value: formatReading(value, SECONDS),
                })}
                onPress={() => {
                  setPickedId(id);
                  playback.seek(clip.start);
                }}
              />
            ))}
          </ScrollView>
          {picked?.canWithdraw && (
            <IconButton
              icon="trash-2"
              label={t('readings.withdrawReading', {
                value: formatReading(picked.value, SECONDS),
              })}
              color={colors.onDark}
              onPress={() => cycles.withdraw(picked.id)}
            />
          )}
        </View>
      )}
      {standing !== 'counts' && (
        <Text variant="meta" color={colors.onDarkMuted} centered>
          {t(`readings.standing.${standing}`)}
        </Text>
      )}
      {canMark && marked.length === 0 && (
        <View style={styles.hint}>
          <Text variant="meta" color={colors.onDarkMuted} centered>
            {t(start === undefined ? 'study.hintStart' : 'study.hintEnd')}
          </Text>
        </View>
      )}
      {canMark && (
        <>
          <View
            role="radiogroup"
            aria-label={t('readings.phase')}
            style={styles.row}
          >
            {PHASES.map((value) => (
              <PillButton
                key={value}
                role="radio"
                label={t(`readings.phases.${value}`)}
                selected={value === phase}
                onPress={() => cycles.setPhase(value)}
              />
            ))}
          </View>
          <View style={styles.row}>
            <MarkButton
              label={t('study.markStart')}
              detail={start === undefined ? undefined : formatStopwatch(start)}
              isNext={start === undefined}
              onPress={() => cycles.markStart(playback.now())}
            />
            <MarkButton
              label={t('study.markEnd')}
              detail={canEnd ? `+${formatStopwatch(soFar)}` : undefined}
              isNext={canEnd}
              disabled={!canEnd}
              onPress={() => cycles.markEnd(playback.now())}
            />
          </View>
        </>
      )}
    </>
  );
}

type MarkProps = {
  label: string;
  detail: string | undefined;
  isNext: boolean;
  disabled?: boolean;
  onPress: () => void;
};

function MarkButton({
  label,
  detail,
  isNext,
  disabled,
  onPress,
}: MarkProps): ReactElement {
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.mark, isNext && styles.next, disabled && styles.disabled]}
    >
      <Text
        variant="strong"
        color={colors.onDark}
        centered
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
      {detail ? (
        <Text
          variant="meta"
          color={colors.onDark}
          maxFontSizeMultiplier={1.4}
          style={styles.detail}
        >
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  cycles: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  hint: { minHeight: sizes.touch, justifyContent: 'center' },
  mark: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.onDarkTint,
  },
  next: { backgroundColor: colors.action },
  disabled: { opacity: opacities.disabled },
  detail: { fontVariant: ['tabular-nums'] },
});
