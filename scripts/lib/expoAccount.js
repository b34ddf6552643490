import { readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { EXPO_SETTINGS } from './webClient.js';

/** Whether Expo's command line is signed in. Asking it would call its maker, so this looks where it keeps that. */
export function hasExpoAccount() {
  if (process.env.EXPO_TOKEN) return true;
  try {
    const state = readFileSync(join(homedir(), '.expo', 'state.json'), 'utf8');
    return Boolean(JSON.parse(state).auth);
  } catch {
    return false;
  }
}

/**
 * Expo Go on an iPhone opens only a project that is served under its own account, which an offline
 * command line cannot show. Everyone else stays offline.
 * @param {{ devClient?: boolean }} options
 */
export function expoAccountSettings({ devClient }) {
  return !devClient && hasExpoAccount()
    ? { EXPO_NO_TELEMETRY: '1' }
    : EXPO_SETTINGS;
}
