import type { LiveEvent } from '@frontline/core';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../../platform/scope.ts';

/** Under the time after which proxies, and the app, give up on a silent connection. */
export const HEARTBEAT_MS = 20_000;

/** Beyond what the system buffers. A reader this far behind does better to reconnect and resync. */
const MAX_BACKLOG = 64 * 1024;

export function frameOf(event: LiveEvent): string {
  return `data: ${JSON.stringify(event)}\n\n`;
}

/** Sends the headers, and keeps the reply open unless the server is closing or the reader has gone. */
export function openStream(
  caller: Caller,
  reply: FastifyReply,
  isClosing: boolean,
): Stream | undefined {
  // The stream ends with its connection, so no event needs a chunk header of its own.
  reply.raw.removeHeader('transfer-encoding');
  reply.header('connection', 'close').sse.sendHeaders();
  if (isClosing || reply.request.socket.destroyed) return undefined;
  reply.sse.keepAlive();
  return new Stream(caller, reply);
}

/** One open stream of events. */
export class Stream {
  readonly caller: Caller;
  readonly #reply: FastifyReply;
  #holds = 0;
  #held = '';

  constructor(caller: Caller, reply: FastifyReply) {
    this.caller = caller;
    this.#reply = reply;
  }

  /** Takes finished frames, so that an event is serialised once however many hear it. */
  write(frames: string): void {
    const { raw, sse } = this.#reply;
    if (!sse.isConnected) return;
    if (raw.writableLength + this.#held.length > MAX_BACKLOG) raw.destroy();
    else if (this.#holds > 0) this.#held += frames;
    else raw.write(frames);
  }

  /** Keeps events back while the session is in doubt. */
  hold(): void {
    this.#holds += 1;
  }

  release(): void {
    this.#holds -= 1;
    const held = this.#held;
    this.#held = '';
    if (held) this.write(held);
  }

  end(): void {
    const { raw, sse } = this.#reply;
    // A polite end would wait for a reader who may never read.
    const isStalled = raw.socket?.writableNeedDrain;
    sse.close();
    if (isStalled) raw.destroy();
  }
}
