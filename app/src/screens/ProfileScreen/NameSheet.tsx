import { profileChangeBodySchema } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { latest } from '../../api/latest';
import { useChangeProfileMutation } from '../../api/profile';
import { RequestSheet } from '../../components/RequestSheet';
import { useEdit } from '../../hooks/useEdit';
import { useMe } from '../../hooks/useMe';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useAppDispatch } from '../../hooks/useStore';

type Props = { onClose: () => void };

export function NameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [seen] = useState(useMe());
  const offlineReason = useOfflineReason();
  const [changeProfile] = useChangeProfileMutation();
  const { save, twoVersions } = useEdit<{ displayName: string }>({
    fields: { displayName: { label: t('profile.name') } },
    send: (change) => changeProfile(change).unwrap(),
    latest: () => dispatch(latest.me()),
  });

  return (
    <RequestSheet
      title={t('profile.changeName')}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      field={{
        label: t('profile.name'),
        initial: seen.displayName,
        rule: profileChangeBodySchema.shape.displayName,
        autoFocus: true,
        autoCapitalize: 'words',
        autoComplete: 'name',
      }}
      onSubmit={(displayName) => save(seen, { displayName })}
      onClose={onClose}
    >
      {twoVersions}
    </RequestSheet>
  );
}
