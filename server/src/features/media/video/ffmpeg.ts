import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const TIME_LIMIT_MS = 10 * 60_000;
/** A decoder keeps as many frames as its file asks for, and no header says for sure how many that is. */
const MEMORY_LIMIT_KB = 440 * 1024;
const MAX_LOG_LENGTH = 200_000;

export interface RunOptions {
  signal?: AbortSignal;
  /** Nobody is waiting for it. */
  inBackground?: boolean;
  /** Gets each line of its standard output. */
  onLine?(line: string): void;
}

export interface Ffmpeg {
  /** It has the `zscale` filter. */
  canToneMap: boolean;
  /** Gives what ffmpeg logged. */
  run(words: string[], options?: RunOptions): Promise<string>;
}

/** ffmpeg gave up on its input, or went past a limit, so another try would end the same way. */
export class UnreadableFile extends Error {
  readonly log: string;
  readonly isTooDemanding: boolean;

  constructor(log: string, isTooDemanding = false) {
    super(log.slice(-1000));
    this.log = log;
    this.isTooDemanding = isTooDemanding;
  }
}

/** An upload may name other files or addresses. ffmpeg gets to open only itself, as one of these formats. */
export function untrusted(
  path: string,
  formats: string[],
  maxPixels: number,
): string[] {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', formats.join()],
    ...['-max_pixels', String(maxPixels), '-i', `file:${path}`],
  ];
}

/** Only Linux tells. Elsewhere the limits on a file's pixels are the bound. */
async function residentKb(pid: number): Promise<number> {
  const status = await readFile(`/proc/${pid}/status`, 'utf8').catch(() => '');
  return Number(/^RssAnon:\s*(\d+)/m.exec(status)?.[1] ?? 0);
}

async function run(
  program: string,
  words: string[],
  { signal, inBackground, onLine }: RunOptions = {},
): Promise<string> {
  const child = spawn(
    program,
    ['-nostdin', '-hide_banner', '-nostats', '-y', ...words],
    { signal, timeout: TIME_LIMIT_MS, killSignal: 'SIGKILL' },
  );
  const { pid } = child;
  const { PRIORITY_LOW, PRIORITY_BELOW_NORMAL } = constants.priority;
  try {
    if (pid)
      setPriority(pid, inBackground ? PRIORITY_LOW : PRIORITY_BELOW_NORMAL);
  } catch {
    // It has ended already, and its result says how.
  }

  let log = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    log += text;
    // The start describes the input, and the end says how it went.
    if (log.length > 2 * MAX_LOG_LENGTH)
      log = log.slice(0, MAX_LOG_LENGTH) + log.slice(-MAX_LOG_LENGTH / 10);
  });
  createInterface(child.stdout).on('line', (line) => onLine?.(line));
  const watch = setInterval(async () => {
    if (pid && (await residentKb(pid)) > MEMORY_LIMIT_KB) child.kill('SIGKILL');
  }, 50);
  const [code] = await once(child, 'close').finally(() => clearInterval(watch));

  if (code === 0) return log;
  // 255 is ffmpeg's answer to a signal, and `killed` means one of our limits.
  const gaveUp = code === null ? child.killed : code !== 255;
  const isMachinesFault = /No space left|quota exceeded/.test(log.slice(-2000));
  if (gaveUp && !isMachinesFault) throw new UnreadableFile(log, child.killed);
  throw new Error(`ffmpeg was stopped: ${log.slice(-1000)}`);
}

const found = new Map<string, Promise<Ffmpeg | undefined>>();

/** The ffmpeg program, or undefined where it is missing or cannot write H.264. It is looked for once. */
export function findFfmpeg(program: string): Promise<Ffmpeg | undefined> {
  const ffmpeg = found.get(program) ?? probe(program);
  found.set(program, ffmpeg);
  return ffmpeg;
}

async function probe(program: string): Promise<Ffmpeg | undefined> {
  const listing = (what: string): Promise<string> =>
    promisify(execFile)(program, ['-hide_banner', what]).then(
      ({ stdout }) => stdout,
      () => '',
    );
  const [encoders, filters] = await Promise.all([
    listing('-encoders'),
    listing('-filters'),
  ]);
  if (!encoders.includes(' libx264 ')) return undefined;
  return {
    canToneMap: filters.includes(' zscale '),
    run: (words, options) => run(program, words, options),
  };
}
