const PROGRESS_EVERY_MS = 2000;

export const megabytes = (bytes: number): string =>
  `${(bytes / 2 ** 20).toFixed(1)} MB`;

export async function withProgress<Result>(
  describe: () => string,
  work: () => Promise<Result>,
): Promise<Result> {
  const show = () => console.error(describe());
  show();
  const timer = setInterval(show, PROGRESS_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
  }
}
