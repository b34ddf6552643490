import { foldText, type Idea, type Person } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFindColleaguesQuery } from '../../../api/collaborators';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMe } from '../../../hooks/useMe';
import { colors, radii, shadow, spacing } from '../../../theme';

const SHOWN = 3;

type Props = {
  people: Idea['people'];
  words: string;
  onPick: (person: Person) => void;
};

/** The idea's own people come first, and are there offline too. */
export function MentionSuggestions({
  people,
  words,
  onPick,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const { data } = useFindColleaguesQuery(useDebounced(words.trim()));
  const others = (data?.items ?? []).filter(
    ({ id }) => !people.some((person) => person.id === id),
  );
  const matches = [
    ...people
      .filter(({ active }) => active)
      .map((person) => ({ person, where: t('comments.onIdea') })),
    ...others.map((person) => ({ person, where: person.teamNames.join(', ') })),
  ]
    .filter(
      ({ person }) =>
        person.id !== me.id &&
        foldText(person.displayName).includes(foldText(words)),
    )
    .slice(0, SHOWN);
  if (matches.length === 0) return null;

  return (
    <View role="group" aria-label={t('comments.mention')} style={styles.list}>
      {matches.map(({ person, where }) => (
        <ListRow
          key={person.id}
          leading={<Avatar person={person} size={32} />}
          title={person.displayName}
          subtitle={where}
          trailing={null}
          onPress={() => onPick(person)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Floats above the field: below it is the keyboard, and the field must not move under the thumb.
  list: {
    ...shadow,
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
});
