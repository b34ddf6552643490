import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetReportsInfiniteQuery } from '../../../api/reports';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { usePagedList } from '../../../hooks/usePagedList';
import { ReportCard } from './ReportCard';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scroll={false}>
      <PagedList
        {...usePagedList(useGetReportsInfiniteQuery())}
        // The list reuses its cells, and an open sheet must not pass to another report.
        renderItem={(item) => <ReportCard key={item.id} item={item} />}
        empty={
          <EmptyState
            icon="flag"
            title={t('reports.empty')}
            hint={t('reports.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
