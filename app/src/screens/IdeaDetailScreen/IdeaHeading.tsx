import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AvatarRow } from '../../components/AvatarRow';
import { IdeaMarks } from '../../components/IdeaMarks';
import { Stepper } from '../../components/Stepper';
import { StepPill } from '../../components/StepPill';
import { Text } from '../../components/Text';
import { styles } from './styles';

/** A longer title is set smaller, so that it leaves a small phone's screen to the work. */
const LONG_TITLE = 60;

type Props = { idea: Idea };

export function IdeaHeading({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const earned = idea.earnings.reduce((sum, { amount }) => sum + amount, 0);
  const isOver = idea.step === 'done' || idea.step === 'archived';
  return (
    <View style={styles.tight}>
      <Text
        variant={idea.title.length > LONG_TITLE ? 'title' : 'heading'}
        role="heading"
        aria-level={1}
        selectable
      >
        {idea.title}
      </Text>
      <View style={styles.byline}>
        <AvatarRow people={idea.people} size={24} />
        <Text variant="meta" style={styles.fill}>
          {idea.teamName}
          {earned > 0 && ` · ${t('idea.earnedSoFar', { count: earned })}`}
        </Text>
        {isOver ? <StepPill step={idea.step} /> : <IdeaMarks idea={idea} />}
      </View>
      <Stepper
        step={idea.archived?.step ?? idea.step}
        muted={idea.archived !== null}
      />
    </View>
  );
}
