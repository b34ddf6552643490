import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import { connectionSlice } from './connection.reducer';
import { outboxSlice } from './outbox.reducer';
import { savedFieldsSlice } from './savedFields.reducer';
import { sessionSlice } from './session.reducer';
import { uploadsSlice } from './uploads.reducer';

/** All but `session` and `connection` start afresh when a session ends. */
export const reducers = {
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  outbox: outboxSlice.reducer,
  uploads: uploadsSlice.reducer,
  savedFields: savedFieldsSlice.reducer,
};

export type DeviceState = StateFromReducersMapObject<typeof reducers>;
