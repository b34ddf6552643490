import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Screen } from '../../../components/Screen';
import type { AdminScreenProps } from '../../../constants/routes';
import { AccountRow } from './AccountRow';
import { AccountSearch } from './AccountSearch';
import { AddAccountSheet } from './AddAccountSheet';
import { UninvitedNotice } from './UninvitedNotice';

export function PeopleScreen({
  navigation,
}: AdminScreenProps<'AdminPeople'>): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  return (
    <Screen
      scroll={false}
      footer={
        <Button
          icon="user-plus"
          label={t('admin.titles.AdminInvite')}
          onPress={() => navigation.navigate('AdminInvite')}
        />
      }
    >
      <AccountSearch
        header={
          <>
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('roster.open')}
                onPress={() => navigation.navigate('AdminRoster')}
              />
              <Button
                variant="secondary"
                label={t('admin.addAccount.open')}
                onPress={() => setAdding(true)}
              />
            </ButtonRow>
            <UninvitedNotice />
          </>
        }
        renderAccount={(account) => (
          <AccountRow
            account={account}
            onPress={() =>
              navigation.navigate('AdminPerson', { id: account.id })
            }
          />
        )}
      />
      {isAdding && (
        <AddAccountSheet
          onAdded={({ id }) => navigation.navigate('AdminPerson', { id })}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
