// A browser has no keychain. The content security policy keeps other scripts off this origin.
export const SECRET_KEY = 'frontline.session';

export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(SECRET_KEY);
}

export async function writeSecret(secret: string): Promise<void> {
  localStorage.setItem(SECRET_KEY, secret);
}

export async function deleteSecret(): Promise<void> {
  localStorage.removeItem(SECRET_KEY);
}
