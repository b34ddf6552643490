import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type * as tasks from './mediaWorker.ts';

type Tasks = typeof tasks;

/** Far beyond any real file, even on a busy machine. */
export const TASK_TIMEOUT_MS = 120_000;

/** Runs a task on a thread of its own. The thread ends with it, since WebAssembly never gives memory back. */
export async function inWorker<Name extends keyof Tasks>(
  name: Name,
  argument: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  const thread = new Piscina({
    // The worker is TypeScript in a checkout and JavaScript in the package.
    filename: new URL(`mediaWorker${extname(import.meta.url)}`, import.meta.url)
      .href,
    minThreads: 0,
    maxThreads: 1,
    atomics: 'disabled',
    resourceLimits: {
      maxOldGenerationSizeMb: 256,
      maxYoungGenerationSizeMb: 8,
    },
  });
  try {
    return await thread.run(argument, {
      name,
      signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
    });
  } finally {
    await thread.destroy();
  }
}

/** Whether a task was stopped for the time or the memory that its file asked for. */
export function wasRunaway(error: unknown): boolean {
  const { name, code } = error as NodeJS.ErrnoException;
  return name === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}
