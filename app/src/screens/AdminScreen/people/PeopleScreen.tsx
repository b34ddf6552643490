import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import type { AdminScreenProps } from '../../../constants/routes';
import { AccountRow } from './AccountRow';
import { AccountSearch } from './AccountSearch';

export function PeopleScreen({
  navigation,
}: AdminScreenProps<'AdminPeople'>): ReactElement {
  const { t } = useTranslation();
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
        renderAccount={(account) => (
          <AccountRow
            account={account}
            onPress={() =>
              navigation.navigate('AdminPerson', { id: account.id })
            }
          />
        )}
      />
    </Screen>
  );
}
