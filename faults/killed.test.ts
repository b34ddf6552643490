import { setTimeout as sleep } from 'node:timers/promises';
import { test } from 'vitest';
import { scratchServer } from '../e2e/support/scratch.ts';
import { startWorkload } from './support/workload.ts';

const ROUNDS = 20;

test('kill -9 during writes and uploads loses nothing that was acknowledged', async () => {
  let server = await scratchServer();
  const { dataDir, port } = server;
  const workload = await startWorkload(server);

  for (let round = 0; round < ROUNDS; round++) {
    // Each round dies at another point of the cycle, and of a request.
    await workload.progress(20 + round * 3);
    await sleep(round);
    await server.stop('SIGKILL');
    server = await scratchServer({ dataDir, port });
  }

  await workload.finish(`${ROUNDS} kills`);
});
