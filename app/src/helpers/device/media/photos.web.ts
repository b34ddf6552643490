import type { OpenPhoto } from '../../media/localMedia';
import { BLUR_SIDES } from '../../media/marks';
import { blobAt } from './blobs';
import { paint, paintJpeg } from './canvas';

/** Any browser has the memory to decode this many. */
const SAFE_PIXELS = 16_000_000;

export async function openPhoto(uri: string): Promise<OpenPhoto> {
  const photo = await createImageBitmap(blobAt(uri));
  return {
    size: { width: photo.width, height: photo.height },
    save: ({ size, quality }) => paintJpeg(photo, size, quality),
    async blur({ x, y, width, height }) {
      const part = paint(photo, { width, height }, { x, y });
      return BLUR_SIDES.reduce(
        (canvas, side) => paint(canvas, { width: side, height: side }),
        part,
      ).toDataURL('image/jpeg', 0.9);
    },
    close: () => photo.close(),
  };
}

/** Whether a photo that did not open may only have been too much for this browser. */
export function isTooLargeToOpen(uri: string): Promise<boolean> {
  return new Promise((resolve) => {
    // Loading reads the size, and decodes nothing.
    const image = document.createElement('img');
    image.onload = () =>
      resolve(image.naturalWidth * image.naturalHeight > SAFE_PIXELS);
    image.onerror = () => resolve(false);
    image.src = uri;
  });
}
