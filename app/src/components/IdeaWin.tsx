import { isolated, type IdeaCard } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { changeOf } from '../helpers/cardFacts';
import { colors, radii, spacing, tones, typography } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const NAMES_SHOWN = 3;

type Props = Pick<IdeaCard, 'people'> & { win: NonNullable<IdeaCard['win']> };

/** What a done idea changed, and who did it. */
export function IdeaWin({ win, people }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, tint } = tones[win.isWorse ? 'neutral' : 'success'];
  const names = people
    .slice(0, NAMES_SHOWN)
    .map(({ displayName }) => isolated(displayName))
    .join(', ');
  const others = people.length - NAMES_SHOWN;
  const change = changeOf(win);
  const what = change ? win.what : win.result;
  return (
    <View style={[styles.win, { backgroundColor: tint }]}>
      {change ? (
        <Text color={text} style={styles.figure}>
          {change}
        </Text>
      ) : (
        <Icon name="award" size={28} color={text} />
      )}
      <View style={styles.words}>
        {what ? (
          <Text variant="strong" numberOfLines={3}>
            {what}
          </Text>
        ) : null}
        <Text variant="meta" color={colors.text}>
          {others > 0
            ? t('feed.doneByMany', { names, count: others })
            : t('feed.doneBy', { names })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  win: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
  },
  figure: typography.page,
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
