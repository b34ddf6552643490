import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

test('empty settings count as absent, and stray spaces and capitals do no harm', () => {
  expect(
    readSettings({
      DATABASE_URL: '',
      PUBLIC_URL: ' HTTPS://Ideas.Example.com/ ',
      TRUSTED_PROXIES: '10.0.0.0/8, ::1,',
      LOG_LEVEL: 'WARN',
    }),
  ).toMatchObject({
    databaseUrl: undefined,
    publicUrl: 'https://ideas.example.com',
    trustedProxies: ['10.0.0.0/8', '::1'],
    logLevel: 'warn',
  });
});

test.each([
  [
    { DATABASE_URL: 'mysql://me:hunter2@db/ideas' },
    /^DATABASE_URL must be an address like postgres:/,
  ],
  [
    { SMTP_URL: 'mail.example.com:587' },
    /^SMTP_URL must be an address like smtp:/,
  ],
  [
    { PUBLIC_URL: 'ideas.example.com' },
    /^PUBLIC_URL must be an address like https:/,
  ],
  [
    { PUBLIC_URL: 'https://example.com/ideas' },
    /^PUBLIC_URL must have no path/,
  ],
  [{ MAIL_FROM: 'Ideas' }, /^MAIL_FROM must be a sender/],
  [{ TRUSTED_PROXIES: 'true' }, /^TRUSTED_PROXIES must list IP addresses/],
  [{ LOG_LEVEL: 'loud' }, /^LOG_LEVEL must be silent/],
  [
    { S3_BUCKET: 'media' },
    /^S3_BUCKET also needs S3_ENDPOINT, S3_ACCESS_KEY_ID/,
  ],
  [{ ANDROID_PACKAGE: 'com.acme' }, /also needs ANDROID_SHA256_FINGERPRINTS/],
])('%o is refused by name, without its value', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
  expect(() => readSettings(env)).not.toThrow('hunter2');
});
