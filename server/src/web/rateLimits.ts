import rateLimit from '@fastify/rate-limit';
import type { Api } from '../platform/http/api.ts';
import { refusal } from '../platform/http/errors.ts';

/**
 * Requests a minute, for each route and IP address. These routes need no
 * session, and are counted generously: a whole shift signs in from one address.
 * Guessing at codes is stopped elsewhere, by limits on each mail address.
 */
const PER_MINUTE: [prefix: string, max: number][] = [
  ['/auth/', 3000],
  ['/operator/', 3000],
  ['/access-requests', 300],
];

/** Each signed-in person's, over all their sessions and routes. */
export const PERSON_PER_MINUTE = { reads: 3000, writes: 600 };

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

  const counter = (max: number) =>
    app.createRateLimit({ max, keyGenerator: ({ scope }) => scope.caller.id });
  const countRead = counter(PERSON_PER_MINUTE.reads);
  const countWrite = counter(PERSON_PER_MINUTE.writes);
  // After the guard, and before the body is read.
  app.addHook('preParsing', async (request, reply) => {
    if (!request.scope) return;
    const tally = await (request.method === 'GET' ? countRead : countWrite)(
      request,
    );
    if (tally.isAllowed || !tally.isExceeded) return;
    reply.header('retry-after', tally.ttlInSeconds);
    throw refusal('too_many_requests.person', { seconds: tally.ttlInSeconds });
  });
}
