import { MEDIA_LIMITS } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../helpers/media/clock';
import { moveEnd, type Trim } from '../../../helpers/media/trim';
import { colors } from '../../../theme';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { Track } from '../Track';

type Props = { trim: Trim; duration: number; onChange: (trim: Trim) => void };

/** Chooses the part of a long clip that is kept. */
export function TrimFields({ trim, duration, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="strong">
        {t('media.trim.title', { seconds: MEDIA_LIMITS.videoSeconds })}
      </Text>
      <Text variant="meta">
        {t('media.trim.kept', {
          start: formatClock(trim.start),
          end: formatClock(trim.end),
          length: formatClock(duration),
        })}
      </Text>
      {(['start', 'end'] as const).map((which) => {
        const moveTo = (seconds: number) =>
          onChange(moveEnd(trim, which, seconds, duration));
        return (
          <View key={which} style={styles.row}>
            <Text variant="label" style={styles.name}>
              {t(`media.trim.${which}.name`)}
            </Text>
            <IconButton
              repeats
              icon="minus"
              label={t(`media.trim.${which}.earlier`)}
              onPress={() => moveTo(trim[which] - 1)}
            />
            <Track
              label={t(`media.trim.${which}.name`)}
              valueText={formatClock(trim[which])}
              share={trim[which] / duration}
              filled={[trim.start / duration, trim.end / duration]}
              color={colors.action}
              emptyColor={colors.border}
              onChange={(share) => moveTo(share * duration)}
            />
            <IconButton
              repeats
              icon="plus"
              label={t(`media.trim.${which}.later`)}
              onPress={() => moveTo(trim[which] + 1)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { minWidth: 40 },
});
