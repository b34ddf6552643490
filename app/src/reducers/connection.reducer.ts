import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** Something went unanswered. Whether that means offline is for the next health check to say. */
export const connectionDoubted = createAction('connection/doubted');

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
