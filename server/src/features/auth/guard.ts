import { canAdminister, canSeeImpact } from '@frontline/core';
import type { FastifyRequest } from 'fastify';
import { timingSafeEqual } from 'node:crypto';
import type { Access, Api } from '../../platform/http/api.ts';
import { refusal } from '../../platform/http/errors.ts';
import { scopeOf } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { findCaller, signInRequired } from '../sessions/queries.ts';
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
  const caller = await findCaller(services, tokenHash);
  if (access === 'admin' && !canAdminister(caller.role))
    throw refusal('forbidden.adminsOnly');
  if (access === 'manager' && !canSeeImpact(caller.role))
    throw refusal('forbidden.managersOnly');
  request.scope = { ...scopeOf(services, caller.orgId), caller };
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
  });
}
