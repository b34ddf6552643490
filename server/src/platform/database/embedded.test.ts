import fs from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  inject,
  test,
  vi,
} from 'vitest';
import { testConfig } from '../../../test/config.ts';
import { onPostgres } from '../../../test/server.ts';
import { openServices } from '../../services.ts';
import { openDatabase } from './index.ts';
import { analyseGrownTables, vacuum } from './upkeep.ts';

describe.runIf(!onPostgres)('the embedded database', () => {
  let config;
  beforeEach(async () => {
    config = testConfig(await mkdtemp(join(tmpdir(), 'frontline-embedded-')));
    await cp(inject('templateDir'), config.dataDir, { recursive: true });
  });
  afterEach(() => rm(config.dataDir, { recursive: true }));

  test('syncs each commit to disk, and has it after a restart', async () => {
    const fsync = vi.spyOn(fs, 'fsyncSync');
    syncBuiltinESMExports();
    const database = await openDatabase(config);
    for (const name of ['a', 'b', 'c']) {
      fsync.mockClear();
      await database.system
        .insertInto('server_secrets')
        .values({ name, value: 'kept' })
        .execute();
      expect(fsync).toHaveBeenCalled();
    }
    await database.close();

    const reopened = await openDatabase(config);
    const rows = await reopened.system
      .selectFrom('server_secrets')
      .select('name')
      .where('value', '=', 'kept')
      .execute();
    await reopened.close();
    expect(rows).toHaveLength(3);
  });

  test('is analysed as it grows, and gets its space back', async () => {
    const database = await openDatabase(config);
    const { system } = database;
    const size = async () =>
      (
        await sql<{
          bytes: number;
        }>`select pg_relation_size('server_secrets') as bytes`.execute(system)
      ).rows[0].bytes;
    await sql`insert into server_secrets select n, 'filler' from generate_series(1, 9000) n`.execute(
      system,
    );
    expect(await analyseGrownTables(system)).toEqual(['server_secrets']);
    expect(await analyseGrownTables(system)).toEqual([]);

    const grown = await size();
    await system
      .deleteFrom('server_secrets')
      .where('value', '=', 'filler')
      .execute();
    await vacuum(system);
    expect(await size()).toBeLessThan(grown / 10);
    await database.close();
  });

  test('refuses a second server on the same folder', async () => {
    const first = await openDatabase(config);
    await expect(openDatabase(config)).rejects.toThrow(
      'Another Frontline Ideas server is using',
    );
    await first.close();
  });

  test('refuses the files of another major version, and leaves them', async () => {
    const versionFile = join(config.dataDir, 'database', 'PG_VERSION');
    await writeFile(versionFile, '99\n');
    await expect(openDatabase(config)).rejects.toThrow(
      'written by PostgreSQL 99',
    );
    expect(await readFile(versionFile, 'utf8')).toBe('99\n');
  });

  test('refuses the data of a newer release', async () => {
    const database = await openDatabase(config);
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(
      database.system,
    );
    await database.close();
    await expect(openServices(config)).rejects.toThrow(
      'written by a newer release',
    );
  });
});
