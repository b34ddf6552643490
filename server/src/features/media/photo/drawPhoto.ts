import sharp, { type Sharp } from 'sharp';
import { openHeif } from './openHeif.ts';
import { makePreviews, type Previews } from './previews.ts';
import { type Size, withinArea } from './sizes.ts';

// Each upload is read once, and the cache would hold its memory and its file.
sharp.cache(false);

const SCREEN_AREA = 1440 * 1080;

export interface Drawing {
  path: string;
  isHeif: boolean;
  moves: boolean;
  /** Upright. Of another shape than the photo's, it takes the middle. */
  size: Size;
}

export interface PreparedPhoto extends Previews, Size {
  picture: Buffer;
  extension: 'jpg' | 'gif';
  /** A JPEG at a screen's size, if the picture is much larger than that. */
  small: Buffer | undefined;
}

async function open({ path, isHeif, moves, size }: Drawing): Promise<Sharp> {
  if (isHeif) return openHeif(path, size);
  // Many phones write JPEGs with harmless flaws, which the default would refuse.
  return sharp(path, {
    animated: moves,
    autoOrient: !moves,
    failOn: 'error',
    limitInputPixels: false,
  }).resize({ ...size, fit: moves ? 'fill' : 'cover' });
}

/** Draws a photo anew: upright, in sRGB and without metadata. It is a JPEG, or a GIF if it moves. */
export async function drawPhoto(drawing: Drawing): Promise<PreparedPhoto> {
  const { moves, size } = drawing;
  const image = await open(drawing);
  const picture = await (
    moves
      ? image.gif({ effort: 2 })
      : image
          .flatten({ background: 'white' })
          .jpeg({ quality: 82, progressive: true })
  ).toBuffer();
  const small =
    size.width * size.height > 1.5 * SCREEN_AREA
      ? await sharp(picture)
          .resize(withinArea(size, SCREEN_AREA))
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
}
