import { extname } from 'node:path';
import type { FastifyReply } from 'fastify';
import type { LinkProof } from '../../platform/fileLinks.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { ByteRange } from '../../platform/storage/index.ts';
import { storageFailure } from './files.ts';

/** We write every stored file ourselves, so its extension is the truth. */
const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.gif': 'image/gif',
  '.webp': 'image/webp',
  '.mp4': 'video/mp4',
  '.m4a': 'audio/mp4',
  '.mov': 'video/quicktime',
  '.webm': 'video/webm',
};

/** Streams a stored file, or the asked range of it, to whoever holds its signed link. */
export async function serveFile(
  reply: FastifyReply,
  key: string,
  proof: LinkProof,
): Promise<FastifyReply> {
  const { links, storage } = reply.server.services;
  const seconds = links.secondsLeft(key, proof);
  if (seconds === 0) throw refusal('link_expired');

  const asked = /^bytes=(?=\d|-\d)(\d*)-(\d*)$/i.exec(
    reply.request.headers.range ?? '',
  );
  let range: ByteRange | undefined;
  let size = 0;
  // A Range that we do not understand, such as several at once, gets the whole file.
  if (asked) {
    size = await found(storage.size(key));
    const [, first, last] = asked;
    range = first
      ? {
          start: Number(first),
          end: Math.min(Number(last || Infinity), size - 1),
        }
      : { start: Math.max(0, size - Number(last)), end: size - 1 };
    if (range.start > range.end) {
      void reply.header('content-range', `bytes */${size}`);
      throw refusal('bad_range', { size });
    }
  }

  const { body, length } = await found(storage.read(key, range));
  if (range)
    void reply
      .code(206)
      .header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .headers({
      'content-type': CONTENT_TYPES[extname(key)] ?? 'application/octet-stream',
      'content-length': length,
      'accept-ranges': 'bytes',
      // Browsers keep ranges only of a file that has a tag. A key's bytes never change.
      etag: `"${key}"`,
      'cache-control': `private, max-age=${seconds}, immutable`,
    })
    .send(body);
}

async function found<Value>(
  lookUp: Promise<Value | undefined>,
): Promise<Value> {
  const value = await lookUp.catch((error: unknown) => {
    throw storageFailure(error);
  });
  if (value === undefined) throw refusal('not_found.file');
  return value;
}
