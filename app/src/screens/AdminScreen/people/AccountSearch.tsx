import type { Account } from '@frontline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetAccountsInfiniteQuery } from '../../../api/people';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { useDebounced } from '../../../hooks/useDebounced';
import { usePagedList } from '../../../hooks/usePagedList';
import { spacing } from '../../../theme';

type Props = {
  renderAccount: (account: Account) => ReactElement;
  /** Above the search field. */ header?: ReactNode;
};

export function AccountSearch({ renderAccount, header }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  return (
    <PagedList
      {...usePagedList(useGetAccountsInfiniteQuery({ q }))}
      gap={0}
      header={
        <View style={styles.header}>
          {header}
          <SearchField
            label={t('admin.people.find')}
            value={search}
            onChangeText={setSearch}
          />
        </View>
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

const styles = StyleSheet.create({ header: { gap: spacing.md } });
