import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Fields = Record<string, string>;

const initialState: Record<string, Fields> = {};

/** What has been typed into forms and not yet sent, by form. */
export const savedFieldsSlice = createSlice({
  name: 'savedFields',
  initialState,
  reducers: {
    fieldsSaved(
      state,
      { payload }: PayloadAction<{ id: string; value: Fields | undefined }>,
    ) {
      if (payload.value) state[payload.id] = payload.value;
      else delete state[payload.id];
    },
  },
});

export const { fieldsSaved } = savedFieldsSlice.actions;
