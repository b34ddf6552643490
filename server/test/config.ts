import { join } from 'node:path';
import type { Config } from '../src/platform/config.ts';

export function testConfig(
  dataDir: string,
  overrides: Partial<Config> = {},
): Config {
  return {
    host: '127.0.0.1',
    port: 0,
    dataDir,
    mailFrom: 'ideas@example.test',
    publicUrl: 'http://localhost:8080',
    operatorToken: 'the-operator-token-of-the-tests',
    ffmpeg: 'ffmpeg',
    trustedProxies: [],
    appleAppIds: [],
    webDir: join(dataDir, 'web'),
    logLevel: 'error',
    demo: false,
    ...overrides,
  };
}
