import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** One of OWASP's settings for scrypt, which takes 16 MiB. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const SCHEME = 'scrypt1';

function derive(pin: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(pin, salt, 32, COST, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

/** Slow on purpose, so call it outside a transaction. */
export async function hashPin(pin: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  return `${SCHEME}.${salt}.${(await derive(pin, salt)).toString('base64url')}`;
}

/** Takes as long where there is no PIN. */
export async function isRightPin(
  pin: string,
  hash: string | null,
): Promise<boolean> {
  const [, salt = '', key] = hash?.split('.') ?? [];
  const typed = await derive(pin, salt);
  return (
    key !== undefined && timingSafeEqual(typed, Buffer.from(key, 'base64url'))
  );
}
