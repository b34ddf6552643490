import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { closeServices, openServices } from '../src/services.ts';
import { testConfig } from './config.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDir: string;
  }
}

/** Sets up one embedded database for the test files to copy, which is far quicker than making their own. */
export default async function setup(project: TestProject) {
  const templateDir = await mkdtemp(join(tmpdir(), 'frontline-template-'));
  if (!process.env.TEST_DATABASE_URL)
    await closeServices(await openServices(testConfig(templateDir)));
  project.provide('templateDir', templateDir);
  return () => rm(templateDir, { recursive: true });
}
