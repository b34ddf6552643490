import { releaseFile } from '../../../helpers/device/media/files';
import type { LocalMedia } from '../../../helpers/media/localMedia';
import type { Mark } from '../../../helpers/media/marks';
import type { Trim } from '../../../helpers/media/trim';

/** A file under review. The unmarked one is kept, so that marks can still be undone. */
export type Shot = {
  media: LocalMedia;
  caption: string;
  marks: Mark[];
  /** The photo with `marks` burned in. */
  marked?: LocalMedia;
  trim?: Trim;
};

export function newShot(media: LocalMedia): Shot {
  return { media, caption: '', marks: [], trim: media.trim };
}

/** Whether someone has written on it, drawn on it or cut it. */
export function isAnnotated({ media, caption, marked, trim }: Shot): boolean {
  return caption !== '' || marked !== undefined || trim !== media.trim;
}

export function releaseShot({ media, marked }: Shot): void {
  releaseFile(media.uri);
  if (marked) releaseFile(marked.uri);
}
