import { createHmac, timingSafeEqual } from 'node:crypto';
import { DAY_MS } from '@frontline/core';
import { LRUCache } from 'lru-cache';
import type { Clock } from './clock.ts';

export interface LinkProof {
  /** Milliseconds since 1970. */
  expires: string;
  signature: string;
}

/**
 * Signs the addresses of stored files. A link works for one to two days, and
 * is the same all day on every instance, so that clients can cache its file.
 */
export class FileLinks {
  readonly #secret: string;
  readonly #clock: Clock;
  /** A page of the Feed has dozens of links, and mostly the same ones. */
  readonly #today = new LRUCache<string, string>({ max: 20_000 });
  #expires = 0;

  constructor(secret: string, clock: Clock) {
    this.#secret = secret;
    this.#clock = clock;
  }

  urlFor(key: string): string {
    const expires =
      (Math.floor(this.#clock.now().getTime() / DAY_MS) + 2) * DAY_MS;
    if (expires !== this.#expires) {
      this.#expires = expires;
      this.#today.clear();
    }
    let url = this.#today.get(key);
    if (!url) {
      url = `/files/${key}?expires=${expires}&signature=${this.#sign(key, String(expires))}`;
      this.#today.set(key, url);
    }
    return url;
  }

  /** For how many more seconds a link works: 0 if it has expired or is not ours. */
  secondsLeft(key: string, { expires, signature }: LinkProof): number {
    const given = Buffer.from(signature);
    const expected = Buffer.from(this.#sign(key, expires));
    if (given.length !== expected.length || !timingSafeEqual(given, expected))
      return 0;
    return Math.max(
      0,
      Math.floor((Number(expires) - this.#clock.now().getTime()) / 1000),
    );
  }

  #sign(key: string, expires: string): string {
    return createHmac('sha256', this.#secret)
      .update(`${key}\n${expires}`)
      .digest('base64url');
  }
}
