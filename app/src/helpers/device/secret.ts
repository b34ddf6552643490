import * as SecureStore from 'expo-secure-store';

export const SECRET_KEY = 'frontline.session';

export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key);
}

export function writeSecret(key: string, secret: string): Promise<void> {
  return SecureStore.setItemAsync(key, secret, {
    // A backup restored onto another phone must not sign that phone in.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function deleteSecret(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(key);
}
