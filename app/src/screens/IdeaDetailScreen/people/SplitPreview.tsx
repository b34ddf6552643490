import { splitPoints, type Idea, type Person } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';

type Props = { idea: Idea; newcomer: Person };

/** Each person's share once the newcomer is on the idea, by the rule that will pay it. */
export function SplitPreview({ idea, newcomer }: Props): ReactElement {
  const { t } = useTranslation();
  const present = idea.people.filter(
    ({ id, active }) => active && id !== newcomer.id,
  );
  const together = [...present, newcomer];
  const hasConfirmed =
    idea.step === 'verify' &&
    idea.voting.votes.some(({ verifierId }) => verifierId === newcomer.id);

  function shareOf({ id }: Person, total: number, among: Person[]) {
    const shares = splitPoints(
      total,
      among.map((person) => person.id),
    );
    return shares.find(({ userId }) => userId === id)?.amount ?? 0;
  }

  return (
    <>
      {hasConfirmed && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          message={t('people.confirmationLost', { name: newcomer.displayName })}
        />
      )}
      <View>
        {together.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} size={40} />}
            title={person.displayName}
            subtitle={t('people.share', {
              count: shareOf(person, idea.pointRules.step_advanced, together),
              bonus: shareOf(person, idea.pointRules.completed, together),
            })}
          />
        ))}
      </View>
      <Text variant="meta">{t('people.splitHint')}</Text>
    </>
  );
}
