import type { Roster } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import type { AdminScreenProps } from '../../../../constants/routes';
import { formatNumber } from '../../../../helpers/format';
import { UninvitedNotice } from '../UninvitedNotice';
import { MissingPeople } from './MissingPeople';
import { RosterRows } from './RosterRows';

export function ResultStep({ roster }: { roster: Roster }): ReactElement {
  const { t } = useTranslation();
  const navigation =
    useNavigation<AdminScreenProps<'AdminRoster'>['navigation']>();
  const needCards = roster.items.filter(
    ({ outcome, email }) => outcome === 'created' && !email,
  );
  const skipped = roster.items.filter(({ outcome }) => outcome === 'skipped');

  return (
    <Screen
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('AdminPeople')}
        />
      }
    >
      <Text variant="heading" aria-level={2}>
        {t('roster.result.title')}
      </Text>
      <Text>
        {t('roster.result.counts', {
          created: formatNumber(roster.created),
          updated: formatNumber(roster.updated),
          skipped: formatNumber(roster.skipped),
        })}
      </Text>
      <UninvitedNotice />
      {needCards.length > 0 && (
        <Banner
          icon="printer"
          message={t('roster.result.cards', { count: needCards.length })}
          action={{
            label: t('roster.result.printCards'),
            onPress: () => navigation.navigate('AdminCards'),
          }}
        />
      )}
      <MissingPeople people={roster.missing} />
      {skipped.length > 0 && <RosterRows items={skipped} />}
    </Screen>
  );
}
