import { deepStrictEqual } from 'node:assert';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import type * as z from 'zod';
import { buildApp } from '../src/app.ts';
import type { Config } from '../src/platform/config.ts';
import type { Api } from '../src/platform/http/api.ts';
import { closeServices, openServices } from '../src/services.ts';
import { createClient } from './client.ts';
import { testConfig } from './config.ts';
import { createTestOrganization } from './organization.ts';
import { ADMIN_URL, newDatabase } from './postgres.ts';

/** PGlite runs one transaction at a time, so only PostgreSQL can show a race. */
export const onPostgres = Boolean(ADMIN_URL);

/** The address of a new PostgreSQL database, or none where the tests run embedded. */
export const emptyDatabase = () => newDatabase();

/** A reply with a field that its schema lacks, or of the wrong type, becomes a 500. */
function holdRepliesToContract(app: Api) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schemas = request.routeOptions.schema?.response as
      Record<number, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode];
    if (schema) {
      const sent = JSON.parse(JSON.stringify(payload));
      deepStrictEqual(sent, schema.parse(sent));
    }
    return payload;
  });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a database of its own. Await it at the top of a test file; it closes with the file. */
export async function startTestServer(overrides: Partial<Config> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'frontline-test-'));
  await cp(inject('templateDir'), dataDir, { recursive: true });
  const databaseUrl =
    overrides.databaseUrl ?? (await newDatabase(inject('templateUrl')));
  let offsetMs = 0;
  const clock = {
    now: () => new Date(Date.now() + offsetMs),
    advance: (ms: number) => void (offsetMs += ms),
  };
  const services = await openServices(
    testConfig(dataDir, { databaseUrl, ...overrides }),
    clock,
  );
  const app = await buildApp(services);
  holdRepliesToContract(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  afterAll(async () => {
    app.server.closeAllConnections();
    await app.close();
    await closeServices(services);
    await rm(dataDir, { recursive: true });
  });

  return {
    app,
    url,
    services,
    clock,
    stranger: createClient(app),
    operator: createClient(app, services.config.operatorToken),
    clientFor: (token: string) => createClient(app, token),
    newOrganization: (options?: { hourlyCost?: number }) =>
      createTestOrganization(app, options),
  };
}
