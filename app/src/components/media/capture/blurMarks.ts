import { openPhoto } from '../../../helpers/device/media/photos';
import { areaOf, isBlur, type Mark } from '../../../helpers/media/marks';
import type { MarkedPicture } from './useBurner.types';

/** Gives each blur that lacks one its patch. Other marks stay the same objects. */
export async function withPatches(
  uri: string,
  marks: Mark[],
): Promise<MarkedPicture> {
  const photo = await openPhoto(uri);
  try {
    const patched: Mark[] = [];
    for (const mark of marks) {
      patched.push(
        isBlur(mark) && !mark.patch
          ? { ...mark, patch: await photo.blur(areaOf(mark, photo.size)) }
          : mark,
      );
    }
    return { uri, pixels: photo.size, marks: patched };
  } finally {
    photo.close();
  }
}
