import { readFile } from 'node:fs/promises';
import type { Api } from '../../../platform/http/api.ts';

const FILES = [
  { url: '/operator', name: 'index.html', type: 'text/html' },
  { url: '/operator/page.css', name: 'page.css', type: 'text/css' },
  { url: '/operator/page.js', name: 'page.js', type: 'text/javascript' },
];

/** The page itself holds nothing secret. What it asks of the API needs the operator's token. */
export async function serveOperatorPage(app: Api): Promise<void> {
  for (const { url, name, type } of FILES) {
    const content = await readFile(
      new URL(`operatorPage/${name}`, import.meta.url),
    );
    app.get(
      url,
      { config: { access: 'public' }, schema: { hide: true } },
      (_request, reply) =>
        reply
          .type(`${type}; charset=utf-8`)
          .header('cache-control', 'no-cache')
          .send(content),
    );
  }
}
