import { once } from 'node:events';
import { createServer, isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

const LOOPBACK = ['127.0.0.1', '::1'];
const EVERY_INTERFACE = ['0.0.0.0', '::'];

export interface HeldPort {
  port: number;
  release(): Promise<void>;
}

/**
 * Keeps a port from other programs while the server starts, which also shows that it can
 * listen there before anything slow is done. Port 0 gives a free one.
 */
export async function holdPort(port: number, host: string): Promise<HeldPort> {
  const holder = createServer((early) => early.resetAndDestroy());
  holder.listen(port, host);
  try {
    await once(holder, 'listening');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the other program, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check --host and --port.`,
      { cause },
    );
  }
  return {
    port: (holder.address() as AddressInfo).port,
    release: async () => void (await once(holder.close(), 'close')),
  };
}

/** For another program to listen on. Port 0 gives a free one. */
export async function availablePort(
  port = 0,
  host = '127.0.0.1',
): Promise<number> {
  const held = await holdPort(port, host);
  await held.release();
  return held.port;
}

/** This machine's address on the local network. */
export function lanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** The address that users reach, when PUBLIC_URL does not say. */
export function defaultPublicUrl(host: string, port: number): string {
  // Browsers allow passkeys on `localhost`, but not on an IP address.
  if (LOOPBACK.includes(host)) return `http://localhost:${port}`;
  if (EVERY_INTERFACE.includes(host)) {
    return `http://${lanAddress() ?? 'localhost'}:${port}`;
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
