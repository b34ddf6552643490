import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { withLongEdge, type OpenPhoto } from '../../media/localMedia';

/** Rejects if this phone cannot decode the format. */
export async function openPhoto(
  uri: string,
  maxEdge: number,
): Promise<OpenPhoto> {
  // Decoding at the smaller size keeps a 48 MP photo from filling the memory.
  const source = ImageManipulator.manipulate(uri, {
    maxWidth: maxEdge,
    maxHeight: maxEdge,
  });
  const photo = await source.renderAsync().finally(() => source.release());

  return {
    async save({ longEdge, quality }) {
      const resizing = ImageManipulator.manipulate(photo);
      const resized = await resizing
        .resize(withLongEdge(photo, longEdge))
        .renderAsync()
        .finally(() => resizing.release());
      const saved = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => resized.release());
      return saved.uri;
    },
    close: () => photo.release(),
  };
}
