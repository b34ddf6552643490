import { STEPS, type IdeaCard } from '@frontline/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearchIdeasInfiniteQuery } from '../../api/feed';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IdeaSummary } from '../../components/IdeaSummary';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import type { ScreenProps } from '../../constants/routes';
import { usePagedList } from '../../hooks/usePagedList';
import { useTeamChoices } from '../../hooks/useTeamChoices';
import { SearchWords } from './SearchWords';
import { styles } from './styles';

const SUBMITTED_STEPS = STEPS.filter((step) => step !== 'draft');

/** The search lives in the route, so that it is a link, and the dashboard opens its figures here. */
export function SearchScreen({
  route,
  navigation,
}: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const teams = useTeamChoices();
  const { q, step, teamId, doneWithinDays } = route.params ?? {};
  const search = { q, step, teamId, doneWithinDays };
  const isBlank = !Object.values(search).some(Boolean);
  const [openedBlank] = useState(isBlank);
  const results = usePagedList(
    useSearchIdeasInfiniteQuery(isBlank ? skipToken : search, {
      refetchOnMountOrArgChange: true,
    }),
  );

  const searchFor = useCallback(
    (words: string) => navigation.setParams({ q: words || undefined }),
    [navigation],
  );
  const renderIdea = useCallback(
    (idea: IdeaCard) => (
      <Card onPress={() => navigation.navigate('IdeaDetail', { id: idea.id })}>
        <IdeaSummary idea={idea} compact />
      </Card>
    ),
    [navigation],
  );

  return (
    <Screen scroll={false}>
      <View style={styles.controls}>
        <SearchWords
          initial={q ?? ''}
          autoFocus={openedBlank}
          onSettled={searchFor}
        />
        <View style={styles.filters}>
          <View style={styles.filter}>
            <SelectField
              hideLabel
              label={t('search.step')}
              options={[
                { value: '' as const, label: t('search.anyStep') },
                ...SUBMITTED_STEPS.map((value) => ({
                  value,
                  label: t(`steps.${value}`),
                })),
              ]}
              value={step ?? ''}
              onChange={(value) =>
                navigation.setParams({ step: value || undefined })
              }
            />
          </View>
          <View style={styles.filter}>
            <SelectField
              hideLabel
              label={t('search.team')}
              options={[{ value: '', label: t('search.allTeams') }, ...teams]}
              value={teamId ?? ''}
              onChange={(value) =>
                navigation.setParams({ teamId: value || undefined })
              }
            />
          </View>
        </View>
        {doneWithinDays ? (
          <View style={styles.filters}>
            <Chip
              selected
              icon="x"
              label={t('search.doneWithin', { count: doneWithinDays })}
              onPress={() =>
                navigation.setParams({ doneWithinDays: undefined })
              }
            />
          </View>
        ) : null}
      </View>
      {isBlank ? (
        <EmptyState
          icon="search"
          title={t('search.start')}
          hint={t('search.startHint')}
        />
      ) : (
        <PagedList
          {...results}
          renderItem={renderIdea}
          empty={
            <EmptyState
              icon="search"
              title={t('search.empty')}
              hint={t('search.emptyHint')}
            />
          }
        />
      )}
    </Screen>
  );
}
