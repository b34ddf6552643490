import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import { exceededMediaLimit, type Media } from '@frontline/core';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import type { Upload } from './receiveUpload.ts';

const FORMATS: Record<Media['kind'], string[]> = {
  photo: [
    'jpg',
    'heic',
    'png',
    'apng',
    'webp',
    'avif',
    'gif',
    'tif',
    'bmp',
    'jp2',
    'pnm',
  ],
  video: [
    ...['mp4', 'm4v', 'mov', '3gp', '3g2', 'f4v', 'webm', 'mkv', 'avi'],
    ...['mts', 'mpg', 'asf', 'flv', 'ogv', 'ogm', 'mxf'],
  ],
  audio: [
    'm4a',
    'mp3',
    'wav',
    'ogg',
    'oga',
    'opus',
    'aac',
    'amr',
    'flac',
    'caf',
  ],
};

export interface Identified extends Upload {
  senderId: string;
  /** What its first bytes suggest. Some cameras' files have no signature, and a video's container may hold only sound. */
  kind: Media['kind'] | undefined;
  /** Its usual extension. */
  format: string | undefined;
}

function kindOf(format = ''): Media['kind'] | undefined {
  return (['photo', 'video', 'audio'] as const).find((kind) =>
    FORMATS[kind].includes(format),
  );
}

export function refuseIfTooLarge(
  kind: Media['kind'] | undefined,
  sizeBytes: number,
): void {
  const tooLarge = exceededMediaLimit({ kind: kind ?? 'video', sizeBytes });
  if (tooLarge) throw new HttpError(tooLarge);
}

/** What a file seems to be while it is still arriving. */
export async function kindOfOpening(
  opening: Buffer,
): Promise<Media['kind'] | undefined> {
  const type = await fileTypeFromBuffer(opening).catch(() => undefined);
  return kindOf(type?.ext);
}

/** Judges a file by its content, and refuses by name what is too large or is some other kind of file. */
export async function identify(
  upload: Upload,
  senderId: string,
): Promise<Identified> {
  const { path, sizeBytes } = upload;
  if (sizeBytes === 0) throw refusal('empty_file');
  // file-type throws on some files that end in the middle of their header.
  const type = await fileTypeFromFile(path).catch(() => undefined);
  const opening = await text(createReadStream(path, { end: 4095 }));
  const format = /^P[1-6]\s+[#\d]/.test(opening) ? 'pnm' : type?.ext;
  const kind = kindOf(format);
  const otherFormat = !kind && (markupName(opening) ?? format?.toUpperCase());
  if (otherFormat)
    throw refusal('unsupported_media.format', { format: otherFormat });
  refuseIfTooLarge(kind, sizeBytes);
  return { ...upload, senderId, kind, format };
}

/** Markup has no signature. It is refused either way; this only finds the word for it. */
function markupName(opening: string): string | undefined {
  if (!opening.trimStart().startsWith('<')) return undefined;
  if (/<(!doctype\s+html|html|head|body)\b/i.test(opening)) return 'HTML';
  if (/<svg\b/i.test(opening)) return 'SVG';
  return opening.includes('<?xml') ? 'XML' : 'HTML';
}
