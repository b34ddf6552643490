import { MEDIA_LIMITS, whyMediaIsRefused } from '@frontline/core';
import { t } from 'i18next';
import {
  asLatin1,
  formatOf,
  isPng,
  OPENING_BYTES,
  suffersAsJpeg,
} from '../../media/fileFormat';
import {
  isPhotosOnly,
  PHOTO_PIXELS,
  sizeToSend,
  type Accepts,
  type LocalMedia,
  type PickedFile,
} from '../../media/localMedia';
import { statedSeconds } from '../../media/statedLength';
import { firstMinute } from '../../media/trim';
import { readBytes, releaseFile, sizeOf } from './files';
import { isTooLargeToOpen, openPhoto } from './photos';

/** For a photo of `PHOTO_PIXELS`. */
const SMALL_ENOUGH_BYTES = 600_000;

/** Tried in turn, while a photo is so full of detail that it stays too large. */
const JPEG_FORMATS = [
  { pixels: PHOTO_PIXELS, quality: 0.85 },
  { pixels: PHOTO_PIXELS, quality: 0.7 },
  { pixels: 1600 * 1200, quality: 0.6 },
];

/** Null if this device cannot decode it. */
async function shrink(file: PickedFile): Promise<PickedFile | null> {
  const photo = await openPhoto(file.uri).catch(() => null);
  if (!photo) return null;
  let { uri } = file;
  try {
    for (const { pixels, quality } of JPEG_FORMATS) {
      const size = sizeToSend(photo.size, pixels);
      const saved = await photo.save({ size, quality });
      releaseFile(uri);
      uri = saved;
      const share = Math.max(1, (size.width * size.height) / PHOTO_PIXELS);
      if (sizeOf(uri) <= SMALL_ENOUGH_BYTES * share) break;
    }
    return { ...file, uri, mimeType: 'image/jpeg' };
  } finally {
    photo.close();
  }
}

function shouldKeepOriginal(opening: string, sizeBytes: number): boolean {
  if (opening.startsWith('GIF8')) return true;
  if (suffersAsJpeg(opening)) return sizeBytes <= MEDIA_LIMITS.photoBytes;
  // A JPEG would blur the text of a screenshot.
  return isPng(opening) && sizeBytes <= SMALL_ENOUGH_BYTES;
}

/** A recording or a copy that was broken off lacks its index, and nothing can play it. */
async function lacksIndex(uri: string): Promise<boolean> {
  const end = sizeOf(uri);
  for (let at = 0; at + 16 <= end;) {
    const header = await readBytes(uri, at, at + 16);
    if (asLatin1(header).startsWith('moov', 4)) return false;
    const view = new DataView(header.buffer, header.byteOffset);
    const isLong = view.getUint32(0) === 1;
    const length = isLong
      ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
      : view.getUint32(0);
    // Zero means "to the end of the file". What makes no sense is left to the server.
    if (length < 8) return length === 0;
    at += length;
  }
  return true;
}

export type Prepared = { media: LocalMedia } | { refusal: string };

function refuse({ uri, name }: PickedFile, message: string): Prepared {
  releaseFile(uri);
  return { refusal: name ? t('media.aboutFile', { name, message }) : message };
}

/** Checks the limits on what would be sent. Of a long clip, the first minute is kept at first. */
export function withinLimits(file: PickedFile): Prepared {
  const { kind, uri, durationSeconds = null } = file;
  const sizeBytes = sizeOf(uri);
  if (sizeBytes === 0) return refuse(file, t('media.emptyFile'));
  const pastLimit = whyMediaIsRefused({ kind, sizeBytes });
  if (pastLimit) {
    // The server does the trimming, so the whole clip must fit.
    const advised = t('media.shortenFirst', { message: pastLimit });
    return refuse(file, kind === 'video' ? advised : pastLimit);
  }
  const trim = firstMinute(durationSeconds);
  return { media: { ...file, durationSeconds, ...(trim && { trim }) } };
}

/** Judges a file by its content, and shrinks a photo. It takes over `picked`'s file. */
export async function prepareMedia(
  picked: PickedFile,
  accepts: Accepts = 'pictures',
): Promise<Prepared> {
  const { uri } = picked;
  const sizeBytes = sizeOf(uri);
  if (sizeBytes === 0) return refuse(picked, t('media.emptyFile'));
  const opening = asLatin1(
    await readBytes(uri, 0, Math.min(sizeBytes, OPENING_BYTES)),
  );
  const format = formatOf(opening);
  if (!format) return refuse(picked, t('media.notMedia'));

  const file = { ...picked, kind: format.kind };
  if (file.kind === 'video') {
    if (isPhotosOnly(accepts)) return refuse(file, t('media.notPhoto'));
    if (format.hasBoxes) {
      const isBroken = await lacksIndex(uri);
      return isBroken ? refuse(file, t('media.damaged')) : withinLimits(file);
    }
    const durationSeconds =
      file.durationSeconds ??
      (await statedSeconds({
        sizeBytes,
        read: (start, end) => readBytes(uri, start, end),
      }));
    return withinLimits({ ...file, durationSeconds });
  }
  if (shouldKeepOriginal(opening, sizeBytes)) return withinLimits(file);

  const shrunk = await shrink(file);
  if (shrunk) return withinLimits(shrunk);
  // What this device cannot decode, such as HEIC or TIFF in most browsers, is left to the server.
  const isDamaged = format.isUniversal && !(await isTooLargeToOpen(uri));
  return isDamaged ? refuse(file, t('media.damaged')) : withinLimits(file);
}

export type Batch = { ready: LocalMedia[]; refusals: string[] };

/** One at a time, to spare the memory. A file that is refused takes up none of the `room`. */
export async function prepareBatch(
  files: PickedFile[],
  { room, accepts }: { room: number; accepts: Accepts },
): Promise<Batch> {
  const batch: Batch = { ready: [], refusals: [] };
  let leftOut = 0;
  for (const file of files) {
    if (batch.ready.length >= room) {
      releaseFile(file.uri);
      leftOut += 1;
      continue;
    }
    const prepared = await prepareMedia(file, accepts).catch(() =>
      refuse(file, t('media.unreadable')),
    );
    if ('media' in prepared) batch.ready.push(prepared.media);
    else batch.refusals.push(prepared.refusal);
  }
  if (leftOut > 0)
    batch.refusals.push(t('media.noPlaceFor', { count: leftOut }));
  return batch;
}
