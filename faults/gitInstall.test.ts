import { pathToFileURL } from 'node:url';
import { test } from 'vitest';
import { expectWorkingInstall } from '../e2e/support/installed.ts';
import { ROOT } from '../scripts/lib/paths.js';

// No fault, but as slow as one: npm installs and builds a whole clone of the last commit.
test('an install from git gives a frontline command that works', () =>
  expectWorkingInstall(`git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`));
