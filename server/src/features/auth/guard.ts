import type { FastifyRequest } from 'fastify';
import { timingSafeEqual } from 'node:crypto';
import type { Access, Api } from '../../platform/http/api.ts';
import type { Services } from '../../platform/services.ts';
import { isWallToken, scopeOfWall } from '../boards/wallAccess.ts';
import { scopeOfSession } from '../sessions/callers.ts';
import { signInRequired } from '../sessions/queries.ts';
import { hashToken } from '../sessions/sessions.ts';

function defaultAccess(url: string): Access {
  if (url.startsWith('/operator/')) return 'operator';
  return url.startsWith('/admin/') ? 'admin' : 'member';
}

async function authenticate(
  services: Services,
  access: Access,
  request: FastifyRequest,
): Promise<void> {
  const token = /^Bearer +(\S+)/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) throw signInRequired();
  const tokenHash = hashToken(token);
  if (access === 'operator') {
    const expected = hashToken(services.config.operatorToken);
    if (!timingSafeEqual(Buffer.from(tokenHash), Buffer.from(expected)))
      throw signInRequired();
    return;
  }
  if (
    access === 'wall' ||
    (isWallToken(token) && request.routeOptions.config.openToWall)
  ) {
    const { id } = request.params as { id: string };
    request.scope = await scopeOfWall(services, tokenHash, id);
    return;
  }
  request.scope = await scopeOfSession(services, tokenHash, access);
}

/** Closes every route added after it, unless the route says that it is public. */
export function guardRoutes(app: Api): void {
  app.decorate('routeTable', []);
  app.decorateRequest('scope');
  app.addHook('onRoute', (route) => {
    const access = route.config?.access ?? defaultAccess(route.url);
    for (const method of [route.method].flat())
      app.routeTable.push({ method, url: route.url, access });
    if (access === 'public') return;
    route.onRequest = [
      (request: FastifyRequest) => authenticate(app.services, access, request),
      ...[route.onRequest ?? []].flat(),
    ];
    if (route.method === 'GET' || access === 'operator') return;
    // A body can take a minute to arrive, and what it asks for happens when it has.
    route.preHandler = [
      async ({ scope }: FastifyRequest) => {
        scope.now = app.services.clock.now();
      },
      ...[route.preHandler ?? []].flat(),
    ];
  });
}
