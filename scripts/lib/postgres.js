import { execFileSync } from 'node:child_process';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { availablePort } from '../../server/src/cli/network.ts';
import { needPostgres } from './programs.js';
import { runQuietly } from './run.js';

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  /** @param {string} flag */
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * @typedef {object} Postgres
 * @property {string} url a superuser's address of the `postgres` database
 * @property {(name: string) => Promise<string>} createDatabase gives its address
 * @property {() => Promise<void>} crash stops it with no clean shutdown
 * @property {() => Promise<void>} start starts it again on the same data and port
 * @property {() => Promise<void>} close stops it and deletes its data
 */

/**
 * Starts a throwaway PostgreSQL server on a free loopback port.
 * @param {{ durable?: boolean, settings?: string[] }} [options] `durable: false` skips fsync, for speed; `settings` are lines of postgresql.conf
 * @returns {Promise<Postgres>}
 */
export async function startPostgres({ durable = true, settings = [] } = {}) {
  const programs = await needPostgres();
  const port = await availablePort();
  const folder = await mkdtemp(join(tmpdir(), 'frontline-postgres-'));
  const data = join(folder, 'data');
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);

  /** @type {(program: string, ...args: string[]) => Promise<void>} */
  const run = (program, ...args) =>
    runQuietly([join(programs, program), ...args], {
      ...user,
      cwd: folder,
      env: { ...process.env, PGDATA: data },
    });
  const start = () => run('pg_ctl', 'start', '--log', join(folder, 'log'));
  const crash = () => run('pg_ctl', 'stop', '--mode', 'immediate');

  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await appendFile(
    join(data, 'postgresql.conf'),
    [
      `listen_addresses = '127.0.0.1'`,
      `port = ${port}`,
      `unix_socket_directories = ''`,
      `max_connections = 300`,
      `fsync = ${durable}`,
      ...settings,
    ].join('\n'),
  );
  await start();

  const server = `postgres://postgres@127.0.0.1:${port}`;
  return {
    url: `${server}/postgres`,
    async createDatabase(name) {
      await run('createdb', `--maintenance-db=${server}/postgres`, name);
      return `${server}/${name}`;
    },
    crash,
    start,
    async close() {
      await crash();
      await rm(folder, { recursive: true });
    },
  };
}
