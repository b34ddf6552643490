import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { parseJson } from '../../helpers/parseJson';
import { fieldsSaved } from '../../reducers/savedFields.reducer';
import type { RootState } from '../effect';
import { uploadTarget, type UploadTarget } from './queueUpload';

const PICK_TARGET_ID = 'pickingFor';

/** Notes on the device where the files go while the library is open. Null when it has closed. */
export function pickingFor(target: UploadTarget | null): UnknownAction {
  const value = target ? { target: JSON.stringify(target) } : undefined;
  return fieldsSaved({ id: PICK_TARGET_ID, value });
}

/** Where the files were to go if the app ended while the library was open. It answers once. */
export function takePickTarget(): ThunkAction<
  UploadTarget | undefined,
  RootState,
  unknown,
  UnknownAction
> {
  return (dispatch, getState) => {
    const note = getState().savedFields[PICK_TARGET_ID]?.target ?? null;
    if (note !== null) dispatch(pickingFor(null));
    return parseJson(uploadTarget, note);
  };
}
