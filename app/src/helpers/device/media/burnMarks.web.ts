import { colors } from '../../../theme';
import { blobAt } from './blobs';
import { paintJpeg } from './canvas';
import {
  LINE_WIDTH,
  MARK_SPAN,
  OUTLINE_WIDTH,
  pathOf,
  type Mark,
} from '../../media/marks';

type MarkedPhoto = { uri: string; marks: Mark[] };

export async function burnMarks({ uri, marks }: MarkedPhoto): Promise<string> {
  const photo = await createImageBitmap(blobAt(uri));
  const scale = Math.max(photo.width, photo.height) / MARK_SPAN;
  return paintJpeg(photo, photo, 0.95, (context) => {
    context.scale(scale, scale);
    context.lineCap = 'round';
    context.lineJoin = 'round';
    for (const mark of marks) {
      const path = new Path2D(pathOf(mark));
      context.strokeStyle = colors.scrim;
      context.lineWidth = OUTLINE_WIDTH;
      context.stroke(path);
      context.strokeStyle = mark.color;
      context.lineWidth = LINE_WIDTH;
      context.stroke(path);
    }
  }).finally(() => photo.close());
}
