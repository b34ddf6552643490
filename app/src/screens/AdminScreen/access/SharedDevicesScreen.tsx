import type { SharedDevice } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useGetSharedDevicesQuery,
  useRevokeDeviceMutation,
} from '../../../api/access';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { LoadingOrError } from '../../../components/LoadingOrError';
import { RequestSheet } from '../../../components/RequestSheet';
import { Screen } from '../../../components/Screen';
import { formatRelativeTime } from '../../../helpers/format';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { EnrolSheet } from './EnrolSheet';

export function SharedDevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const query = useGetSharedDevicesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [revoke] = useRevokeDeviceMutation();
  const [isEnrolling, setIsEnrolling] = useState(false);
  const [revoking, setRevoking] = useState<SharedDevice>();
  if (!query.data) return <LoadingOrError query={query} />;

  const describe = ({ enrolledBy, lastUsedAt }: SharedDevice) =>
    t(lastUsedAt ? 'devices.used' : 'devices.unused', {
      name: enrolledBy.displayName,
      time: lastUsedAt ? formatRelativeTime(lastUsedAt) : '',
    });

  return (
    <Screen
      footer={
        <Button
          icon="tablet"
          label={t('devices.enrol')}
          disabledReason={offlineReason}
          onPress={() => setIsEnrolling(true)}
        />
      }
    >
      {query.data.length === 0 && (
        <EmptyState
          icon="tablet"
          title={t('devices.none')}
          hint={t('devices.noneHint')}
        />
      )}
      <View>
        {query.data.map((device) => (
          <View key={device.id} style={styles.device}>
            <View style={styles.words}>
              <ListRow
                icon="tablet"
                title={device.name}
                subtitle={describe(device)}
              />
            </View>
            <Button
              variant="quiet"
              label={t('devices.revoke')}
              accessibilityLabel={t('devices.revokeNamed', device)}
              onPress={() => setRevoking(device)}
            />
          </View>
        ))}
      </View>
      {isEnrolling && <EnrolSheet onClose={() => setIsEnrolling(false)} />}
      {revoking && (
        <RequestSheet
          danger
          title={t('devices.revokeTitle', revoking)}
          message={t('devices.revokeHint')}
          confirmLabel={t('devices.revoke')}
          disabledReason={offlineReason}
          onSubmit={() => revoke(revoking.id).unwrap()}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  device: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
