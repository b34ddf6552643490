import type { Config } from '../platform/config.ts';
import type { Api } from '../platform/http/api.ts';
import { serveClient } from './client.ts';
import { addRateLimits } from './rateLimits.ts';
import { addSecurityHeaders } from './securityHeaders.ts';
import { limitBodies } from './bodyLimits.ts';

/** What facing the web takes. Call it before adding routes, so that it covers them. */
export async function serveWeb(app: Api, config: Config): Promise<void> {
  await addSecurityHeaders(app, config.publicUrl);
  // A phone's system keeps any other reply on its disk, also after signing out. Files and the client set their own.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  limitBodies(app);
  await addRateLimits(app);
  await serveClient(app, config.webDir);
}
