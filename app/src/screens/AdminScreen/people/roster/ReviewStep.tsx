import type { Roster } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadRoster, type RosterSource } from '../../../../api/roster';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { ErrorNotice } from '../../../../components/ErrorNotice';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { formatNumber } from '../../../../helpers/format';
import { useOfflineReason } from '../../../../hooks/useOfflineReason';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useSubmit } from '../../../../hooks/useSubmit';
import { colors, radii } from '../../../../theme';
import { RosterRows } from './RosterRows';

function Progress({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  const label = t('roster.review.progress', {
    done: formatNumber(done),
    total: formatNumber(total),
  });
  return (
    <>
      <Text variant="meta">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
      </View>
    </>
  );
}

type Props = {
  source: RosterSource;
  roster: Roster;
  onBack: () => void;
  onLoaded: (roster: Roster) => void;
};

export function ReviewStep({
  source,
  roster,
  onBack,
  onLoaded,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offlineReason = useOfflineReason();
  const { items, newTeams, missing } = roster;
  const [done, setDone] = useState(0);
  const [load, request] = useSubmit(async () =>
    onLoaded(await dispatch(loadRoster(source, roster, setDone))),
  );
  const newAdmins = items.filter(
    ({ role, outcome, before }) =>
      role === 'admin' && (outcome === 'created' || before.role),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={request.error} />
          {request.error ? (
            <Text variant="meta">{t('roster.review.brokeOff')}</Text>
          ) : null}
          {request.isLoading && <Progress done={done} total={items.length} />}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('roster.back')}
              disabled={request.isLoading}
              onPress={onBack}
            />
            <Button
              label={t('roster.review.load')}
              busy={request.isLoading}
              disabledReason={offlineReason}
              onPress={() => void load()}
            />
          </ButtonRow>
        </>
      }
    >
      <Text variant="heading" aria-level={2}>
        {t('roster.review.title')}
      </Text>
      <Text>{t('roster.review.hint')}</Text>
      {newAdmins.length > 0 && (
        <Banner
          tone="warning"
          icon="shield"
          message={t('roster.review.newAdmins', {
            count: newAdmins.length,
            names: newAdmins.map(({ displayName }) => displayName).join(', '),
          })}
        />
      )}
      {newTeams.length > 0 && (
        <Banner
          icon="users"
          message={t('roster.review.newTeams', {
            count: newTeams.length,
            names: newTeams.join(', '),
          })}
        />
      )}
      {missing.length > 0 && (
        <Banner
          icon="user-minus"
          message={t('roster.review.missing', { count: missing.length })}
        />
      )}
      <RosterRows items={items} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.skeleton,
  },
  fill: { height: '100%', backgroundColor: colors.action },
});
