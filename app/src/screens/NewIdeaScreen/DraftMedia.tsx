import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useGetIdeaQuery } from '../../api/feed';
import { useAppSelector } from '../../hooks/useStore';
import { CaptureHost } from '../IdeaDetailScreen/media/CaptureHost';
import { MediaSection } from '../IdeaDetailScreen/media/MediaSection';

type Props = { draftId: string; startWithCamera?: boolean };

export function DraftMedia({ draftId, startWithCamera }: Props): ReactElement {
  const isOnServer = useAppSelector((state) =>
    Boolean(state.outbox.drafts[draftId]?.sent),
  );
  const { currentData: draft } = useGetIdeaQuery(
    isOnServer ? draftId : skipToken,
  );
  return (
    <CaptureHost>
      <MediaSection
        target={{ ideaId: draftId, step: 'relate', isDraft: true }}
        media={draft?.media ?? []}
        canAdd
        isMain
        startWithCamera={startWithCamera}
      />
    </CaptureHost>
  );
}
