import { encode } from 'blurhash';
import sharp from 'sharp';
import { withinArea } from './sizes.ts';

export interface Previews {
  /** WebP. */
  thumbnail: Buffer;
  blurhash: string;
}

/** Sharp enough at a phone's full width. */
const THUMBNAIL_AREA = 720 * 540;
const THUMBNAIL_BUDGET_BYTES = 32_000;
/** Of anything longer than a phone's screen, a thumbnail shows the top or the middle. */
const LONGEST_SHAPE = 2.4;

/** What stands for a photo or a video frame in lists, and while it loads. */
export async function makePreviews(picture: Buffer): Promise<Previews> {
  const whole = await sharp(picture).metadata();
  const shown = {
    width: Math.min(whole.width, whole.height * LONGEST_SHAPE),
    height: Math.min(whole.height, whole.width * LONGEST_SHAPE),
  };
  const { data, info } = await sharp(picture)
    .resize({ ...withinArea(shown, THUMBNAIL_AREA), position: 'top' })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const small = sharp(data, { raw: { width, height, channels } });

  let thumbnail = await small.clone().webp({ quality: 65 }).toBuffer();
  for (const quality of [45, 30, 18]) {
    if (thumbnail.length <= THUMBNAIL_BUDGET_BYTES) break;
    thumbnail = await small.clone().webp({ quality }).toBuffer();
  }

  const dots = await small
    .resize(16, 16, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return {
    thumbnail,
    blurhash: encode(new Uint8ClampedArray(dots), 16, 16, 4, 4),
  };
}
