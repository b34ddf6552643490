import { Image } from 'expo-image';

/** A phone keeps every picture that it has shown. In a browser this does nothing. */
export async function forgetPictures(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
