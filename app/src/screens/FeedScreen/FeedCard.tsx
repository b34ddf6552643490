import { maySupport, type IdeaCard } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IdeaSummary } from '../../components/IdeaSummary';
import type { RootNavigation } from '../../constants/routes';
import { useMe } from '../../hooks/useMe';
import { MeTooButton } from '../IdeaDetailScreen/people/MeTooButton';
import { styles } from './styles';
import { CardFrame } from './CardFrame';

type Props = { idea: IdeaCard };

export const FeedCard = memo(function FeedCard({ idea }: Props): ReactElement {
  // Draws the card again when the language changes, which `memo` would prevent.
  useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const me = useMe();
  const { id } = idea;
  // Later on, the problem is being solved, and the idea's own page has the button.
  const asksSupport = idea.step === 'relate' && maySupport(me.id, idea);
  const open = () =>
    idea.step === 'draft'
      ? navigation.navigate('NewIdea', { draftId: id })
      : navigation.navigate('IdeaDetail', { id });
  return (
    <CardFrame
      ideaId={id}
      onPress={open}
      actions={
        asksSupport && (
          <View style={styles.support}>
            <MeTooButton idea={idea} />
          </View>
        )
      }
    >
      <IdeaSummary idea={idea} hidesSupport={asksSupport} />
    </CardFrame>
  );
});
