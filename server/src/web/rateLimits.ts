import rateLimit from '@fastify/rate-limit';
import type { Api } from '../platform/http/api.ts';
import { refusal } from '../platform/http/errors.ts';

/**
 * Requests a minute, for each route and IP address. Only routes that need no
 * session are counted, and generously: a whole shift signs in from one address.
 * Guessing at codes is stopped elsewhere, by limits on each mail address.
 */
const PER_MINUTE: [prefix: string, max: number][] = [
  ['/auth/', 3000],
  ['/operator/', 3000],
  ['/access-requests', 300],
];

export async function addRateLimits(app: Api): Promise<void> {
  app.addHook('onRoute', (route) => {
    const [, max] =
      PER_MINUTE.find(([prefix]) => route.url.startsWith(prefix)) ?? [];
    if (max) route.config = { rateLimit: { max }, ...route.config };
  });
  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) =>
      refusal('too_many_requests.network', { seconds: Math.ceil(ttl / 1000) }),
  });
}
