import type { Person } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveCollaboratorMutation } from '../../../api/collaborators';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useMe } from '../../../hooks/useMe';

type Props = { ideaId: string; person: Person; onClose: () => void };

/** Asks before someone leaves an idea or is removed from it. */
export function PartingSheet({ ideaId, person, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isMe = useMe().id === person.id;
  const [remove, { isLoading, error }] = useRemoveCollaboratorMutation();

  async function confirm() {
    const result = await remove({ ideaId, userId: person.id });
    if (!result.error) onClose();
  }

  return (
    <ConfirmSheet
      visible
      danger
      title={
        isMe
          ? t('people.leaveTitle')
          : t('people.removeTitle', { name: person.displayName })
      }
      message={t(isMe ? 'people.leaveHint' : 'people.removeHint')}
      confirmLabel={t(isMe ? 'people.leave' : 'common.remove')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
