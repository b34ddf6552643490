import { shallowEqual } from 'react-redux';
import type { UploadView } from '../components/media/UploadRow';
import { outboxActions } from '../reducers/outbox.reducer';
import { uploadActions } from '../reducers/uploads.reducer';
import {
  selectUploads,
  selectUploadStatus,
} from '../reducers/uploads.selectors';
import { useAppDispatch, useAppSelector } from './useStore';

type IdeaUploads = {
  uploads: UploadView[];
  retry: (id: string) => void;
  /** Takes a file back, whether it is waiting, on its way or already attached. */
  withdraw: (id: string, reason?: string) => void;
};

function areSame(a: UploadView[], b: UploadView[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ id, status }, index) =>
        id === b[index]?.id && shallowEqual(status, b[index].status),
    )
  );
}

/** The files of one idea that the server does not have yet, oldest first. */
export function useUploads(ideaId: string): IdeaUploads {
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(
    (state) =>
      selectUploads(state)
        .filter((upload) => upload.ideaId === ideaId)
        .map((upload) => ({
          ...upload,
          status: selectUploadStatus(state, upload),
        })),
    areSame,
  );
  return {
    uploads,
    retry: (id) => dispatch(uploadActions.uploadRetried(id)),
    withdraw: (id, reason) =>
      dispatch(
        outboxActions.mediaWithdrawn({ id, ideaId, reason, now: Date.now() }),
      ),
  };
}
