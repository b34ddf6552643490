import type { Idea, LinkedIdea } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { StepPill } from '../../../components/StepPill';
import { Text } from '../../../components/Text';
import type { RootNavigation } from '../../../constants/routes';

type Props = { idea: Idea };

export function LinkedIdeaRow({
  linked,
  title,
}: {
  linked: LinkedIdea;
  title: string;
}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      title={title}
      subtitle={linked.title}
      trailing={<StepPill step={linked.step} />}
      onPress={() => navigation.push('IdeaDetail', { id: linked.id })}
    />
  );
}

export function TryInMyTeam({
  idea,
  variant,
}: Props & { variant: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Button
      variant={variant}
      icon="copy"
      label={t('spreading.tryIt')}
      onPress={() => navigation.push('NewIdea', { sourceIdeaId: idea.id })}
    />
  );
}

export function StoryButton({
  idea,
  variant,
}: Props & { variant: 'primary' | 'quiet' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Button
      variant={variant}
      icon="printer"
      label={t('idea.printStory')}
      onPress={() => navigation.navigate('Story', { id: idea.id })}
    />
  );
}

export function Spread({
  idea,
  offersCopy,
}: Props & { offersCopy: boolean }): ReactElement | null {
  const { t } = useTranslation();
  if (!idea.can.copy && idea.copies.length === 0) return null;
  return (
    <Panel testID="spread" title={t('spreading.title')}>
      {idea.copies.length === 0 && (
        <Text variant="meta">{t('spreading.noCopies')}</Text>
      )}
      {idea.copies.map((copy) => (
        <LinkedIdeaRow key={copy.id} linked={copy} title={copy.teamName} />
      ))}
      {idea.can.copy && offersCopy && (
        <TryInMyTeam idea={idea} variant="secondary" />
      )}
    </Panel>
  );
}
