import { fastifySSE } from '@fastify/sse';
import { idParamsSchema } from '@frontline/core';
import type { Api } from '../../platform/http/api.ts';
import { HEARTBEAT_MS, openStream } from '../live/stream.ts';
import { WallAudience } from './wallAudience.ts';

export async function wallEventsRoute(app: Api): Promise<void> {
  /** By organization, then by team. */
  const audiences = new Map<string, Map<string, WallAudience>>();
  const everyAudience = () =>
    [...audiences.values()].flatMap((teams) => [...teams.values()]);
  let isClosing = false;

  const unsubscribe = app.services.events.subscribe({
    onEvent: (envelope) =>
      audiences.get(envelope.orgId)?.forEach((team) => team.tell(envelope)),
    onReconnect: () => everyAudience().forEach((team) => team.resync()),
  });

  app.addHook('preClose', (done) => {
    isClosing = true;
    unsubscribe();
    everyAudience().forEach((team) => team.endAll());
    done();
  });

  await app.register(fastifySSE, { heartbeatInterval: HEARTBEAT_MS });

  app.get(
    '/teams/:id/board/events',
    {
      sse: 'manual',
      exposeHeadRoute: false,
      config: { access: 'wall' },
      schema: {
        summary:
          'For a wall link: a server-sent event whenever the board has changed',
        params: idParamsSchema,
      },
    },
    ({ scope, params: { id } }, reply) => {
      const stream = openStream(scope.caller, reply, isClosing);
      if (!stream) return;

      const teams =
        audiences.get(scope.orgId) ?? new Map<string, WallAudience>();
      const audience = teams.get(id) ?? new WallAudience(scope, id);
      audiences.set(scope.orgId, teams.set(id, audience));
      reply.sse.onClose(() => {
        audience.remove(stream);
        if (audience.isEmpty) teams.delete(id);
        if (teams.size === 0) audiences.delete(scope.orgId);
      });
      audience.add(stream);
    },
  );
}
