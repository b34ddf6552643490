import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { parseJson } from '../helpers/parseJson';
import type { Fields } from '../reducers/savedFields.reducer';
import type { SavedFields } from './useSavedFields';

const fieldsSchema = z.record(z.string(), z.string());

/** `useSavedFields` for someone who has no session. Undefined until the device has been read. */
export function useSignedOutFields(id: string): SavedFields | undefined {
  const key = `signedOutFields:${id}`;
  const [held, setHeld] = useState<{ fields: Fields | undefined }>();
  useEffect(() => {
    void AsyncStorage.getItem(key)
      .catch(() => null)
      .then((text) => setHeld({ fields: parseJson(fieldsSchema, text) }));
  }, [key]);

  function save(fields: Fields | undefined) {
    setHeld({ fields });
    const write = fields
      ? AsyncStorage.setItem(key, JSON.stringify(fields))
      : AsyncStorage.removeItem(key);
    // Without storage, the fields still last as long as the screen.
    write.catch(() => undefined);
  }
  return held && [held.fields, save];
}
