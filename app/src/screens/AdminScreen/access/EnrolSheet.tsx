import { newSharedDeviceBodySchema } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnrolDeviceMutation } from '../../../api/access';
import { RequestSheet } from '../../../components/RequestSheet';
import { becomeShared } from '../../../effects/session/becomeShared';
import { useCreate } from '../../../hooks/useCreate';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useAppDispatch } from '../../../hooks/useStore';

type Props = { onClose: () => void };

export function EnrolSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [enrol] = useEnrolDeviceMutation();
  const { create, unanswered } = useCreate('enrol-device', {
    send: ({ name }: { name: string }, id) => enrol({ id, name }).unwrap(),
  });
  return (
    <RequestSheet
      title={t('devices.enrol')}
      message={t('devices.enrolHint')}
      confirmLabel={t('devices.enrolConfirm')}
      disabledReason={useOfflineReason()}
      field={{
        label: t('devices.name'),
        hint: t('devices.nameHint'),
        initial: unanswered?.name ?? '',
        rule: newSharedDeviceBodySchema.shape.name,
      }}
      onSubmit={(name) =>
        create({ name }).then(({ token }) => dispatch(becomeShared(token)))
      }
      onClose={onClose}
    />
  );
}
