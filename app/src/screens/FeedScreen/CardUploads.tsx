import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelUploadSheet } from '../../components/media/CancelUploadSheet';
import { UploadRow } from '../../components/media/UploadRow';
import { useUploads } from '../../hooks/useUploads';

type Props = { ideaId: string };

/** Each failed upload with its Retry, and one row for all that are on their way. */
export function CardUploads({ ideaId }: Props): ReactElement {
  const { t } = useTranslation();
  const { uploads, retry, withdraw } = useUploads(ideaId);
  const [cancelling, setCancelling] = useState<string>();
  // A draft's card shows its photo already, and says that it is only on this device.
  const asked = uploads.filter(
    ({ status, kind }) =>
      status.is !== 'held' && !(status.is === 'draft' && kind === 'photo'),
  );
  const failed = asked.filter(({ status }) => 'reason' in status);
  const underway = asked.filter(({ status }) => !('reason' in status));
  const leading =
    underway.find(({ status }) => status.is === 'sending') ?? underway[0];
  const count = underway.length;

  return (
    <>
      {failed.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={retry}
          onCancel={setCancelling}
        />
      ))}
      {leading && (
        <UploadRow
          key={leading.id}
          upload={leading}
          title={count > 1 ? t('media.upload.several', { count }) : undefined}
          onRetry={retry}
          onCancel={count > 1 ? undefined : setCancelling}
        />
      )}
      {cancelling && (
        <CancelUploadSheet
          onDiscard={() => withdraw(cancelling)}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </>
  );
}
