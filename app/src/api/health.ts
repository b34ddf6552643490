import { client } from './client';

const TIMEOUT_MS = 8000;

/** Whether `server` answers. It sends no token, and never rejects. */
export function checkHealth(
  server: string,
  signal: AbortSignal,
): Promise<boolean> {
  return client.get(`${server}/health`, { signal, timeout: TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}
