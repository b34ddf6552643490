import { shallowEqual } from 'react-redux';
import type { UploadStatus } from '../helpers/media/uploadStatus';
import { outboxActions } from '../reducers/outbox.reducer';
import { uploadActions, type Upload } from '../reducers/uploads.reducer';
import {
  selectStoredUploads,
  selectUploadStatus,
} from '../reducers/uploads.selectors';
import { useAppDispatch, useAppSelector } from './useStore';

export type UnsentFile = Upload & { status: UploadStatus };

type IdeaUploads = {
  uploads: UnsentFile[];
  retry: (id: string) => void;
  /** Takes a file back, whether it is waiting, on its way or already attached. */
  withdraw: (id: string, reason?: string) => void;
};

function areSame(a: UnsentFile[], b: UnsentFile[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      (one, index) =>
        shallowEqual({ ...one, status: null }, { ...b[index], status: null }) &&
        shallowEqual(one.status, b[index]?.status),
    )
  );
}

/** The files of one idea that the server does not have yet, oldest first. */
export function useUploads(ideaId: string): IdeaUploads {
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(
    (state) =>
      selectStoredUploads(state)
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
        uploads.some((upload) => upload.id === id && upload.form !== undefined)
          ? uploadActions.uploadEnded(id)
          : outboxActions.mediaWithdrawn({
              id,
              ideaId,
              reason,
              now: Date.now(),
            }),
      ),
  };
}
