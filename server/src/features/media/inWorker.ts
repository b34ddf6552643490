import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { extname } from 'node:path';
import type { Answer, Tasks } from './mediaWorker.ts';

/** Far beyond any real file, even on a busy machine. */
const TASK_TIMEOUT_MS = 300_000;

/** The worker is TypeScript in a checkout and JavaScript in the package. */
const WORKER = new URL(
  `mediaWorker${extname(import.meta.url)}`,
  import.meta.url,
);

/** A task was stopped for the time or the memory that its file asked for, or its decoder crashed. */
export class Runaway extends Error {}

/** Runs a task in a process of its own. A thread would not give its memory back to the system afterwards. */
export async function inWorker<Name extends keyof Tasks>(
  name: Name,
  argument: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  const worker = fork(WORKER, {
    execArgv: ['--max-old-space-size=256'],
    // Keeps glibc from holding on to the large blocks that one stage frees while the next one runs.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '1048576' },
    serialization: 'advanced',
    // libheif prints its failures as well as returning them, which would litter the structured log.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: TASK_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let answer: Answer | undefined;
  worker.once('message', (message: Answer) => (answer = message));
  const closed = once(worker, 'close');
  if (worker.pid) {
    setPriority(
      worker.pid,
      Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
    );
    worker.send({ name, argument });
  }
  const [, signal] = await closed;

  if (answer && 'result' in answer)
    return answer.result as Awaited<ReturnType<Tasks[Name]>>;
  if (answer) throw Object.assign(new Error(), answer.error);
  if (worker.killed || ['SIGABRT', 'SIGSEGV', 'SIGBUS'].includes(signal))
    throw new Runaway(`The task ${name} ended with ${signal}`);
  throw Object.assign(new Error(`The task ${name} was stopped`), {
    code: 'ERR_WORKER_STOPPED',
  });
}
