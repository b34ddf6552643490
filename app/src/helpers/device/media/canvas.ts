import { colors } from '../../../theme';
import { uriOfBlob } from './blobs';
import type { Size } from '../../media/localMedia';

/** Paints `picture` at `size` in the browser, then `overlay`, and gives the JPEG's address. */
export function paintJpeg(
  picture: CanvasImageSource,
  { width, height }: Size,
  quality: number,
  overlay?: (context: CanvasRenderingContext2D) => void,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width, height });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas');
    // What is transparent would turn black.
    context.fillStyle = colors.page;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, width, height);
    overlay?.(context);
    canvas.toBlob(
      (blob) =>
        blob
          ? resolve(uriOfBlob(blob))
          : reject(new Error('The canvas gave no picture')),
      'image/jpeg',
      quality,
    );
  });
}
