import type { ReactElement } from 'react';
import type { Size } from '../../../helpers/media/localMedia';
import type { Mark } from '../../../helpers/media/marks';

/** Each blur has its patch. */
export type MarkedPicture = { uri: string; pixels: Size; marks: Mark[] };

export type Burner = {
  /** Makes one JPEG of the photo and its marks, with all of the photo's pixels. */
  burn: (picture: MarkedPicture) => Promise<string>;
  /** To render anywhere. Nothing of it shows. */
  workspace: ReactElement | null;
};
