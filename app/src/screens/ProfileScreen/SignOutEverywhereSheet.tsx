import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutEverywhereMutation } from '../../api/access';
import { RequestSheet } from '../../components/RequestSheet';
import { Text } from '../../components/Text';
import { useDeviceToken } from '../../hooks/useDeviceToken';
import { useMe } from '../../hooks/useMe';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';

type Props = { onClose: () => void };

export function SignOutEverywhereSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  const isShared = useDeviceToken() !== undefined;
  const { signOut } = useSession();
  const [signOutEverywhere] = useSignOutEverywhereMutation();
  return (
    <RequestSheet
      danger
      title={t('everywhere.question')}
      message={t('everywhere.message')}
      confirmLabel={t('profile.signOut')}
      disabledReason={useOfflineReason()}
      onSubmit={() => signOutEverywhere().unwrap().then(signOut)}
      onClose={onClose}
    >
      {!isShared && (
        <Text>{t(email ? 'everywhere.pin' : 'everywhere.noMailbox')}</Text>
      )}
    </RequestSheet>
  );
}
