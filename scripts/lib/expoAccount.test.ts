import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { scratchFolder } from '../../e2e/support/scratch.ts';
import { expoAccountSettings } from './expoAccount.js';

afterEach(() => vi.unstubAllEnvs());

const SIGNED_IN = '{"auth":{"username":"ana"}}';

test.each([
  { who: 'has never run Expo', offline: true },
  { who: 'has signed out', state: '{"uuid":"a","auth":null}', offline: true },
  { who: 'has signed in', state: SIGNED_IN, offline: false },
  { who: 'has set EXPO_TOKEN', token: 'made-up', offline: false },
  { who: 'uses a build', state: SIGNED_IN, devClient: true, offline: true },
])(
  '`npm run phone` for someone who $who: offline is $offline',
  ({ state, token, devClient, offline }) => {
    const home = scratchFolder();
    vi.stubEnv('HOME', home);
    vi.stubEnv('EXPO_TOKEN', token);
    if (state) {
      mkdirSync(join(home, '.expo'));
      writeFileSync(join(home, '.expo', 'state.json'), state);
    }
    expect(expoAccountSettings({ devClient })).toEqual({
      EXPO_NO_TELEMETRY: '1',
      ...(offline && { EXPO_OFFLINE: '1' }),
    });
  },
);
