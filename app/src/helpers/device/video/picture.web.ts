import { paintJpeg } from '../media/canvas';
import type { ShownVideo } from './picture';

const QUALITY = 0.92;

function elementOf({ viewRef }: ShownVideo): HTMLVideoElement | undefined {
  return viewRef.current?.nativeRef.current ?? undefined;
}

export function mayPlayType(mimeType: string): boolean {
  return document.createElement('video').canPlayType(mimeType) !== '';
}

/** A browser that knows only the sound's codec reports no error, just no size. */
export function lacksPicture(shown: ShownVideo): boolean {
  return elementOf(shown)?.videoWidth === 0;
}

/** expo-video makes no thumbnails in a browser, so this paints the frame that shows. */
export async function saveFrame(
  shown: ShownVideo,
  _seconds: number,
): Promise<string> {
  const video = elementOf(shown);
  if (!video?.videoWidth) throw new Error('The player has no frame');
  if (video.seeking) {
    await new Promise((resolve, reject) => {
      video.addEventListener('seeked', resolve, { once: true });
      video.addEventListener('error', reject, { once: true });
    });
  }
  const size = { width: video.videoWidth, height: video.videoHeight };
  return paintJpeg(video, size, QUALITY);
}
