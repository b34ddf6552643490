import { createHmac } from 'node:crypto';
import { DAY_MS } from '@frontline/core';
import type { Clock } from './clock.ts';

/** Signs the addresses of stored files. */
export class FileLinks {
  readonly #secret: string;
  readonly #clock: Clock;

  constructor(secret: string, clock: Clock) {
    this.#secret = secret;
    this.#clock = clock;
  }

  urlFor(key: string): string {
    const expires =
      (Math.floor(this.#clock.now().getTime() / DAY_MS) + 2) * DAY_MS;
    const signature = createHmac('sha256', this.#secret)
      .update(`${key}\n${expires}`)
      .digest('base64url');
    return `/files/${key}?expires=${expires}&signature=${signature}`;
  }
}
