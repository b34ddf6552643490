import { isCycleStep, maySupport, type Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AvatarRow } from '../../../components/AvatarRow';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { spacing } from '../../../theme';
import { MeTooButton } from './MeTooButton';

type Props = { idea: Idea };

export function MeToo({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOffered = maySupport(useMe().id, idea);
  const isUnderway = isCycleStep(idea.step);
  const { supportCount: count, supporters } = idea;
  if (count === 0 && !(isOffered && isUnderway)) return null;

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {supporters.length > 0 && <AvatarRow people={supporters} max={5} />}
        <Text>
          {count > 0 ? t('support.count', { count }) : t('support.ask')}
        </Text>
        {idea.supportedByMe && isUnderway && (
          <Text variant="meta">{t('support.following')}</Text>
        )}
      </View>
      {isOffered && <MeTooButton idea={idea} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: spacing.xs },
});
