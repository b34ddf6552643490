import { profileChangeBodySchema } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeProfileMutation } from '../../api/profile';
import { RequestSheet } from '../../components/RequestSheet';
import { useMe } from '../../hooks/useMe';
import { useOfflineReason } from '../../hooks/useOfflineReason';

type Props = { onClose: () => void };

export function NameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useMe();
  const offlineReason = useOfflineReason();
  const [changeProfile] = useChangeProfileMutation();

  return (
    <RequestSheet
      title={t('profile.changeName')}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      field={{
        label: t('profile.name'),
        initial: displayName,
        rule: profileChangeBodySchema.shape.displayName,
        autoFocus: true,
        autoCapitalize: 'words',
        autoComplete: 'name',
      }}
      onSubmit={(name) => changeProfile({ displayName: name }).unwrap()}
      onClose={onClose}
    />
  );
}
