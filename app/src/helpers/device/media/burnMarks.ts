import type { ComponentRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Mark } from '../../media/marks';

export type MarkedPhoto = {
  uri: string;
  marks: Mark[];
  /** Shows the photo with its marks, and nothing else. */
  view: ComponentRef<typeof View>;
};

/** Makes one JPEG of the photo and its marks. */
export async function burnMarks({ view }: MarkedPhoto): Promise<string> {
  const path = await captureRef(view, { format: 'jpg', quality: 0.95 });
  // iOS answers with a bare path.
  return path.startsWith('/') ? `file://${path}` : path;
}
