import type { Account } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAccountsInfiniteQuery } from '../../../api/people';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { useDebounced } from '../../../hooks/useDebounced';
import { usePagedList } from '../../../hooks/usePagedList';

type Props = { renderAccount: (account: Account) => ReactElement };

export function AccountSearch({ renderAccount }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  return (
    <PagedList
      {...usePagedList(useGetAccountsInfiniteQuery({ q }))}
      gap={0}
      header={
        <SearchField
          label={t('admin.people.search')}
          value={search}
          onChangeText={setSearch}
        />
      }
      renderItem={renderAccount}
      empty={
        <EmptyState
          icon="search"
          title={t('admin.people.nobody')}
          hint={t('admin.people.nobodyHint')}
        />
      }
    />
  );
}
