import {
  addEventListener,
  clearInitialURL,
  createURL,
  getLinkingURL,
} from 'expo-linking';
import { parseServerAddress } from './serverAddress';

/** Where the app's own addresses start, beyond their prefix. */
export const basePath: string | undefined = undefined;

/** Whether the person may point this client at a server. */
export const canChooseServer: boolean = true;

export function linkPrefixes(): string[] {
  return [createURL('/')];
}

/** The link that last opened the app, also when it came before the sign-in. */
export function currentLink(): string | null {
  return getLinkingURL();
}

export function forgetLink(): void {
  clearInitialURL();
}

/** Reports the server in each `frontline://connect?server=…` link, until the returned function is called. */
export function onServerLink(listener: (server: string) => void): () => void {
  const read = (url: string | null) => {
    const query = /\/connect\/?\?([^#]*)/.exec(url ?? '')?.[1];
    const server =
      query &&
      parseServerAddress(new URLSearchParams(query).get('server') ?? '');
    if (server) listener(server);
  };
  read(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => read(url));
  return () => subscription.remove();
}
