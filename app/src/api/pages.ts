import { serverUrl } from '../helpers/device/serverAddress';

/** The idea's address in the browser client, which opens without the app installed. */
export function ideaPageUrl(id: string): string {
  return serverUrl(`/app/ideas/${id}`);
}
