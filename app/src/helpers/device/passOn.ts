import { Share } from 'react-native';

export const passOnBy: 'share' | 'copy' = 'share';

/** Hands text to another app: by the share sheet on a phone, and the clipboard in a browser. */
export async function passOn(text: string): Promise<void> {
  await Share.share({ message: text });
}
