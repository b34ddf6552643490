import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FileCount } from '../features/media/compareFiles.ts';
import type { Services } from '../platform/services.ts';
import { writeBackup } from './writeBackup.ts';

// Only the server can open its embedded database, so `frontline backup` asks it for the
// archive. The listener is on loopback, apart from the API, and its secret address is in the
// data folder: whoever can use it could read the database's files anyway.

const COUNT_TRAILER = 'file-count';

const addressFile = (dataDir: string): string =>
  join(dataDir, 'backup-address');

/** Listens until this process ends. */
export async function listenForBackups({
  config,
  database,
  storage,
  log,
}: Services): Promise<void> {
  const secretPath = `/${randomBytes(32).toString('base64url')}`;
  const listener = createServer((request, response) => {
    if (request.url !== secretPath) return void response.writeHead(404).end();
    response.setHeader('content-type', 'application/x-tar');
    writeBackup(database.system, storage, response, (count) =>
      response.addTrailers({ [COUNT_TRAILER]: JSON.stringify(count) }),
    ).then(
      () => log.info('A backup was taken'),
      (error: unknown) => log.error({ err: error }, 'A backup failed'),
    );
  });
  await once(listener.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = listener.address() as AddressInfo;
  const file = addressFile(config.dataDir);
  await writeFile(file, `http://127.0.0.1:${port}${secretPath}`, {
    mode: 0o600,
  });
  process.on('exit', () => rmSync(file, { force: true }));
}

/** The archive from the server that runs on this folder, or undefined if none does. */
export async function askRunningServer(
  dataDir: string,
): Promise<IncomingMessage | undefined> {
  const file = addressFile(dataDir);
  if (!existsSync(file)) return undefined;
  try {
    const [response] = (await once(
      get(readFileSync(file, 'utf8')),
      'response',
    )) as [IncomingMessage];
    if (response.headers['content-type'] === 'application/x-tar')
      return response;
    response.destroy();
  } catch {
    // A server that was killed leaves its address behind.
  }
  return undefined;
}

/** Copies the server's archive to `output`. A server of release 1.0.0 does not count its files. */
export async function receiveBackup(
  archive: IncomingMessage,
  output: Writable,
): Promise<FileCount | undefined> {
  await pipeline(archive, output).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ECONNRESET') throw error;
    throw new Error('The server broke off the backup. Its log says why.');
  });
  const count = archive.trailers[COUNT_TRAILER];
  return count ? (JSON.parse(count) as FileCount) : undefined;
}
