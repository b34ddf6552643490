import {
  canAdminister,
  canTurnOffMail,
  MAILED_KINDS,
  type NotificationSettings,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChangeProfileMutation } from '../../api/profile';
import { RequestSheet } from '../../components/RequestSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useMe } from '../../hooks/useMe';
import { useOfflineReason } from '../../hooks/useOfflineReason';

type Props = { onClose: () => void };

export function NotificationsSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { notificationSettings: saved, role } = useMe();
  const kinds = MAILED_KINDS.filter(canTurnOffMail).filter(
    (kind) => kind !== 'order_placed' || canAdminister(role),
  );
  const offlineReason = useOfflineReason();
  const [changes, setChanges] = useState<NotificationSettings>({});
  const [changeProfile] = useChangeProfileMutation();

  return (
    <RequestSheet
      title={t('profile.notifications')}
      message={t('profile.mailLead')}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      onSubmit={() => changeProfile({ notificationSettings: changes }).unwrap()}
      onClose={onClose}
    >
      <View>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`profile.kinds.${kind}`)}
            value={changes[kind] ?? saved[kind] ?? true}
            onChange={(isMailed) =>
              setChanges({ ...changes, [kind]: isMailed })
            }
          />
        ))}
      </View>
    </RequestSheet>
  );
}
