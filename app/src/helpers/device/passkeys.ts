import { requireOptionalNativeModule } from 'expo';
import type * as NativePasskeys from 'react-native-passkeys';
import type { PasskeyDevice } from './passkeys.types';

function loadPackage(): typeof NativePasskeys {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import without its native part, as in Expo Go
  return require('react-native-passkeys') as typeof NativePasskeys;
}

/** iOS says so in the error's code, and Android in its message. */
function nullIfCancelled(error: { code?: string; message?: string }): null {
  if (/user_?cancelled/i.test(`${error.code} ${error.message}`)) return null;
  throw error;
}

export const passkeyDevice: PasskeyDevice = {
  isAvailable: (server) =>
    server.startsWith('https:') &&
    requireOptionalNativeModule<{ isSupported: () => boolean }>(
      'ReactNativePasskeys',
    )?.isSupported() === true,
  create: async (options) =>
    loadPackage().create(options).catch(nullIfCancelled),
  get: async (options) => loadPackage().get(options).catch(nullIfCancelled),
};
