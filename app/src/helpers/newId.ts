import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` on plain HTTP, which a local network may use. */
export function newId(): string {
  const digits = Array.from(getRandomValues(new Uint8Array(31)));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) => {
    const digit = (digits.pop() ?? 0) % 16;
    return (place === 'y' ? 8 + (digit % 4) : digit).toString(16);
  });
}
