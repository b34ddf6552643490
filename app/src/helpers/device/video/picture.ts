import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoPlayer, VideoView } from 'expo-video';
import type { RefObject } from 'react';

const QUALITY = 0.92;

export type ShownVideo = {
  player: VideoPlayer;
  viewRef: RefObject<VideoView | null>;
};

/** A phone cannot be asked beforehand. `lacksPicture` tells once the video is open. */
export function mayPlayType(_mimeType: string): boolean {
  return true;
}

/** Whether a video that is ready would play its sound over black. */
export function lacksPicture({ player }: ShownVideo): boolean {
  const tracks = player.availableVideoTracks;
  return tracks?.length > 0 && !tracks.some(({ isSupported }) => isSupported);
}

/** Saves the frame that shows at `seconds` as a JPEG of the video's full size, and gives its address. */
export async function saveFrame(
  { player }: ShownVideo,
  seconds: number,
): Promise<string> {
  const [frame] = await player.generateThumbnailsAsync([seconds]);
  if (!frame) throw new Error('The player gave no frame');
  const context = ImageManipulator.manipulate(frame);
  const image = await context.renderAsync().finally(() => {
    context.release();
    frame.release();
  });
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
    .finally(() => image.release());
  return saved.uri;
}
