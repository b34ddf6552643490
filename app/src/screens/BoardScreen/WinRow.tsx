import { isolated, type BoardCard } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { changeOf, picturesOf } from '../../helpers/cardFacts';
import { colors, radii, sizes, tones } from '../../theme';

type Props = { card: BoardCard };

export function WinRow({ card }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const picture = picturesOf(card).at(-1);
  const change = changeOf(card.win);
  return (
    <ListRow
      title={card.title}
      subtitle={card.people
        .map(({ displayName }) => isolated(displayName))
        .join(', ')}
      subtitleLines={1}
      icon={picture ? undefined : 'award'}
      tone="success"
      leading={
        picture && (
          <Image
            source={picture.uri}
            accessibilityLabel=""
            style={styles.picture}
          />
        )
      }
      trailing={
        change && (
          <Text
            variant="title"
            color={tones[card.win?.isWorse ? 'neutral' : 'success'].text}
          >
            {change}
          </Text>
        )
      }
      onPress={() => navigation.navigate('IdeaDetail', { id: card.id })}
    />
  );
}

const styles = StyleSheet.create({
  picture: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.panel,
    backgroundColor: colors.skeleton,
  },
});
