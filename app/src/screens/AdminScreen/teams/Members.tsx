import type { Account, TeamSummary } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAccountsInfiniteQuery } from '../../../api/people';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { usePagedList } from '../../../hooks/usePagedList';
import { TeamCardsButton } from '../access/TeamCardsButton';
import { AccountRow } from '../people/AccountRow';
import { TeamNameSheet } from './TeamNameSheet';
import { useMembership } from './useMembership';

type Props = { team: TeamSummary };

export function Members({ team }: Props): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setRenaming] = useState(false);
  const { remove } = useMembership(team.id);
  const canLeave = ({ teamIds }: Account) =>
    !team.isGeneral || teamIds.length > 1;

  return (
    <>
      <PagedList
        {...usePagedList(useGetAccountsInfiniteQuery({ teamId: team.id }))}
        gap={0}
        header={
          <Panel
            title={team.name}
            action={
              <Button
                variant="quiet"
                icon="edit-2"
                label={t('admin.teams.rename')}
                onPress={() => setRenaming(true)}
              />
            }
          >
            {team.isGeneral && (
              <Text variant="meta">{t('admin.teams.generalHint')}</Text>
            )}
            <Text variant="meta">{t('admin.teams.managersHint')}</Text>
            <TeamCardsButton teamId={team.id} />
          </Panel>
        }
        renderItem={(account) => (
          <AccountRow
            account={account}
            trailing={
              canLeave(account) && (
                <IconButton
                  icon="user-minus"
                  label={t('admin.teams.removePerson', {
                    name: account.displayName,
                  })}
                  onPress={() => remove(account)}
                />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="users"
            title={t('admin.teams.empty')}
            hint={t('admin.teams.emptyHint')}
          />
        }
      />
      {isRenaming && (
        <TeamNameSheet team={team} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}
