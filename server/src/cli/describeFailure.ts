const PLAIN_WORDS: Record<string, string> = {
  EACCES: 'This user may not use',
  EROFS: 'The disk is read-only at',
  ENOTDIR: 'There is a file where a folder should be:',
  EISDIR: 'There is a folder where a file should be:',
  ENOENT: 'There is no such file or folder:',
};

/** One line for the operator. LOG_LEVEL=debug gives the whole error instead. */
export function describeFailure(error: unknown): unknown {
  if (!(error instanceof Error) || process.env.LOG_LEVEL === 'debug') {
    return error;
  }
  // Node reports a failed connection once for each address of the host.
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  const { code = '', path } = error as NodeJS.ErrnoException;
  if (code === 'ENOSPC') return 'The disk is full.';
  if (path && code in PLAIN_WORDS) return `${PLAIN_WORDS[code]} ${path}`;
  return error.message.replaceAll(/\s*\n\s*/g, ' ');
}
