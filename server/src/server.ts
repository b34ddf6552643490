import { buildApp } from './app.ts';
import type { Config } from './platform/config.ts';
import type { Services } from './platform/services.ts';
import { closeServices, openServices } from './services.ts';

const GRACE_MS = 20_000;

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests in flight, then lets go of the database. */
  close(): Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const services = await openServices(config);
  try {
    const app = await buildApp(services);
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
