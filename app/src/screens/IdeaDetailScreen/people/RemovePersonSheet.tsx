import type { Person } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveCollaboratorMutation } from '../../../api/collaborators';
import { RequestSheet } from '../../../components/RequestSheet';
import { useMe } from '../../../hooks/useMe';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

type Props = { ideaId: string; person: Person; onClose: () => void };

/** Asks before someone leaves an idea or is removed from it. */
export function RemovePersonSheet({
  ideaId,
  person,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isMe = useMe().id === person.id;
  const offlineReason = useOfflineReason();
  const [remove] = useRemoveCollaboratorMutation();

  return (
    <RequestSheet
      danger
      title={
        isMe
          ? t('people.leaveTitle')
          : t('people.removeTitle', { name: person.displayName })
      }
      message={t(isMe ? 'people.leaveHint' : 'people.removeHint')}
      confirmLabel={t(isMe ? 'people.leave' : 'common.remove')}
      disabledReason={offlineReason}
      onSubmit={() => remove({ ideaId, userId: person.id }).unwrap()}
      onClose={onClose}
    />
  );
}
