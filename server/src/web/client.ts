import { extname } from 'node:path';
import files from '@fastify/static';
import type { Api } from '../platform/http/api.ts';

const OPEN_TO_ALL = {
  config: { access: 'public' },
  schema: { hide: true },
} as const;

/** Expo puts a hash of the content in these names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported app under /app. Any address of a screen gets its one page. */
export async function serveClient(app: Api, webDir: string): Promise<void> {
  await app.register(files, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      // Its scope is the whole site, so that the bare address starts offline too.
      if (/sw\.js(\.\w+)?$/.test(path))
        reply.header('service-worker-allowed', '/');
      reply.header(
        'cache-control',
        HASHED_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  for (const entrance of ['/', '/app']) {
    app.get(entrance, OPEN_TO_ALL, (request, reply) =>
      reply.redirect(request.url.replace(/^[^?]*/, '/app/')),
    );
  }

  // Outside /app, so that a wall screen gets its page from here and never from the service worker.
  app.get('/wall', OPEN_TO_ALL, (_request, reply) =>
    reply.sendFile('index.html'),
  );

  app.get<{ Params: { '*': string } }>(
    '/app/*',
    OPEN_TO_ALL,
    (request, reply) => {
      const path = request.params['*'];
      // A script of an older release must be a 404, never the page.
      return reply.sendFile(extname(path) ? path : 'index.html');
    },
  );
}
