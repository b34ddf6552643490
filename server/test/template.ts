import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { closeServices, openServices } from '../src/services.ts';
import { testConfig } from './config.ts';
import { newDatabase } from './postgres.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDir: string;
    /** Where the tests run on PostgreSQL. */
    templateUrl: string | undefined;
  }
}

/** Sets up one database for the test files to copy, which is far quicker than making their own. */
export default async function setup(project: TestProject) {
  const templateDir = await mkdtemp(join(tmpdir(), 'frontline-template-'));
  const databaseUrl = await newDatabase();
  await closeServices(
    await openServices(testConfig(templateDir, { databaseUrl })),
  );
  project.provide('templateDir', templateDir);
  project.provide('templateUrl', databaseUrl);
  return () => rm(templateDir, { recursive: true });
}
