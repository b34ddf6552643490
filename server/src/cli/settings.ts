import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { Config } from '../platform/config.ts';

/** What the environment decides. The command line and the data folder give the rest. */
export type Settings = Omit<
  Config,
  'host' | 'port' | 'dataDir' | 'demo' | 'publicUrl' | 'operatorToken'
> &
  Partial<Pick<Config, 'publicUrl' | 'operatorToken'>>;

const BUILT_CLIENT = fileURLToPath(
  new URL('../../../app/dist', import.meta.url),
);

function address(protocol: RegExp, example: string) {
  return z
    .string()
    .refine((text) => protocol.test(URL.parse(text)?.protocol ?? ''), {
      error: `must be an address like ${example}`,
      abort: true,
    });
}

function listOf(item: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
}

const environment = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?:$/,
    'postgres://user:password@host/database',
  ).optional(),
  SMTP_URL: address(/^smtps?:$/, 'smtp://user:password@host:587').optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.*\S@\S+$/, 'must be a sender like Ideas <ideas@example.com>')
    .default('Frontline Ideas <frontline@localhost>'),
  PUBLIC_URL: address(/^https?:$/, 'https://ideas.example.com')
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, 'must have no path')
    .transform((url) => url.origin)
    .optional(),
  FRONTLINE_OPERATOR_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must hold only letters, digits and punctuation')
    .optional(),
  S3_ENDPOINT: address(/^https?:$/, 'https://s3.example.com').optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  TRUSTED_PROXIES: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'must list IP addresses or ranges, like 10.0.0.0/8',
    ),
  ),
  APPLE_APP_IDS: listOf(
    z
      .string()
      .regex(/^\w{10}\..+/, 'must list ids like TEAMID1234.com.acme.ideas'),
  ),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_SHA256_FINGERPRINTS: listOf(
    z
      .string()
      .toUpperCase()
      .regex(
        /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
        'must list SHA-256 fingerprints like AB:CD:…',
      ),
  ),
  FRONTLINE_WEB_DIR: z.string().default(BUILT_CLIENT),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ['silent', 'error', 'warn', 'info', 'debug'],
        'must be silent, error, warn, info or debug',
      ),
    )
    .default('info'),
});

/** Settings that only make sense together: all of them, or undefined for none. */
function together<Name extends string>(
  given: Record<string, string>,
  names: Name[],
): Record<Name, string> | undefined {
  const missing = names.filter((name) => !(name in given));
  if (missing.length === names.length) return undefined;
  if (missing.length > 0) {
    const present = names.find((name) => name in given);
    throw new Error(`${present} also needs ${missing.join(', ')}.`);
  }
  return given;
}

/**
 * Reads the environment. An empty setting counts as absent. A refusal names
 * the setting and never repeats its value, which may hold a password.
 */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(env)
      .map(([name, value = '']) => [name, value.trim()] as const)
      .filter(([, value]) => value !== ''),
  );
  const { data, error } = environment.safeParse(given);
  if (error) {
    throw new Error(
      error.issues
        .map(({ path, message }) => `${String(path[0])} ${message}.`)
        .join(' '),
    );
  }
  const store = together(given, [
    'S3_ENDPOINT',
    'S3_BUCKET',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
  const android = together(given, [
    'ANDROID_PACKAGE',
    'ANDROID_SHA256_FINGERPRINTS',
  ]);
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL,
    operatorToken: data.FRONTLINE_OPERATOR_TOKEN,
    s3: store && {
      endpoint: store.S3_ENDPOINT,
      bucket: store.S3_BUCKET,
      region: data.S3_REGION,
      accessKeyId: store.S3_ACCESS_KEY_ID,
      secretAccessKey: store.S3_SECRET_ACCESS_KEY,
    },
    ffmpeg: data.FFMPEG_PATH,
    trustedProxies: data.TRUSTED_PROXIES,
    appleAppIds: data.APPLE_APP_IDS,
    androidApp: android && {
      packageName: android.ANDROID_PACKAGE,
      sha256Fingerprints: data.ANDROID_SHA256_FINGERPRINTS,
    },
    webDir: resolve(data.FRONTLINE_WEB_DIR),
    logLevel: data.LOG_LEVEL,
  };
}
