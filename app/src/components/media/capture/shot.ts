import { releaseFile } from '../../../helpers/device/media/files';
import type { LocalMedia } from '../../../helpers/media/localMedia';
import type { Mark } from '../../../helpers/media/marks';

/** A file under review. The unmarked one is kept, so that marks can still be undone. */
export type Shot = {
  media: LocalMedia;
  caption: string;
  marks: Mark[];
  /** The photo with `marks` burned in. */
  marked?: LocalMedia;
};

export function newShot(media: LocalMedia): Shot {
  return { media, caption: '', marks: [] };
}

/** Whether someone has written or drawn on it. */
export function isAnnotated({ caption, marked }: Shot): boolean {
  return caption !== '' || marked !== undefined;
}

export function releaseShot({ media, marked }: Shot): void {
  releaseFile(media.uri);
  if (marked) releaseFile(marked.uri);
}
