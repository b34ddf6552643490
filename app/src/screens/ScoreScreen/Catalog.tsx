import type { Reward } from '@frontline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRewardsInfiniteQuery } from '../../api/rewards';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { RedeemSheet } from './RedeemSheet';
import { RewardCard } from './RewardCard';

type Props = { header: ReactNode; balance: number; onOrdered: () => void };

export function Catalog({ header, balance, onOrdered }: Props): ReactElement {
  const { t } = useTranslation();
  const rewards = usePagedList(useGetRewardsInfiniteQuery());
  const [chosen, setChosen] = useState<Reward>();
  // A reward that has left the catalog was retired.
  const current =
    chosen &&
    (rewards.items?.find(({ id }) => id === chosen.id) ?? {
      ...chosen,
      active: false,
    });
  return (
    <>
      <PagedList
        {...rewards}
        header={header}
        renderItem={(reward) => (
          <RewardCard
            reward={reward}
            balance={balance}
            onRedeem={() => setChosen(reward)}
          />
        )}
        empty={
          <EmptyState
            icon="gift"
            title={t('score.noRewards')}
            hint={t('score.noRewardsHint')}
          />
        }
      />
      {current && (
        <RedeemSheet
          reward={current}
          balance={balance}
          onOrdered={onOrdered}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
