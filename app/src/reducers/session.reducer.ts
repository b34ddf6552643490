import type { Me, Session } from '@frontline/core';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export type OpenSession = Session & { server: string };

export type SessionState = {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Null on a phone that has not been told its server yet. */
  server: string | null;
  token: string | null;
  user: Me | null;
  /** Why the last session ended, when the person did not ask for it. */
  notice: string | null;
  /** Set on a device that an admin has enrolled as a shared one. */
  deviceToken: string | null;
  /** The code of a sign-in card whose QR code opened the app. */
  scannedCard: string | null;
};

const initialState: SessionState = {
  status: 'loading',
  server: null,
  token: null,
  user: null,
  notice: null,
  deviceToken: null,
  scannedCard: null,
};

/** The server accepted a code, a passkey, a card or a PIN. The session starts once the person's work is loaded. */
export const signedIn = createAction<Session>('session/signedIn');
export const signOutAsked = createAction('session/signOutAsked');
export const serverChosen = createAction<string>('session/serverChosen');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverFound(state, { payload }: PayloadAction<string | null>) {
      state.server = payload;
    },
    deviceFound(state, { payload }: PayloadAction<string | null>) {
      state.deviceToken = payload;
    },
    /** With the server's reason. */
    deviceRevoked(state, { payload }: PayloadAction<string>) {
      state.deviceToken = null;
      // The card must not go on to sign in for good, as it would on a person's own phone.
      state.scannedCard = null;
      state.notice = payload;
    },
    cardScanned(state, { payload }: PayloadAction<string | null>) {
      state.scannedCard = payload;
    },
    sessionOpened(state, { payload }: PayloadAction<OpenSession>) {
      Object.assign(state, payload);
    },
    /** What the device holds for this person is loaded, so their screens can show. */
    sessionReady(state) {
      state.status = 'signedIn';
      state.notice = null;
    },
    sessionEnded: (
      { server, deviceToken, scannedCard },
      { payload }: PayloadAction<{ notice: string | null }>,
    ): SessionState => ({
      ...initialState,
      ...payload,
      server,
      deviceToken,
      scannedCard,
      status: 'signedOut',
    }),
    profileReceived(state, { payload }: PayloadAction<Me>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state) => {
      state.scannedCard = null;
    }),
});

export const {
  serverFound,
  deviceFound,
  deviceRevoked,
  cardScanned,
  sessionOpened,
  sessionReady,
  sessionEnded,
  profileReceived,
} = sessionSlice.actions;
