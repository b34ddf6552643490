import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { Account } from '../../../e2e/support/organization.ts';
import { baseApi } from '../../src/api/baseApi';
import { deleteSecret, SECRET_KEY } from '../../src/helpers/device/secret';
import { saveServerAddress } from '../../src/helpers/device/serverAddress';
import { ENDED_TOKENS_KEY } from '../../src/helpers/device/token';
import { signedIn } from '../../src/reducers/session.reducer';
import { createStore, type AppStore } from '../../src/store';
import { network } from './network';
import { site } from './server';

const killed: AppStore[] = [];
let running: { store: AppStore; controller: AbortController } | undefined;

const TIMEOUT_MS = 20_000;
const POLL_MS = 10;

/** Waits until `condition` is `true`. To wait for an `expect`, use Testing Library's `waitFor`. */
export async function until(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = TIMEOUT_MS,
) {
  const deadline = Date.now() + timeoutMs;
  while ((await condition()) !== true) {
    if (Date.now() > deadline) throw new Error(`Never true: ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

/** Ends the app without warning. What it wrote to the device stays. */
export async function killApp() {
  running?.controller.abort();
  running?.store.dispatch(baseApi.util.resetApiState());
  if (running) killed.push(running.store);
  running = undefined;
  jest.mocked(NetInfo.addEventListener).mockClear();
  // The mock's writes take a few turns of the microtask queue.
  await new Promise((resolve) => setTimeout(resolve));
}

export async function resetPhone() {
  await killApp();
  // A hook that outlived its store has started the cache's timers again.
  for (const store of killed.splice(0))
    store.dispatch(baseApi.util.resetApiState());
  network.reset();
  await AsyncStorage.clear();
  await deleteSecret(SECRET_KEY);
  await deleteSecret(ENDED_TOKENS_KEY);
}

export async function signInAs(store: AppStore, { token, api }: Account) {
  const user = await api.get('/me');
  await new Promise<void>((resolve) => {
    const stop = store.subscribe(() => {
      if (store.getState().session.status !== 'signedIn') return;
      stop();
      resolve();
    });
    store.dispatch(signedIn({ token, user }));
  });
}

/** Starts the app's store on this test's phone, after killing one that runs. */
export async function startApp({ as }: { as?: Account } = {}) {
  await killApp();
  await saveServerAddress(site.url);
  const controller = new AbortController();
  const store = createStore(controller.signal);
  running = { store, controller };
  await until(() => store.getState().session.status !== 'loading');
  if (as && store.getState().session.status === 'signedOut') {
    await signInAs(store, as);
  }
  return store;
}

/** Cuts the network, and waits until the app has noticed. */
export async function goOffline(store: AppStore) {
  network.goOffline();
  await until(() => !store.getState().connection.online);
}

/**
 * Waits until the event stream is open and the refresh that it starts with is over. That refresh is
 * the second request for the profile.
 */
export function untilLive(store: AppStore) {
  return until(
    () =>
      network.requests.filter((line) => line === 'GET /me').length >= 2 &&
      store.dispatch(baseApi.util.getRunningQueriesThunk()).length === 0,
  );
}
