import type { Config } from '../platform/config.ts';
import type { Api } from '../platform/http/api.ts';
import { serveClient } from './client.ts';
import { addRateLimits } from './rateLimits.ts';
import { addSecurityHeaders } from './securityHeaders.ts';

/** What facing the web takes. Call it before adding routes, so that it covers them. */
export async function serveWeb(app: Api, config: Config): Promise<void> {
  await addSecurityHeaders(app, config.publicUrl);
  await addRateLimits(app);
  await serveClient(app, config.webDir);
}
