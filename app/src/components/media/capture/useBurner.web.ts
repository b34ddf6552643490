import { blobAt } from '../../../helpers/device/media/blobs';
import { paintJpeg } from '../../../helpers/device/media/canvas';
import {
  areaOf,
  isBlur,
  LINE_WIDTH,
  MARK_SPAN,
  OUTLINE_WIDTH,
  pathOf,
  type Mark,
} from '../../../helpers/media/marks';
import { colors } from '../../../theme';
import type { Burner, MarkedPicture } from './useBurner.types';

async function loadPatch(mark: Mark) {
  const image = document.createElement('img');
  image.src = mark.patch ?? '';
  await image.decode();
  return { mark, image };
}

function drawLine(context: CanvasRenderingContext2D, mark: Mark): void {
  const path = new Path2D(pathOf(mark));
  context.strokeStyle = colors.scrim;
  context.lineWidth = OUTLINE_WIDTH;
  context.stroke(path);
  context.strokeStyle = mark.color;
  context.lineWidth = LINE_WIDTH;
  context.stroke(path);
}

async function burn({ uri, pixels, marks }: MarkedPicture): Promise<string> {
  const patches = await Promise.all(marks.filter(isBlur).map(loadPatch));
  const photo = await createImageBitmap(blobAt(uri));
  const scale = Math.max(pixels.width, pixels.height) / MARK_SPAN;
  return paintJpeg(photo, pixels, 0.95, (context) => {
    for (const { mark, image } of patches) {
      const { x, y, width, height } = areaOf(mark, pixels);
      context.drawImage(image, x, y, width, height);
    }
    context.scale(scale, scale);
    context.lineCap = 'round';
    context.lineJoin = 'round';
    for (const mark of marks) if (!isBlur(mark)) drawLine(context, mark);
  }).finally(() => photo.close());
}

export function useBurner(): Burner {
  return { burn, workspace: null };
}
