import type { Person } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFindColleaguesQuery } from '../../../api/collaborators';
import { Avatar } from '../../../components/Avatar';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useDebounced } from '../../../hooks/useDebounced';
import { describeColleague } from './describeColleague';

type Props = {
  label?: string;
  except: Person[];
  /** Other matches for the same words, such as teams. */
  rowsBefore?: (words: string) => ReactElement[];
  onChoose: (person: Person) => void;
};

export function ColleagueSearch({
  label,
  except,
  rowsBefore,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const words = useDebounced(text.trim());
  const { data, error, refetch } = useFindColleaguesQuery(words, {
    refetchOnMountOrArgChange: true,
  });
  const found = data?.items.filter(
    ({ id }) => !except.some((person) => person.id === id),
  );
  const otherRows = rowsBefore?.(text.trim()) ?? [];

  return (
    <>
      <SearchField
        label={label ?? t('people.search')}
        value={text}
        onChangeText={setText}
      />
      <View style={styles.results}>
        {otherRows}
        <ErrorNotice error={error} onRetry={refetch} />
        {!found && !error && <Skeleton count={2} />}
        {found?.map((colleague) => (
          <ListRow
            key={colleague.id}
            leading={<Avatar person={colleague} size={40} />}
            title={colleague.displayName}
            subtitle={describeColleague(colleague)}
            onPress={() => onChoose(colleague)}
          />
        ))}
        {found?.length === 0 && otherRows.length === 0 && (
          <Text variant="meta">
            {t(words ? 'common.noMatches' : 'people.nobodyElse')}
          </Text>
        )}
        {data?.nextCursor ? (
          <Text variant="meta">{t('people.typeMore')}</Text>
        ) : null}
      </View>
    </>
  );
}

// Keeps the sheet from jumping as the matches come and go.
const styles = StyleSheet.create({ results: { minHeight: 240 } });
