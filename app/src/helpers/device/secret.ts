import * as SecureStore from 'expo-secure-store';

export const SECRET_KEY = 'frontline.session';

export function readSecret(): Promise<string | null> {
  return SecureStore.getItemAsync(SECRET_KEY);
}

export function writeSecret(secret: string): Promise<void> {
  return SecureStore.setItemAsync(SECRET_KEY, secret, {
    // A backup restored onto another phone must not sign that phone in.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function deleteSecret(): Promise<void> {
  return SecureStore.deleteItemAsync(SECRET_KEY);
}
