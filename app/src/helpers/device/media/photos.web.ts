import { blobAt } from './blobs';
import { paintJpeg } from './canvas';
import { withLongEdge, type OpenPhoto } from '../../media/localMedia';

export async function openPhoto(uri: string): Promise<OpenPhoto> {
  const photo = await createImageBitmap(blobAt(uri));
  return {
    save: ({ longEdge, quality }) =>
      paintJpeg(photo, withLongEdge(photo, longEdge), quality),
    close: () => photo.close(),
  };
}
