import type { LiveEvent } from '@frontline/core';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../../platform/scope.ts';

/** Beyond what the system buffers. A reader this far behind does better to reconnect and resync. */
const MAX_BACKLOG = 64 * 1024;

export function frameOf(event: LiveEvent): string {
  return `data: ${JSON.stringify(event)}\n\n`;
}

/** One open GET /events. */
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
