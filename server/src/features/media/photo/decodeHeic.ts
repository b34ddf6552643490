import { readFile } from 'node:fs/promises';
import { move } from 'piscina';

interface Task {
  path: string;
  /** The primary image's place among the file's images. */
  page: number;
}

/** A HEIC's RGBA pixels, already upright. This blocks for about a second, so it runs in a worker. */
export async function decodeHeic({
  path,
  page,
}: Task): Promise<Uint8ClampedArray> {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: await readFile(path) });
  try {
    const image = images[page];
    if (!image) throw new Error('The file has no primary image.');
    const { data } = await image.decode();
    // The caller receives the array itself, handed over without a copy.
    return move(data) as Uint8ClampedArray;
  } finally {
    (images as typeof images & { dispose: () => void }).dispose();
  }
}
