import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server.ts';

const folder = mkdtempSync(join(tmpdir(), 'frontline-web-'));
afterAll(() => rmSync(folder, { recursive: true }));
const webDir = join(folder, 'client');
const script = `index-${'0a'.repeat(16)}.js`;
mkdirSync(webDir);
writeFileSync(join(folder, 'secret.txt'), 'outside');
writeFileSync(join(webDir, 'index.html'), '<p>page</p>');
writeFileSync(join(webDir, script), 'run()');
writeFileSync(join(webDir, `${script}.br`), brotliCompressSync('run()'));

const plain = await startTestServer({ webDir });
const secure = await startTestServer({
  webDir,
  publicUrl: 'https://ideas.example.test',
});

test('the root leads to the client, and every screen address gets its page', async () => {
  for (const path of ['/', '/app', '/app/', '/app/ideas/123?focus=a.b']) {
    const reply = await fetch(plain.url + path);
    expect(await reply.text()).toBe('<p>page</p>');
    expect(reply.headers.get('cache-control')).toBe('no-cache');
  }
});

test('a hashed script is compressed for those who can read it, and kept for good', async () => {
  for (const [accepted, sent] of [
    ['gzip, br', 'br'],
    ['identity', null],
  ]) {
    const reply = await fetch(`${plain.url}/app/${script}`, {
      headers: { 'accept-encoding': accepted! },
    });
    expect(await reply.text()).toBe('run()');
    expect(reply.headers.get('content-encoding')).toBe(sent);
    expect(reply.headers.get('content-type')).toContain('javascript');
    expect(reply.headers.get('cache-control')).toContain('immutable');
    expect(reply.headers.get('vary')).toMatch(/accept-encoding/i);
  }
});

test.each(['gone.js', '..%2Fsecret.txt', '%00.js', '%E0%A4%A.js'])(
  '/app/%s is refused',
  async (path) => {
    const { status } = await fetch(`${plain.url}/app/${path}`);
    expect([400, 403, 404]).toContain(status);
  },
);

test.each(['/app/', '/health', '/ideas', '/nowhere'])(
  '%s has the security headers',
  async (path) => {
    const { headers } = await plain.stranger.request('GET', path);
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['x-content-type-options']).toBe('nosniff');
  },
);

test('only a site on HTTPS insists on it', async () => {
  const onHttp = (await plain.stranger.request('GET', '/app/')).headers;
  expect(onHttp['content-security-policy']).not.toContain(
    'upgrade-insecure-requests',
  );
  expect(onHttp).not.toHaveProperty('strict-transport-security');

  const onHttps = (await secure.stranger.request('GET', '/app/')).headers;
  expect(onHttps['content-security-policy']).toContain(
    'upgrade-insecure-requests',
  );
  expect(onHttps).toHaveProperty('strict-transport-security');
});
