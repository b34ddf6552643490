import { colors } from '../../../theme';
import type { Size } from '../../media/localMedia';
import type { Point } from '../../media/marks';
import { uriOfBlob } from './blobs';

function contextOf(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  return context;
}

/** Paints `picture` at `size` in the browser. With `from`, it is cropped from that corner instead of scaled. */
export function paint(
  picture: CanvasImageSource,
  { width, height }: Size,
  from?: Point,
): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width, height });
  const context = contextOf(canvas);
  // What is transparent would turn black.
  context.fillStyle = colors.page;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  if (from) context.drawImage(picture, -from.x, -from.y);
  else context.drawImage(picture, 0, 0, width, height);
  return canvas;
}

/** Paints `picture` at `size`, then `overlay`, and gives the JPEG's address. */
export function paintJpeg(
  picture: CanvasImageSource,
  size: Size,
  quality: number,
  overlay?: (context: CanvasRenderingContext2D) => void,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const canvas = paint(picture, size);
    overlay?.(contextOf(canvas));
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
