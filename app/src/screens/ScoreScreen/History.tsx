import type { PointEntry } from '@frontline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPointsInfiniteQuery } from '../../api/rewards';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { HistoryLine } from './HistoryLine';

type Props = { header: ReactNode };

export function History({ header }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...usePagedList<PointEntry>(useGetPointsInfiniteQuery())}
      header={header}
      gap={0}
      renderItem={(entry) => <HistoryLine entry={entry} />}
      empty={
        <EmptyState
          icon="award"
          title={t('score.noHistory')}
          hint={t('score.noHistoryHint')}
        />
      }
    />
  );
}
