import { newWallLinkBodySchema } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMakeWallLinkMutation } from '../../../api/boards';
import { RequestSheet } from '../../../components/RequestSheet';
import { useCreate } from '../../../hooks/useCreate';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

type Props = {
  teamId: string;
  onMade: (url: string) => void;
  onClose: () => void;
};

export function NewLinkSheet({ teamId, onMade, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [make] = useMakeWallLinkMutation();
  const { create, unanswered } = useCreate(`create-wall-link:${teamId}`, {
    send: ({ name }: { name: string }, id) =>
      make({ teamId, id, name }).unwrap(),
  });
  return (
    <RequestSheet
      title={t('wallLinks.make')}
      confirmLabel={t('wallLinks.makeConfirm')}
      disabledReason={useOfflineReason()}
      field={{
        label: t('wallLinks.name'),
        optional: true,
        initial: unanswered?.name ?? '',
        rule: newWallLinkBodySchema.shape.name,
      }}
      onSubmit={(name) => create({ name }).then(({ url }) => onMade(url))}
      onClose={onClose}
    />
  );
}
