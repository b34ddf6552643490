import type { Upload } from 'tus-js-client';

/** Only a large file needs it, so it is no part of the first load. */
export const loadTus = async (): Promise<typeof Upload> =>
  (await import('tus-js-client')).Upload;
