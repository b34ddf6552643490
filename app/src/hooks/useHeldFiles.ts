import type { MediaParent } from '@frontline/core';
import { shallowEqual } from 'react-redux';
import { uploadActions } from '../reducers/uploads.reducer';
import { selectStoredUploads } from '../reducers/uploads.selectors';
import { useAppDispatch, useAppSelector } from './useStore';

export type HeldFiles = {
  /** For `Attachments`. */
  form: string;
  count: number;
  /** Call it once the parent is in the outbox or on the server. */
  sendWith: (parent: MediaParent) => void;
  discard: () => void;
};

/** The files added to a form whose comment, vote or check does not exist yet. Like its text, they outlast the app. */
export function useHeldFiles(ideaId: string, name: string): HeldFiles {
  const dispatch = useAppDispatch();
  const form = `${ideaId} ${name}`;
  const ids = useAppSelector(
    (state) =>
      selectStoredUploads(state)
        .filter((upload) => upload.form === form)
        .map(({ id }) => id),
    shallowEqual,
  );
  return {
    form,
    count: ids.length,
    sendWith: (parent) => dispatch(uploadActions.formSent({ form, parent })),
    discard: () => ids.forEach((id) => dispatch(uploadActions.uploadEnded(id))),
  };
}
