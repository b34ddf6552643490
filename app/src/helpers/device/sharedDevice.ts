import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { parseJson } from '../parseJson';
import { deleteSecret, readSecret, writeSecret } from './secret';

export const ENROLMENT_KEY = 'frontline.sharedDevice';
export const LAST_USE_KEY = 'frontline:lastUse';

const enrolment = z.object({ server: z.string(), token: z.string() });
type Enrolment = z.infer<typeof enrolment>;

/** The token of this device, if an admin of that server has enrolled it. */
export async function readDeviceToken(
  server: string | null,
): Promise<string | null> {
  const stored = parseJson(enrolment, await readSecret(ENROLMENT_KEY));
  return stored?.server === server ? stored.token : null;
}

/** With no last use on record, the session that is stored now is never opened again. */
export async function saveEnrolment(stored: Enrolment): Promise<void> {
  await AsyncStorage.removeItem(LAST_USE_KEY);
  await writeSecret(ENROLMENT_KEY, JSON.stringify(stored));
}

export function forgetEnrolment(): Promise<void> {
  return deleteSecret(ENROLMENT_KEY);
}

/** In milliseconds since 1970, and 0 if there is none. */
export async function readLastUse(): Promise<number> {
  return Number(await AsyncStorage.getItem(LAST_USE_KEY).catch(() => 0)) || 0;
}

export function saveLastUse(time: number): Promise<void> {
  return AsyncStorage.setItem(LAST_USE_KEY, String(time));
}
