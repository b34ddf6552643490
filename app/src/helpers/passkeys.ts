import { requireOptionalNativeModule } from 'expo';
import type { PasskeyDevice } from './passkeys.types';

// The package throws on import where its native part is missing, as in Expo Go.
const loadPackage = () => import('react-native-passkeys');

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
    (await loadPackage()).create(options).catch(nullIfCancelled),
  get: async (options) =>
    (await loadPackage()).get(options).catch(nullIfCancelled),
};
