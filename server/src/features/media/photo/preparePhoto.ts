import sharp, { type Metadata, type Sharp } from 'sharp';
import { exceededMediaLimit } from '@frontline/core';
import { HttpError, refusal } from '../../../platform/http/errors.ts';
import { inTurn } from '../decoding.ts';
import { openHeif } from './openHeif.ts';
import { makePreviews, type Previews } from './previews.ts';

// Each upload is read once, and the cache would hold its memory and its file.
sharp.cache(false);

/** Keeps every pixel of a 12 MP photo, and fits a texture on any phone. */
const PHOTO_EDGE = 4096;
const ANIMATION_EDGE = 720;
const AVATAR_EDGE = 320;

export interface PreparedPhoto extends Previews {
  picture: Buffer;
  extension: 'jpg' | 'gif';
  width: number;
  height: number;
}

/** Draws a photo anew: upright, in sRGB and without metadata. It is a JPEG, or a GIF if it moves. */
export function preparePhoto(path: string): Promise<PreparedPhoto> {
  return decode(path, async (facts) => {
    const frames = facts.format === 'heif' ? 1 : (facts.pages ?? 1);
    requireWithinCap(facts.width * facts.height * frames);
    const moves = frames > 1;
    const edge = moves ? ANIMATION_EDGE : PHOTO_EDGE;

    const image = moves
      ? sharp(path, { animated: true })
      : await openStill(path, facts, edge);
    image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
    const { data, info } = await (
      moves ? image.gif({ effort: 2 }) : asJpeg(image)
    ).toBuffer({
      resolveWithObject: true,
    });
    return {
      picture: data,
      extension: moves ? 'gif' : 'jpg',
      width: info.width,
      height: info.pageHeight ?? info.height,
      ...(await makePreviews(data)),
    };
  });
}

/** The middle of a photo as a small square JPEG. */
export function prepareAvatar(path: string): Promise<Buffer> {
  return decode(path, async (facts) => {
    const image = await openStill(path, facts, AVATAR_EDGE * 4);
    return asJpeg(image.resize(AVATAR_EDGE, AVATAR_EDGE)).toBuffer();
  });
}

export function asJpeg(image: Sharp): Sharp {
  return image
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, progressive: true });
}

function decode<Result>(
  path: string,
  draw: (facts: Metadata) => Promise<Result>,
): Promise<Result> {
  return inTurn(async () => {
    try {
      // Only the header is read, so that the refusal can give the photo's own figure.
      const facts = await sharp(path, { limitInputPixels: false }).metadata();
      requireWithinCap(facts.width * facts.height);
      return await draw(facts);
    } catch (error) {
      // Decoders throw bare errors. One with a code is our refusal, or the machine's fault.
      if (
        error instanceof Error &&
        'code' in error &&
        error.name !== 'AbortError'
      )
        throw error;
      throw refusal('damaged_media', { kind: 'photo' });
    }
  });
}

async function openStill(
  path: string,
  facts: Metadata,
  longEdge: number,
): Promise<Sharp> {
  // A HEIF's decoder turns it upright. Its EXIF says the same again, and must not be followed.
  if (facts.format === 'heif') return openHeif(path, facts, longEdge);
  // Many phones write JPEGs with harmless flaws, which the default would refuse.
  return sharp(path, { failOn: 'error' }).autoOrient();
}

function requireWithinCap(pixels: number): void {
  const tooLarge = exceededMediaLimit({ kind: 'photo', pixels });
  if (tooLarge) throw new HttpError(tooLarge);
}
