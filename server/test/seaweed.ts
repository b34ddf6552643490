import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import type { Config } from '../src/platform/config.ts';
import { openStorage } from '../src/platform/storage/index.ts';

export interface Seaweed {
  s3: NonNullable<Config['s3']>;
  /** Kills the store. Its files and ports are kept for `start`. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** Stops the store and deletes its files. */
  close(): Promise<void>;
}

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);

/** A real S3-compatible store with one empty bucket: SeaweedFS's `weed` from PATH, on loopback. */
export async function startSeaweed(): Promise<Seaweed> {
  const dir = await mkdtemp(join(tmpdir(), 'frontline-s3-'));
  const ports = await freePorts(PORT_FLAGS.length);
  const s3 = {
    endpoint: `http://127.0.0.1:${ports[0]}`,
    bucket: 'media',
    region: 'us-east-1',
    accessKeyId: 'test-key',
    secretAccessKey: 'test-secret',
  };
  const credentials = [
    { accessKey: s3.accessKeyId, secretKey: s3.secretAccessKey },
  ];
  await writeFile(
    join(dir, 's3.json'),
    JSON.stringify({
      identities: [{ name: 'test', credentials, actions: ['Admin'] }],
    }),
  );
  let weed: ChildProcess | undefined;

  async function start(): Promise<void> {
    weed = spawn(
      'weed',
      [
        ...[
          '-logtostderr=true',
          'server',
          '-s3',
          `-dir=${dir}`,
          `-s3.config=${dir}/s3.json`,
        ],
        ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.ip.bind=127.0.0.1'],
        ...['-master.telemetry=false', '-s3.port.iceberg=0'],
        ...[
          '-master.volumeSizeLimitMB=256',
          '-volume.max=100',
          '-volume.minFreeSpace=0',
        ],
        ...[
          `-filer.localSocket=${dir}/filer.sock`,
          `-s3.localSocket=${dir}/s3.sock`,
        ],
        ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
      ],
      { cwd: dir, stdio: 'ignore' },
    );
    await once(weed, 'spawn');
    await untilWritable(s3, dir);
  }

  async function stop(): Promise<void> {
    if (weed?.kill('SIGKILL')) await once(weed, 'exit');
  }

  async function close(): Promise<void> {
    await stop();
    await rm(dir, { recursive: true, force: true });
  }

  await start().catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { s3, start, stop, close };
}

async function untilWritable(s3: Seaweed['s3'], dir: string): Promise<void> {
  const client = new S3Client({
    ...s3,
    credentials: { ...s3 },
    forcePathStyle: true,
  });
  const storage = openStorage({ s3, dataDir: dir });
  const deadline = Date.now() + 120_000;
  for (;;) {
    try {
      await client
        .send(new CreateBucketCommand({ Bucket: s3.bucket }))
        .catch((error: Error) => {
          if (!error.name.startsWith('BucketAlready')) throw error;
        });
      // A small file would succeed before the store's volumes are up.
      await storage.put('ready', Readable.from([Buffer.alloc(2 ** 20)]));
      return await storage.delete('ready');
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(250);
    }
  }
}

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
