import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** A request's outcome suggests that `online` is wrong. Only a health check changes it. */
export const connectionCheckRequested = createAction(
  'connection/checkRequested',
);

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    connectionChecked(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});

export const { connectionChecked } = connectionSlice.actions;
