import { shallowEqual } from 'react-redux';
import type { UploadView } from '../components/media/UploadRow';
import { uploadActions } from '../reducers/uploads.reducer';
import {
  selectUploads,
  selectUploadStatus,
} from '../reducers/uploads.selectors';
import { useAppDispatch, useAppSelector } from './useStore';

type IdeaUploads = {
  uploads: UploadView[];
  retry: (id: string) => void;
  cancel: (id: string) => void;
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
    cancel: (id) => dispatch(uploadActions.uploadCancelled(id)),
  };
}
