import { useState, type ReactElement } from 'react';
import { CancelUploadSheet } from '../../../components/media/CancelUploadSheet';
import { Gallery } from '../../../components/media/Gallery';
import { UploadRow } from '../../../components/media/UploadRow';
import { useOnline } from '../../../hooks/useOnline';
import { useCaptionEdit } from './useCaptionEdit';
import type { Place } from './usePlace';

type Props = { place: Place };

/** The files that the server has, and below them those on their way. */
export function PlaceFiles({ place }: Props): ReactElement {
  const { ideaId, attached, unsent, retry, withdraw } = place;
  const online = useOnline();
  const captionEdit = useCaptionEdit(ideaId);
  const [cancelling, setCancelling] = useState<string>();

  return (
    <>
      <Gallery
        media={attached}
        edits={{
          online,
          ...captionEdit,
          remove: async ({ id }, reason) => withdraw(id, reason),
        }}
      />
      {unsent.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={retry}
          onCancel={upload.status.is === 'unusable' ? withdraw : setCancelling}
        />
      ))}
      {cancelling && (
        <CancelUploadSheet
          onDiscard={() => withdraw(cancelling)}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </>
  );
}
