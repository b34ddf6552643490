import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from './app.ts';
import { checkStore } from './features/media/checkStore.ts';
import type { Config } from './platform/config.ts';
import type { Services } from './platform/services.ts';
import { closeServices, openServices } from './services.ts';

const GRACE_MS = 20_000;
const STORE_CHECK_WAIT_MS = 3000;

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests in flight, then lets go of the database. */
  close(): Promise<void>;
}

async function reportOnStore({
  config,
  database,
  storage,
  log,
}: Services): Promise<void> {
  try {
    for (const problem of await checkStore(database.system, storage, config))
      log.error(problem);
  } catch (error) {
    log.error({ err: error }, 'The photos and videos could not be checked');
  }
}

/** `releasePort` is called at the last moment before the server listens. */
export async function startServer(
  config: Config,
  releasePort: () => Promise<void>,
): Promise<RunningServer> {
  const services = await openServices(config);
  try {
    const app = await buildApp(services);
    await app.ready();
    // A store that is large or down does not hold up the start: its report comes later.
    await Promise.race([reportOnStore(services), sleep(STORE_CHECK_WAIT_MS)]);
    await releasePort();
    const url = await app.listen({ host: config.host, port: config.port });
    const close = async (): Promise<void> => {
      // A paused video would hold its connection for ever.
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
      await app.close();
      await closeServices(services);
    };
    return { url, services, close };
  } catch (error) {
    await closeServices(services);
    throw error;
  }
}
