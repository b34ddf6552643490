import { once } from 'node:events';
import { createServer, isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

const LOOPBACK = ['127.0.0.1', '::1'];
const EVERY_INTERFACE = ['0.0.0.0', '::'];

/**
 * Checks that the server could listen here, before anything slow is started.
 * Port 0 gives a free one.
 */
export async function availablePort(
  port = 0,
  host = '127.0.0.1',
): Promise<number> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the other program, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check --host and --port.`,
      { cause },
    );
  }
  const free = (probe.address() as AddressInfo).port;
  await once(probe.close(), 'close');
  return free;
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
