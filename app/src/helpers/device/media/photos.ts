import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { sizeToSend, type OpenPhoto, type Size } from '../../media/localMedia';
import { BLUR_SIDES } from '../../media/marks';
import { releaseFile } from './files';

/** More than a photo of any usual shape is sent with. */
const USUAL_EDGE = 2600;

const render = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

const decode = (uri: string, edge: number) =>
  render(ImageManipulator.manipulate(uri, { maxWidth: edge, maxHeight: edge }));

const longEdge = ({ width, height }: Size) => Math.max(width, height);

/** Decoding at a smaller size keeps a 108 MP photo from filling the memory. Only that tells its shape. */
async function decodeEnough(uri: string): Promise<ImageRef> {
  const photo = await decode(uri, USUAL_EDGE);
  // Neither phone decodes to exactly the bound.
  if (longEdge(photo) < USUAL_EDGE / 2) return photo;
  const enlarged = { width: photo.width * 100, height: photo.height * 100 };
  const needed = longEdge(sizeToSend(enlarged));
  if (needed <= USUAL_EDGE) return photo;
  photo.release();
  // A narrow picture's shape is only roughly known from so few pixels.
  return decode(uri, Math.ceil(needed * 1.05));
}

async function save(
  context: ImageManipulatorContext,
  options: { compress: number; base64?: boolean },
) {
  const image = await render(context);
  return image
    .saveAsync({ ...options, format: SaveFormat.JPEG })
    .finally(() => image.release());
}

/** Rejects if this phone cannot decode the format. */
export async function openPhoto(uri: string): Promise<OpenPhoto> {
  const photo = await decodeEnough(uri);
  const edit = () => ImageManipulator.manipulate(photo);
  return {
    size: { width: photo.width, height: photo.height },
    save: async ({ size, quality }) =>
      (await save(edit().resize(size), { compress: quality })).uri,
    async blur({ x, y, width, height }) {
      const blurred = BLUR_SIDES.reduce(
        (context, side) => context.resize({ width: side, height: side }),
        edit().crop({ originX: x, originY: y, width, height }),
      );
      const saved = await save(blurred, { compress: 0.9, base64: true });
      releaseFile(saved.uri);
      return `data:image/jpeg;base64,${saved.base64}`;
    },
    close: () => photo.release(),
  };
}

/** A phone shrinks as it decodes, so no photo is. */
export async function isTooLargeToOpen(_uri: string): Promise<boolean> {
  return false;
}
