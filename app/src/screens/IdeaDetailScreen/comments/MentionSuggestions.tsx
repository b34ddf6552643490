import { foldText, type Idea, type Person } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFindColleaguesQuery } from '../../../api/collaborators';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMe } from '../../../hooks/useMe';
import { colors, radii, shadow, spacing } from '../../../theme';
import { describeColleague } from '../people/describeColleague';

const SHOWN = 3;

type Props = {
  people: Idea['people'];
  words: string;
  onPick: (person: Person) => void;
};

/** The idea's own people come first, and are there offline too. Whoever has never signed in comes last. */
export function MentionSuggestions({
  people,
  words,
  onPick,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const { data } = useFindColleaguesQuery(useDebounced(words.trim()));
  const found = data?.items ?? [];
  const own = people
    .filter(({ active }) => active)
    .map((person) => {
      const known = found.find(({ id }) => id === person.id);
      const where = t('comments.onIdea');
      return {
        person,
        where: known ? describeColleague(known, where) : where,
        isAbsent: known?.hasSignedIn === false,
      };
    });
  const others = found
    .filter(({ id }) => !people.some((person) => person.id === id))
    .map((person) => ({
      person,
      where: describeColleague(person),
      isAbsent: !person.hasSignedIn,
    }));
  const matches = [...own, ...others]
    .sort((a, b) => Number(a.isAbsent) - Number(b.isAbsent))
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
        <Touchable
          key={person.id}
          style={styles.row}
          onPress={() => onPick(person)}
        >
          <Avatar person={person} size={32} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={1} style={styles.line}>
              {person.displayName}
            </Text>
            <Text variant="meta" numberOfLines={1}>
              {where}
            </Text>
          </View>
        </Touchable>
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
  // Lower than a list's rows, so that all of them fit between the header and the field.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  line: { alignSelf: 'flex-start', maxWidth: '100%' },
});
