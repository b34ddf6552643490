import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { SCREEN } from './fabric.ts';
import { inert } from './inert.ts';

export interface Device {
  platform: 'ios' | 'android';
  /** The only address that the phone can reach. */
  server: string;
  storage: Map<string, string>;
  keychain: Map<string, string>;
  /** Sends an event from the native side. */
  emit(name: string, payload: unknown): void;
  fail(error: unknown): void;
}

type Body = { string?: string };
type IosRequest = {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: Body;
};
type Done = (error: null, result?: unknown) => void;
const constants = (values: object) => ({ getConstants: () => values });

function networking({ platform, server, emit, fail }: Device) {
  let lastId = 0;
  async function send(
    id: number,
    method: string,
    url: string,
    headers: Record<string, string>,
    body?: string,
  ) {
    if (!url.startsWith(`${server}/`)) return fail(`It called ${url}`);
    try {
      const reply = await fetch(url, { method, headers, body });
      const text = await reply.text();
      emit('didReceiveNetworkResponse', [
        id,
        reply.status,
        Object.fromEntries(reply.headers),
        url,
      ]);
      emit('didReceiveNetworkData', [id, text]);
      emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, String(error), false]);
    }
  }
  return {
    sendRequest:
      platform === 'ios'
        ? (
            { method, url, headers, data }: IosRequest,
            started: (id: number) => void,
          ) => {
            started(++lastId);
            void send(lastId, method, url, headers, data.string);
          }
        : (
            method: string,
            url: string,
            id: number,
            headers: string[][],
            data: Body,
          ) =>
            void send(
              id,
              method,
              url,
              Object.fromEntries(headers),
              data.string,
            ),
  };
}

function asyncStorage(storage: Device['storage']) {
  return {
    getAllKeys: (done: Done) => done(null, [...storage.keys()]),
    multiGet: (keys: string[], done: Done) =>
      done(
        null,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet(pairs: [string, string][], done: Done) {
      for (const pair of pairs) storage.set(...pair);
      done(null);
    },
    multiRemove(keys: string[], done: Done) {
      for (const key of keys) storage.delete(key);
      done(null);
    },
  };
}

/** React Native's own modules and its libraries', by name. */
export function turboModules(device: Device) {
  const window = { ...SCREEN, scale: 1, fontScale: 1 };
  const answering: Record<string, object> = {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 88, patch: 0 },
      osVersion: '18.0',
      interfaceIdiom: 'phone',
      Version: 35,
    }),
    DeviceInfo: constants({ Dimensions: { window, screen: window } }),
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    AppState: constants({ initialAppState: 'active' }),
    ExceptionsManager: {
      reportException: ({ extraData }: { extraData: { rawStack: string } }) =>
        device.fail(extraData.rawStack),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    NativeDOMCxx: {
      measureLayout: (
        _view: unknown,
        _within: unknown,
        _failed: unknown,
        done: (...frame: number[]) => void,
      ) => done(...Object.values(SCREEN)),
      getBoundingClientRect: () => Object.values(SCREEN),
    },
    Networking: networking(device),
    RNCAsyncStorage: asyncStorage(device.storage),
    RNCNetInfo: {
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    ReanimatedModule: { installTurboModule: () => true },
    RNGestureHandlerModule: { installUIRuntimeBindings: () => true },
  };
  // Each of these, if present, is preferred to a fallback that works without a phone.
  const absent =
    /PlatformLocalStorage|SQLiteDBStorage|Blob|^Expo|^EX|^NativeUnimoduleProxy/;
  return (name: string) =>
    absent.test(name) ? null : inert({ ...constants({}), ...answering[name] });
}

class Emitter {
  #events = new EventEmitter();
  addListener(name: string, listener: () => void) {
    this.#events.on(name, listener);
    return { remove: () => this.#events.off(name, listener) };
  }
  removeAllListeners(name: string) {
    this.#events.removeAllListeners(name);
  }
}

/** What Expo's native side puts in the global `expo`. */
export function expoRuntime({ keychain }: Device) {
  const answering: Record<string, object> = {
    ExponentConstants: {
      manifest: { scheme: 'frontline' },
      executionEnvironment: 'bare',
    },
    ExpoAsset: { downloadAsync: async (url: string) => url },
    ExpoCrypto: { randomUUID },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.' }],
    },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    },
    // The live stream never connects, which the app must bear.
    ExpoFetchModule: {
      NativeResponse: Emitter,
      NativeRequest: class {
        start = () => new Promise(() => {});
        cancel() {}
      },
    },
  };
  const absent =
    /^(ExpoGo|ExpoUpdates|ExpoObserve|ExpoAppMetrics|EXDevLauncher)$/;
  return inert({
    EventEmitter: Emitter,
    NativeModule: Emitter,
    SharedObject: Emitter,
    SharedRef: Emitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: new Proxy(
      {},
      {
        get: (_, name: string) =>
          absent.test(name)
            ? undefined
            : inert({ addListener: () => inert(), ...answering[name] }),
      },
    ),
  });
}
