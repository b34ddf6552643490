import type { IdeaCard } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { IdeaSummary } from '../../components/IdeaSummary';
import type { RootNavigation } from '../../constants/routes';
import { CardFrame } from './CardFrame';

type Props = { idea: IdeaCard };

export const FeedCard = memo(function FeedCard({ idea }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { id } = idea;
  const open = () =>
    idea.step === 'draft'
      ? navigation.navigate('NewIdea', { draftId: id })
      : navigation.navigate('IdeaDetail', { id });
  return (
    <CardFrame ideaId={id} onPress={open}>
      <IdeaSummary idea={idea} />
    </CardFrame>
  );
});
