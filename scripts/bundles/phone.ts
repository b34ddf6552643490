import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { onTestFinished } from 'vitest';
import { fabric } from './fabric.ts';
import { inert } from './inert.ts';
import { expoRuntime, turboModules, type Device } from './nativeModules.ts';

/** Node has these and Hermes has not, so a library that calls one at the start must fail here too. */
const AS_IN_HERMES = `
  delete Array.prototype.toSorted;
  delete globalThis.WebAssembly;
  for (const name of ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
    delete Intl[name];
`;

/** Runs a release bundle as a phone would, until the test ends. */
export function startPhone(
  bundle: string,
  given: Omit<Device, 'emit' | 'fail'>,
) {
  const faults: unknown[] = [];
  const fail = (error: unknown) => void faults.push(error);
  let isOn = true;
  onTestFinished(() => void (isOn = false));

  const whileOn =
    (work: (...args: unknown[]) => void) =>
    (...args: unknown[]) => {
      try {
        if (isOn) work(...args);
      } catch (error) {
        fail(error);
      }
    };
  const timer =
    (start: (work: () => void, ms?: number) => NodeJS.Timeout) =>
    (work: () => void, ms?: number, ...args: unknown[]) =>
      Number(start(() => whileOn(work)(...args), ms).unref());
  const later = timer(setTimeout);

  const callable = new Map<string, () => { emit(...event: unknown[]): void }>();
  const emit = whileOn((name, payload) =>
    callable.get('RCTDeviceEventEmitter')!().emit(name, payload),
  );
  const device = { ...given, emit, fail };
  const screen = fabric(later);
  const runtime = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: callable.set.bind(callable),
    __turboModuleProxy: turboModules(device),
    nativeModuleProxy: {},
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: inert(),
    __reanimatedModuleProxy: inert(),
    nativeFabricUIManager: screen.manager,
    expo: expoRuntime(device),
    HermesInternal: inert({ hasPromise: () => true }),
    nativeLoggingHook: (message: string, level: number) =>
      level >= 3 && fail(message),
    setTimeout: later,
    setInterval: timer(setInterval),
    requestAnimationFrame: (work: (now: number) => void) =>
      later(() => work(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    TextEncoder,
    TextDecoder,
    atob,
    btoa,
  });
  runInContext(AS_IN_HERMES, runtime);
  runInContext(readFileSync(bundle, 'utf8'), runtime, { filename: bundle });
  if (faults.length === 0)
    runtime.RN$AppRegistry.runApplication('main', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  return { texts: screen.texts, faults };
}
