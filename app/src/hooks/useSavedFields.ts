import { useCallback } from 'react';
import { fieldsSaved, type Fields } from '../reducers/savedFields.reducer';
import { useAppDispatch, useAppSelector } from './useStore';

export type SavedFields = [
  Fields | undefined,
  (fields: Fields | undefined) => void,
];

/**
 * Keeps a form's text on the device, for this person, until it is saved as `undefined`. The value
 * is there on the first render. `id` names the form, such as `step:${idea.id}`.
 */
export function useSavedFields(id: string): SavedFields {
  const dispatch = useAppDispatch();
  const fields = useAppSelector((state) => state.savedFields[id]);
  const save = useCallback(
    (value: Fields | undefined) => {
      dispatch(fieldsSaved({ id, value }));
    },
    [dispatch, id],
  );
  return [fields, save];
}

/** Like `useState('')`, but the text outlives the screen and the app. */
export function useSavedText(id: string): [string, (text: string) => void] {
  const [fields, save] = useSavedFields(id);
  const setText = useCallback(
    (text: string) => save(text === '' ? undefined : { text }),
    [save],
  );
  return [fields?.text ?? '', setText];
}
