// A browser has no keychain. The content security policy keeps other scripts off this origin.
export const SECRET_KEY = 'frontline.session';

export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, secret: string): Promise<void> {
  localStorage.setItem(key, secret);
}

export async function deleteSecret(key: string): Promise<void> {
  localStorage.removeItem(key);
}
