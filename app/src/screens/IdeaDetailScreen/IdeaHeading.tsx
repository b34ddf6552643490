import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AvatarRow } from '../../components/AvatarRow';
import { IdeaMarks } from '../../components/IdeaMarks';
import { StepPill } from '../../components/StepPill';
import { Text } from '../../components/Text';
import { styles } from './styles';

/** A longer title would fill a small phone's screen at the size of a page's. */
const LONG_TITLE = 60;

type Props = { idea: Idea };

export function IdeaHeading({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const earned = idea.earnings.reduce((sum, { amount }) => sum + amount, 0);
  const isOver = idea.step === 'done' || idea.step === 'archived';
  return (
    <View style={styles.tight}>
      <Text
        variant={idea.title.length > LONG_TITLE ? 'heading' : 'page'}
        selectable
      >
        {idea.title}
      </Text>
      <View style={styles.row}>
        <AvatarRow people={idea.people} size={26} />
        <Text variant="meta" style={styles.grow}>
          {idea.teamName}
          {earned > 0 && ` · ${t('idea.earnedSoFar', { count: earned })}`}
        </Text>
        {isOver && <StepPill step={idea.step} />}
      </View>
      {!isOver && (idea.stalled || idea.helpWanted) && (
        <View style={styles.wrap}>
          <IdeaMarks idea={idea} />
        </View>
      )}
    </View>
  );
}
