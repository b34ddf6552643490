import type { Agenda } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFinishHuddleMutation, useGetAgendaQuery } from '../../api/boards';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LoadingOrError } from '../../components/LoadingOrError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../constants/routes';
import { formatRelativeTime, toCalendarDate } from '../../helpers/format';
import { newId } from '../../helpers/newId';
import { showToast } from '../../helpers/toast';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSubmit } from '../../hooks/useSubmit';
import { spacing } from '../../theme';
import { HuddleCard } from './HuddleCard';
import { Progress } from './Progress';
import { usePlace } from './usePlace';

type WalkProps = { teamId: string; agenda: Agenda; onFinished: () => void };

function Walk({ teamId, agenda, onFinished }: WalkProps): ReactElement {
  const { t } = useTranslation();
  const { asOf, lastTime, shortened } = agenda;
  const { items, place, goTo, forget } = usePlace(teamId, agenda);
  const [id] = useState(newId);
  const [finishHuddle] = useFinishHuddleMutation();
  const offlineReason = useOfflineReason();
  const [finish, finishing] = useSubmit(async () => {
    await finishHuddle({ teamId, id, asOf }).unwrap();
    forget();
    showToast(t('huddle.finished'));
    onFinished();
  });
  const item = items[place];
  const isLast = place >= items.length - 1;

  const footer = (
    <>
      <ErrorNotice error={finishing.error} />
      <ButtonRow>
        {item && (
          <Button
            variant="secondary"
            label={t('huddle.previous')}
            disabled={place === 0}
            onPress={() => goTo(place - 1)}
          />
        )}
        <Button
          label={t(isLast ? 'huddle.finish' : 'huddle.next')}
          busy={finishing.isLoading}
          disabledReason={isLast && offlineReason}
          onPress={isLast ? finish : () => goTo(place + 1)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <ScrollView key={place} contentContainerStyle={styles.page}>
        {item ? (
          <>
            <Progress items={items} place={place} topic={item.topic} />
            <HuddleCard card={item.card} />
          </>
        ) : (
          <EmptyState
            icon="check-circle"
            title={t('huddle.nothing')}
            hint={t('huddle.nothingHint')}
          />
        )}
        {isLast && shortened.length > 0 && (
          <Banner
            message={t('huddle.shortened', {
              topics: shortened
                .map((topic) => t(`huddle.topics.${topic}`))
                .join(', '),
            })}
          />
        )}
        {place === 0 && (
          <Text variant="meta" centered>
            {lastTime
              ? t('huddle.lastTime', { when: formatRelativeTime(lastTime) })
              : t('huddle.first')}
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}

/** Walks a team through its agenda, whose order is fixed when the screen opens. */
export function HuddleScreen({
  route,
  navigation,
}: ScreenProps<'Huddle'>): ReactElement {
  // An address that was typed may name no team.
  const teamId = route.params?.teamId ?? '';
  const [today] = useState(() => toCalendarDate(new Date()));
  const query = useGetAgendaQuery({ teamId, today });
  if (!query.currentData) return <LoadingOrError query={query} />;
  return (
    <Walk
      key={teamId}
      teamId={teamId}
      agenda={query.currentData}
      onFinished={() => navigation.popTo('Board', { teamId })}
    />
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: 1280,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
