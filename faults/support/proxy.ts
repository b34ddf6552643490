import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A reverse proxy with no memory: each request goes to the next instance that is running. */
export async function startProxy(
  instances: { port: string; isRunning(): boolean }[],
) {
  let turn = 0;
  const proxy = createServer((incoming, outgoing) => {
    const running = instances.filter((instance) => instance.isRunning());
    const { method, url: path, headers } = incoming;
    const { port } = running[turn++ % running.length]!;
    const upstream = request(
      { host: '127.0.0.1', port, method, path, headers, agent: false },
      (reply) => {
        outgoing.writeHead(reply.statusCode!, reply.headers).flushHeaders();
        pipeline(reply, outgoing, () => {});
      },
    );
    upstream.on('error', () => outgoing.destroy());
    incoming.pipe(upstream);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => proxy.close().closeAllConnections());
  return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}
