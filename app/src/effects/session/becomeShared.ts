import type { ApiThunk } from '../../api/baseApi';
import { saveEnrolment } from '../../helpers/device/sharedDevice';
import { deviceFound, signOutAsked } from '../../reducers/session.reducer';

/** Keeps the token of a device that was just enrolled, and signs its admin out of it. */
export function becomeShared(token: string): ApiThunk<void> {
  return async (dispatch, getState) => {
    const { server } = getState().session;
    if (server === null) return;
    await saveEnrolment({ server, token });
    dispatch(signOutAsked());
    dispatch(deviceFound(token));
  };
}
