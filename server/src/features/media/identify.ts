import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { exceededMediaLimit, type Media } from '@frontline/core';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import type { Upload } from './receiveUpload.ts';

const PHOTOS = ['jpg', 'heic', 'png', 'apng', 'webp', 'avif', 'gif'];
const VIDEOS = ['mp4', 'm4v', 'mov', '3gp', '3g2', 'webm', 'mkv'];

/** Judges a file by its content, and refuses by name what is too large or neither a photo nor a video. */
export async function identify({
  path,
  sizeBytes,
}: Upload): Promise<Media['kind']> {
  if (sizeBytes === 0) throw refusal('empty_file');
  const kind = await kindOf(path);
  const tooLarge = exceededMediaLimit({ kind, sizeBytes });
  if (tooLarge) throw new HttpError(tooLarge);
  return kind;
}

async function kindOf(path: string): Promise<Media['kind']> {
  // file-type throws on some files that end in the middle of their header.
  const type = (await fileTypeFromFile(path).catch(() => undefined))?.ext;
  if (type && PHOTOS.includes(type)) return 'photo';
  if (type && VIDEOS.includes(type)) return 'video';
  throw refusal('unsupported_media.format', {
    format: (await markupName(path)) ?? type?.toUpperCase(),
  });
}

/** Markup has no signature. It is refused either way; this only finds the word for it. */
async function markupName(path: string): Promise<string | undefined> {
  const opening = await text(createReadStream(path, { end: 4095 }));
  if (!opening.trimStart().startsWith('<')) return undefined;
  if (/<(!doctype\s+html|html|head|body)\b/i.test(opening)) return 'HTML';
  if (/<svg\b/i.test(opening)) return 'SVG';
  return opening.includes('<?xml') ? 'XML' : 'HTML';
}
