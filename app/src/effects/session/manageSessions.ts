import { baseApi } from '../../api/baseApi';
import { fetchProfile } from '../../api/session';
import {
  onPageRevived,
  onStoredElsewhere,
} from '../../helpers/device/appEvents';
import { onCardLink } from '../../helpers/device/cardLink';
import { forgetPictures } from '../../helpers/device/media/pictureCache';
import {
  clearCache,
  retryAfterClearingCache,
} from '../../helpers/device/records';
import { SECRET_KEY } from '../../helpers/device/secret';
import {
  loadServerAddress,
  saveServerAddress,
} from '../../helpers/device/serverAddress';
import {
  ENROLMENT_KEY,
  forgetEnrolment,
  readDeviceToken,
  readLastUse,
  saveLastUse,
} from '../../helpers/device/sharedDevice';
import { clearToken, readToken, saveToken } from '../../helpers/device/token';
import { hideToast } from '../../helpers/toast';
import {
  cardScanned,
  deviceFound,
  deviceRevoked,
  serverChosen,
  serverFound,
  sessionEnded,
  sessionOpened,
  sessionReady,
  signedIn,
  signOutAsked,
  type OpenSession,
} from '../../reducers/session.reducer';
import type { EffectContext, SessionEffect } from '../effect';
import { isIdleSince, lockWhenIdle } from './lockWhenIdle';
import { forgetProfile, loadProfile, saveProfile } from './profile';
import { runSignOuts } from './signOuts';

async function storedSession(
  server: string | null,
): Promise<OpenSession | null> {
  const stored = await readToken();
  if (stored?.server !== server) return null;
  const { token, userId } = stored;
  // The profile is missing if it is unreadable, or an earlier release stored another shape.
  const user =
    (await loadProfile(stored.server, userId).catch(() => undefined)) ??
    (await fetchProfile(stored));
  return { server: stored.server, token, user };
}

/** Restores, opens and ends sessions, and runs `effects` for the length of each. */
export function manageSessions(
  appContext: EffectContext,
  createContext: (signal: AbortSignal) => EffectContext,
  effects: SessionEffect[],
): void {
  const { dispatch, getState, signal, run, onAction } = appContext;
  const queueSignOut = runSignOuts(appContext);
  let open: { session: OpenSession; controller: AbortController } | null = null;

  function start(session: OpenSession) {
    const controller = new AbortController();
    open = { session, controller };
    dispatch(sessionOpened(session));
    const context = { ...createContext(controller.signal), session };
    context.run(async () => {
      for (const effect of [lockWhenIdle, ...effects]) await effect(context);
      context.dispatch(sessionReady());
    });
  }

  /** Reads the stored session: at the start, and when another browser tab signs in or out. */
  async function restore() {
    const server = await loadServerAddress();
    // An unreadable keychain counts as signed out.
    const session = await storedSession(server).catch(() => null);
    const deviceToken = await readDeviceToken(server).catch(() => null);
    const isLocked = deviceToken !== null && isIdleSince(await readLastUse());
    dispatch(serverFound(server));
    dispatch(deviceFound(deviceToken));
    if (session && isLocked) {
      // It is never shown, but ends as an open one does, which clears what the device holds of it.
      open ??= { session, controller: new AbortController() };
      return signOut();
    }
    if (open && open.session.token === session?.token) return;
    if (open || !session) dispatch(sessionEnded({ notice: null }));
    if (session) start(session);
  }

  function signOut() {
    if (!open) return;
    const { session } = open;
    run(() => queueSignOut(session));
    dispatch(sessionEnded({ notice: null }));
  }

  onAction(sessionEnded.match, () => {
    if (!open) return;
    const { session, controller } = open;
    open = null;
    controller.abort();
    hideToast();
    dispatch(baseApi.util.resetApiState());
    run(() =>
      Promise.all([
        clearToken(session.token),
        clearCache(),
        forgetPictures(),
        forgetProfile(session),
      ]),
    );
  });

  onAction(signedIn.match, ({ payload: { token, user } }) => {
    const { server, deviceToken } = getState().session;
    if (server === null || open) return;
    const session = { server, token, user };
    run(async () => {
      try {
        if (deviceToken)
          await retryAfterClearingCache(() => saveLastUse(Date.now()));
        await saveProfile(session, user);
        await retryAfterClearingCache(() =>
          saveToken({ server, token, userId: user.id }),
        );
      } finally {
        if (!open) start(session);
      }
    });
  });

  onAction(signOutAsked.match, signOut);
  onAction(deviceRevoked.match, () => run(forgetEnrolment));

  onAction(serverChosen.match, ({ payload: server }) => {
    if (server === getState().session.server) return;
    signOut();
    run(() => saveServerAddress(server).then(restore));
  });

  onStoredElsewhere((key) => {
    if (key === SECRET_KEY || key === ENROLMENT_KEY) run(restore);
  }, signal);
  onPageRevived(() => run(restore), signal);
  onCardLink((code) => dispatch(cardScanned(code)), signal);
  signal.addEventListener('abort', () => open?.controller.abort());
  run(restore);
}
