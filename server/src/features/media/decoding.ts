import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import type * as tasks from './mediaWorker.ts';

type Tasks = typeof tasks;

/** How many files are decoded at once: half the cores, so that requests keep the rest. */
const DECODERS = Math.min(4, Math.ceil(availableParallelism() / 2));

/** Far beyond any real file, even on a busy machine. */
const TASK_TIMEOUT_MS = 120_000;

let pool: Piscina | undefined;

/** Waits for a turn to decode. That bounds memory, and leaves threads for reading files. */
export const inTurn: LimitFunction = pLimit(DECODERS);

/** Runs a task on another thread. Threads start on demand and end when idle, which frees their memory. */
export function inWorker<Name extends keyof Tasks>(
  name: Name,
  argument: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  pool ??= new Piscina({
    // The worker is TypeScript in a checkout and JavaScript in the package.
    filename: new URL(`mediaWorker${extname(import.meta.url)}`, import.meta.url)
      .href,
    minThreads: 0,
    maxThreads: DECODERS,
    idleTimeout: 20_000,
    atomics: 'disabled',
    resourceLimits: {
      maxOldGenerationSizeMb: 256,
      maxYoungGenerationSizeMb: 8,
    },
  });
  return pool.run(argument, {
    name,
    signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
  });
}

/** Whether a task was stopped for the time or the memory that its file asked for. */
export function wasRunaway(error: unknown): boolean {
  const { name, code } = error as NodeJS.ErrnoException;
  return name === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}
