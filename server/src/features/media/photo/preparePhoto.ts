import sharp, { type Sharp } from 'sharp';
import type { Ffmpeg } from '../video/ffmpeg.ts';
import type { Identified } from '../identify.ts';
import { withPhoto } from './openPhoto.ts';
import { makePreviews, type Previews } from './previews.ts';
import { type Size, withinArea } from './sizes.ts';

/** A still keeps every pixel of a 12 MP camera. */
const AREAS = { still: 4096 * 3072, moving: 720 * 540 };
const SCREEN_AREA = 1440 * 1080;
const AVATAR_EDGE = 320;

export interface PreparedPhoto extends Previews, Size {
  picture: Buffer;
  extension: 'jpg' | 'gif';
  /** A JPEG at a screen's size, if the picture is much larger than that. */
  small: Buffer | undefined;
}

/** Draws a photo anew: upright, in sRGB and without metadata. It is a JPEG, or a GIF if it moves. */
export function preparePhoto(
  file: Identified,
  ffmpeg: Ffmpeg | undefined,
): Promise<PreparedPhoto> {
  return withPhoto(file, ffmpeg, AREAS, async ({ image, moves }) => {
    const { data: picture, info } = await (
      moves ? image.gif({ effort: 2 }) : asJpeg(image)
    ).toBuffer({ resolveWithObject: true });
    const size = { width: info.width, height: info.pageHeight ?? info.height };
    const small =
      size.width * size.height > 1.5 * SCREEN_AREA
        ? await sharp(picture)
            .resize({ ...withinArea(size, SCREEN_AREA), fit: 'fill' })
            .jpeg({ quality: 70, progressive: true })
            .toBuffer()
        : undefined;
    return {
      ...size,
      picture,
      extension: moves ? 'gif' : 'jpg',
      small,
      ...(await makePreviews(picture)),
    };
  });
}

/** The middle of a photo as a small square JPEG. */
export function prepareAvatar(
  file: Identified,
  ffmpeg: Ffmpeg | undefined,
): Promise<Buffer> {
  return withPhoto(file, ffmpeg, { still: SCREEN_AREA }, ({ image }) =>
    asJpeg(
      image.resize({ width: AVATAR_EDGE, height: AVATAR_EDGE, fit: 'cover' }),
    ).toBuffer(),
  );
}

export function asJpeg(image: Sharp): Sharp {
  return image
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, progressive: true });
}
