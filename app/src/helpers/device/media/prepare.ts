import { whyMediaIsRefused } from '@frontline/core';
import { t } from 'i18next';
import { releaseFile, sizeOf } from './files';
import type {
  LocalMedia,
  PhotoFormat,
  PickedFile,
} from '../../media/localMedia';
import { openPhoto } from './photos';

const LONG_EDGE = 2048;
const SMALL_ENOUGH_BYTES = 600_000;

const BEST: PhotoFormat = { longEdge: LONG_EDGE, quality: 0.85 };
/** Tried in turn on a photo that is so full of detail that it stays too large. */
const SMALLER: PhotoFormat[] = [
  { longEdge: LONG_EDGE, quality: 0.7 },
  { longEdge: 1600, quality: 0.6 },
];

/** A JPEG would lose a GIF's movement, and blur the text of a screenshot. */
function shouldKeepOriginal({ uri, mimeType }: PickedFile): boolean {
  return (
    mimeType === 'image/gif' ||
    (mimeType === 'image/png' && sizeOf(uri) <= SMALL_ENOUGH_BYTES)
  );
}

async function shrink(file: PickedFile): Promise<PickedFile> {
  // What this device cannot decode, such as HEIC in most browsers, is left to the server.
  const photo = await openPhoto(file.uri, LONG_EDGE).catch(() => null);
  if (!photo) return file;
  try {
    let uri = await photo.save(BEST);
    for (const format of SMALLER) {
      if (sizeOf(uri) <= SMALL_ENOUGH_BYTES) break;
      releaseFile(uri);
      uri = await photo.save(format);
    }
    releaseFile(file.uri);
    return { ...file, uri, mimeType: 'image/jpeg' };
  } finally {
    photo.close();
  }
}

/** True only for a MIME type that is certainly not media. The server checks the content of the rest. */
function isOtherType({ mimeType }: PickedFile): boolean {
  return !/^(image\/(?!svg)|video\/|application\/octet-stream$|$)/.test(
    mimeType,
  );
}

export type Prepared = { media: LocalMedia } | { refusal: string };

function refuse({ uri, name }: PickedFile, message: string): Prepared {
  releaseFile(uri);
  return { refusal: name ? t('media.aboutFile', { name, message }) : message };
}

/** Shrinks a photo, and checks the limits on what would be sent. It takes over `picked`'s file. */
export async function prepareMedia(picked: PickedFile): Promise<Prepared> {
  if (isOtherType(picked)) return refuse(picked, t('media.notMedia'));
  if (sizeOf(picked.uri) === 0) return refuse(picked, t('media.emptyFile'));

  const isShrunk = picked.kind === 'photo' && !shouldKeepOriginal(picked);
  const file = isShrunk ? await shrink(picked) : picked;
  const { kind, uri, mimeType, name, durationSeconds = null } = file;
  const pastLimit = whyMediaIsRefused({
    kind,
    durationSeconds,
    sizeBytes: sizeOf(uri),
  });
  return pastLimit
    ? refuse(file, pastLimit)
    : { media: { kind, uri, mimeType, name, durationSeconds } };
}

export type Batch = { ready: LocalMedia[]; refusals: string[] };

/** One at a time, to spare the memory. A file that is refused takes up none of the `room`. */
export async function prepareBatch(
  files: PickedFile[],
  room: number,
): Promise<Batch & { leftOut: number }> {
  const batch: Batch = { ready: [], refusals: [] };
  let leftOut = 0;
  for (const file of files) {
    if (batch.ready.length >= room) {
      releaseFile(file.uri);
      leftOut += 1;
      continue;
    }
    const prepared = await prepareMedia(file).catch(() =>
      refuse(file, t('media.unreadable')),
    );
    if ('media' in prepared) batch.ready.push(prepared.media);
    else batch.refusals.push(prepared.refusal);
  }
  return { ...batch, leftOut };
}
