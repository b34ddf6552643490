import type { Reward } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAllRewardsInfiniteQuery } from '../../../api/admin';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { usePagedList } from '../../../hooks/usePagedList';
import { CatalogCard } from './CatalogCard';
import { RewardSheet } from './RewardSheet';

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ reward?: Reward }>();
  return (
    <Screen
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('admin.rewards.create')}
          onPress={() => setEditing({})}
        />
      }
    >
      <PagedList
        {...usePagedList(useGetAllRewardsInfiniteQuery())}
        renderItem={(reward) => (
          <CatalogCard reward={reward} onEdit={() => setEditing({ reward })} />
        )}
        empty={
          <EmptyState
            icon="gift"
            title={t('admin.rewards.empty')}
            hint={t('admin.rewards.emptyHint')}
          />
        }
      />
      {editing && (
        <RewardSheet {...editing} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
