import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultServer } from './defaultServer';

const CHOSEN_SERVER_KEY = 'frontline:server';

let currentServer = '';

/**
 * The origin in a typed or pasted address, or null if it has none. Without a scheme it is HTTPS.
 * `user@host` is refused, because it shows one name and reaches another.
 */
export function parseServerAddress(typed: string): string | null {
  const match =
    /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/.exec(
      typed.trim().toLowerCase(),
    );
  if (!match) return null;
  const [, scheme = 'https', host, port = ''] = match;
  const isUsualPort = port === (scheme === 'https' ? ':443' : ':80');
  return `${scheme}://${host}${isUsualPort ? '' : port}`;
}

/** The address that the person confirmed on this phone, else the build's or the page's own. */
export async function loadServerAddress(): Promise<string | null> {
  const chosen = await AsyncStorage.getItem(CHOSEN_SERVER_KEY).catch(
    () => null,
  );
  const server = parseServerAddress(chosen ?? defaultServer() ?? '');
  currentServer = server ?? '';
  return server;
}

export function saveServerAddress(server: string): Promise<void> {
  return AsyncStorage.setItem(CHOSEN_SERVER_KEY, server);
}

/** The server gives media and avatars as paths. Any other address passes through. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? currentServer + path : path;
}
