import type { ReactElement } from 'react';
import { feedApi } from '../../api/feed';
import { CardPictures } from '../../components/CardPictures';
import { useKeptFile } from '../../components/media/useKeptFile';
import { serverUrl } from '../../helpers/device/serverAddress';
import { useAppSelector } from '../../hooks/useStore';
import { useUploads } from '../../hooks/useUploads';

type Props = {
  id: string;
  /** From the server's card, for a draft that has not been opened here since the app started. */
  thumbnailUrl?: string | null;
};

/** A draft's first picture, whether it is on the server or still on this device. */
export function DraftPicture({ id, thumbnailUrl }: Props): ReactElement {
  const { currentData: known } = feedApi.endpoints.getIdea.useQueryState(id);
  const withdrawnIds = useAppSelector((state) => state.outbox.withdrawnIds);
  const sent = known?.media.find(
    (file) => file.thumbnailUrl !== null && !(file.id in withdrawnIds),
  );
  const unsent = useUploads(id).uploads.find(
    ({ kind, refusal, position }) =>
      kind === 'photo' &&
      refusal === null &&
      position < (sent?.position ?? Infinity),
  );
  const kept = useKeptFile(unsent?.id);
  const uri = known ? (kept ?? sent?.thumbnailUrl) : (thumbnailUrl ?? kept);
  return (
    <CardPictures ideaId={id} pictures={uri ? [{ uri: serverUrl(uri) }] : []} />
  );
}
