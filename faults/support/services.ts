import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { mailbox } from '../../e2e/support/mailbox.ts';
import { startPostgres } from '../../scripts/lib/postgres.js';
import { availablePort } from '../../server/src/cli/network.ts';
import { startSeaweed } from '../../server/test/seaweed.ts';

// Each lasts for one test, and gives the settings that lead a server to it.

export async function scratchPostgres() {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  return {
    ...postgres,
    env: { DATABASE_URL: await postgres.createDatabase('frontline') },
  };
}

export async function scratchStore() {
  const store = await startSeaweed();
  onTestFinished(store.close);
  const env = {
    S3_ENDPOINT: store.s3.endpoint,
    S3_BUCKET: store.s3.bucket,
    S3_ACCESS_KEY_ID: store.s3.accessKeyId,
    S3_SECRET_ACCESS_KEY: store.s3.secretAccessKey,
  };
  return { ...store, env };
}

export async function scratchMailServer() {
  const port = await availablePort();
  const received: string[] = [];
  let server: SMTPServer;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData(stream, _session, done) {
        text(stream).then((mail) => {
          received.push(mail);
          done();
        }, done);
      },
    });
    // An instance that is killed drops its connections.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }
  const stop = () => new Promise<void>((resolve) => server.close(resolve));

  await start();
  onTestFinished(stop);
  return {
    start,
    stop,
    mail: mailbox(() => received),
    env: { SMTP_URL: `smtp://127.0.0.1:${port}` },
  };
}
