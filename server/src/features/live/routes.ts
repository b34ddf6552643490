import { fastifySSE } from '@fastify/sse';
import type { Api } from '../../platform/http/api.ts';
import { Audience } from './audience.ts';
import { HEARTBEAT_MS, openStream } from './stream.ts';

/** Catches sessions that expire, which no event announces. */
const VERIFY_MS = 5 * 60_000;

export async function liveRoutes(app: Api): Promise<void> {
  const { services } = app;
  const audiences = new Map<string, Audience>();
  let isClosing = false;

  const unsubscribe = services.events.subscribe({
    onEvent: (envelope) => audiences.get(envelope.orgId)?.tell(envelope),
    onReconnect: () => audiences.forEach((audience) => audience.resync()),
  });
  const timer = setInterval(
    () => audiences.forEach((audience) => audience.verifyAll()),
    VERIFY_MS,
  ).unref();

  // Closing waits for every reply to finish, and a stream never does by itself.
  app.addHook('preClose', (done) => {
    isClosing = true;
    unsubscribe();
    clearInterval(timer);
    audiences.forEach((audience) => audience.endAll());
    done();
  });

  await app.register(fastifySSE, { heartbeatInterval: HEARTBEAT_MS });

  app.get(
    '/events',
    {
      sse: 'manual',
      exposeHeadRoute: false,
      schema: { summary: 'Server-sent events that say what has changed' },
    },
    ({ scope: { orgId, caller } }, reply) => {
      const stream = openStream(caller, reply, isClosing);
      if (!stream) return;

      const audience = audiences.get(orgId) ?? new Audience(services, orgId);
      audiences.set(orgId, audience);
      reply.sse.onClose(() => {
        audience.remove(stream);
        if (audience.isEmpty) audiences.delete(orgId);
      });
      audience.add(stream);
    },
  );
}
