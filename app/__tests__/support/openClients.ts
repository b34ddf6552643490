import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Account } from '../../../e2e/support/organization.ts';
import { baseApi } from '../../src/api/baseApi';
import { saveServerAddress } from '../../src/helpers/device/serverAddress';
import { reducers } from '../../src/reducers';
import { createStore, type AppStore } from '../../src/store';
import { resetPhone, signInAs, until } from './app';
import { network } from './network';
import { site } from './server';

const API_FOLDER = join(__dirname, '../../src/api');
for (const file of readdirSync(API_FOLDER)) require(join(API_FOLDER, file));
const endpoints = baseApi.endpoints as Record<string, any>;

/** Every query that the app has. */
export const QUERY_NAMES = Object.keys(endpoints).filter(
  (name) => !endpoints[name].useMutation,
);

type Query = [name: string, arg: unknown];

/** Leaves out what moves with the clock, and what an idea's screen reads only as it opens. */
function comparable(name: string, { data, error }: any) {
  if (error) return { status: error.status };
  if (name === 'getIdea') return { ...data, lastSeenAt: 0, unread: 0 };
  if (name === 'getSharedDevices')
    return data.map((device: any) => ({ ...device, lastUsedAt: 0 }));
  if (name !== 'getDashboard') return data;
  return {
    ...data,
    trend: data.trend.map(({ from, to, ...span }: any) => span),
  };
}

/** Links to files are signed anew at midnight. */
const withoutSignatures = (shown: unknown) =>
  JSON.parse(JSON.stringify(shown ?? null).replaceAll(/\?expires=[^"]+/g, ''));

const shownBy = (store: Pick<AppStore, 'getState'>, queries: Query[]) =>
  Object.fromEntries(
    queries.map(([name, arg]) => [
      `${name}(${JSON.stringify(arg) ?? ''})`,
      withoutSignatures(
        comparable(name, endpoints[name].select(arg)(store.getState())),
      ),
    ]),
  );

const fetchAll = (store: Pick<AppStore, 'dispatch'>, queries: Query[]) =>
  Promise.all(
    queries.map(([name, arg]) => store.dispatch(endpoints[name].initiate(arg))),
  ) as Promise<any[]>;

/** What the same person would be shown by an app that has just started. */
async function shownAfresh(open: AppStore, queries: Query[]) {
  const { api, ...device } = open.getState();
  const store = configureStore({
    reducer: combineReducers({ ...reducers, api: baseApi.reducer }),
    preloadedState: device,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        baseApi.middleware,
      ),
  }) as unknown as AppStore;
  await fetchAll(store, queries);
  const shown = shownBy(store, queries);
  store.dispatch(baseApi.util.resetApiState());
  return shown;
}

const countRequests = (line: string) =>
  network.requests.filter((other) => other === line).length;

let closeClients = () => {};
afterEach(() => closeClients());

/** Runs an app for each person, side by side, in place of those that were running. */
export async function openClients(people: Account[]) {
  closeClients();
  await resetPhone();
  await saveServerAddress(site.url);
  const running = new AbortController();
  const clients = people.map((person) => ({
    person,
    store: createStore(running.signal),
    queries: [] as Query[],
  }));
  closeClients = () => {
    running.abort();
    for (const { store } of clients)
      store.dispatch(baseApi.util.resetApiState());
  };
  await until(() =>
    clients.every(
      ({ store }) => store.getState().session.status === 'signedOut',
    ),
  );
  network.requests = [];
  for (const { store, person } of clients) await signInAs(store, person);
  const areIdle = () =>
    clients.every(
      ({ store }) =>
        store.dispatch(baseApi.util.getRunningQueriesThunk()).length === 0,
    );
  // Each asks for its profile as it starts, and again once its stream is open.
  await until(
    () => countRequests('GET /me') >= 2 * clients.length && areIdle(),
  );

  return {
    /** Keeps each query open, with each of its arguments, for whoever may see it. */
    async hold(argsByQuery: Record<string, unknown[]>) {
      const wanted = Object.entries(argsByQuery).flatMap(([name, args]) =>
        args.map((arg): Query => [name, arg]),
      );
      for (const { store, queries } of clients) {
        const results = await fetchAll(store, wanted);
        queries.push(...wanted.filter((_, at) => results[at].isSuccess));
      }
      // One that nobody could fetch would be compared with nothing.
      const held = clients.flatMap(({ queries }) => queries);
      expect(wanted.filter((query) => !held.includes(query))).toEqual([]);
    },

    async expectFresh(after: string) {
      for (const { person, store, queries } of clients) {
        const fresh = await shownAfresh(store, queries);
        const on = `${person.name}, after ${after}`;
        await waitFor(
          () =>
            expect({ [on]: shownBy(store, queries) }).toEqual({ [on]: fresh }),
          { interval: 10 },
        );
      }
      await until(areIdle);
      // A stream that reconnects refreshes everything, and would hide a missing event.
      expect(countRequests('GET /events')).toBe(clients.length);
    },
  };
}
