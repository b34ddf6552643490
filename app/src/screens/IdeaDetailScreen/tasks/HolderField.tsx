import { foldText, type Person, type TaskFields } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFindColleaguesQuery } from '../../../api/collaborators';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useTeamChoices } from '../../../hooks/useTeamChoices';
import { spacing } from '../../../theme';
import { ColleagueSearch } from '../people/ColleagueSearch';

const NOBODY = 'nobody';
const TEAMS_SHOWN = 4;

export type Holder = Pick<TaskFields, 'assigneeId' | 'teamId'>;

type Props = {
  /** The idea's active people, who are one tap away. */
  people: Person[];
  mayAskOthers: boolean;
  value: Holder;
  nameOf: (id: string) => string;
  onChange: (holder: Holder, name?: string) => void;
};

/** Names, with the address or number where two of these people share one. */
function useLabels(people: Person[]): (person: Person) => string {
  const names = people.map(({ displayName }) => foldText(displayName));
  const shared = names.find((name, place) => names.indexOf(name) !== place);
  const { data } = useFindColleaguesQuery(shared ?? '', { skip: !shared });
  return ({ id, displayName }) => {
    const namesake = data?.items.find((found) => found.id === id);
    const detail = namesake?.email ?? namesake?.employeeNumber;
    return detail ? `${displayName} · ${detail}` : displayName;
  };
}

export function HolderField({
  people,
  mayAskOthers,
  value,
  nameOf,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { teamIds } = useMe();
  // Help is mostly asked of other teams, so one's own come last.
  const teams = [...useTeamChoices()].sort(
    (a, b) =>
      Number(teamIds.includes(a.value)) - Number(teamIds.includes(b.value)),
  );
  const labelOf = useLabels(people);
  const [isSearching, setIsSearching] = useState(false);
  const chosenId = value.teamId ?? value.assigneeId;
  const isOther = chosenId && !people.some(({ id }) => id === chosenId);

  function choose(holder: Partial<Holder>, name?: string) {
    setIsSearching(false);
    onChange({ assigneeId: null, teamId: null, ...holder }, name);
  }

  const teamsMatching = (words: string) =>
    teams
      .filter(({ label }) => foldText(label).includes(foldText(words)))
      .slice(0, TEAMS_SHOWN)
      .map(({ value: teamId, label }) => (
        <ListRow
          key={teamId}
          icon="users"
          title={label}
          subtitle={t('tasks.wholeTeam')}
          onPress={() => choose({ teamId }, label)}
        />
      ));

  return (
    <View style={styles.field}>
      <ChoiceChips
        label={t('tasks.assignee')}
        options={[
          ...people.map((one) => ({ value: one.id, label: labelOf(one) })),
          ...(isOther ? [{ value: chosenId, label: nameOf(chosenId) }] : []),
          { value: NOBODY, label: t('tasks.nobody') },
        ]}
        value={chosenId ?? NOBODY}
        onChange={(id) => {
          if (id !== chosenId) choose(id === NOBODY ? {} : { assigneeId: id });
        }}
      />
      {mayAskOthers && (
        <Button
          variant="quiet"
          icon="users"
          label={t('tasks.askOthers')}
          style={styles.ask}
          onPress={() => setIsSearching(true)}
        />
      )}
      <Sheet
        visible={isSearching}
        title={t('tasks.askTitle')}
        onClose={() => setIsSearching(false)}
      >
        <Text variant="meta">{t('tasks.askHint')}</Text>
        <ColleagueSearch
          label={t('tasks.askSearch')}
          except={people}
          rowsBefore={teamsMatching}
          onChoose={({ id, displayName }) =>
            choose({ assigneeId: id }, displayName)
          }
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  ask: { alignSelf: 'flex-start', maxWidth: '100%' },
});
