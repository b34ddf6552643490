import { encode } from 'blurhash';
import sharp from 'sharp';

export interface Previews {
  /** WebP. */
  thumbnail: Buffer;
  blurhash: string;
}

const THUMBNAIL_EDGE = 480;
const THUMBNAIL_BUDGET_BYTES = 24_000;

/** What stands for a photo or a video frame in lists, and while it loads. */
export async function makePreviews(picture: Buffer): Promise<Previews> {
  const { data, info } = await sharp(picture)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const small = sharp(data, { raw: { width, height, channels } });

  let thumbnail = await small.clone().webp({ quality: 75 }).toBuffer();
  for (const quality of [55, 35, 20]) {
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
