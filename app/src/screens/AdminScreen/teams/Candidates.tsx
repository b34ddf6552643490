import type { Team } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../hooks/useOnline';
import { colors } from '../../../theme';
import { AccountRow } from '../people/AccountRow';
import { AccountSearch } from '../people/AccountSearch';
import { useMembership } from './useMembership';

type Props = { team: Team };

export function Candidates({ team }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { add } = useMembership(team.id);
  return (
    <AccountSearch
      renderAccount={(account) => (
        <AccountRow
          account={account}
          trailing={
            account.teamIds.includes(team.id) ? (
              <Text variant="label" color={colors.success}>
                {t('admin.teams.inTeam')}
              </Text>
            ) : (
              <Button
                variant="secondary"
                label={t('admin.teams.add')}
                accessibilityLabel={t('admin.teams.addPerson', {
                  name: account.displayName,
                })}
                disabled={!online}
                onPress={() => add(account)}
              />
            )
          }
        />
      )}
    />
  );
}
