import type { Agenda, HuddleTopic } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors, radii, spacing, tones, type Tone } from '../../theme';

const TONES: Record<HuddleTopic, Tone> = {
  new: 'info',
  stuck: 'warning',
  due: 'accent',
  votes: 'action',
  wins: 'success',
};

type Props = { items: Agenda['items']; place: number; topic: HuddleTopic };

/** Where the huddle stands, and the question to put to the team. */
export function Progress({ items, place, topic }: Props): ReactElement {
  const { t } = useTranslation();
  const name = t(`huddle.topics.${topic}`);
  const count = t('huddle.place', { number: place + 1, total: items.length });
  const { text, tint } = tones[TONES[topic]];
  useAnnouncement(`${name}, ${count}. ${items[place]?.card.title}`);
  return (
    <View style={[styles.band, { backgroundColor: tint }]}>
      <View aria-hidden style={styles.track}>
        {items.map((item, index) => (
          <View
            key={item.card.id}
            style={[
              styles.tick,
              index > 0 &&
                items[index - 1]?.topic !== item.topic &&
                styles.apart,
              index <= place && {
                backgroundColor: tones[TONES[item.topic]].text,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="heading" aria-level={2} color={text}>
          {name}
        </Text>
        <Text variant="label">{count}</Text>
      </View>
      <Text>{t(`huddle.questions.${topic}`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card },
  track: { flexDirection: 'row', gap: 2, marginBottom: spacing.xs },
  tick: {
    flex: 1,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  apart: { marginLeft: spacing.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
