import { describeFiles } from './browserFiles';
import type {
  CameraMode,
  PickedFile,
  PickOptions,
} from '../../media/localMedia';

// Some systems know no type for these endings, and would hide such files.
const PHOTOS = 'image/*,.heic,.heif,.avif,.tif,.tiff';
const VIDEOS = 'video/*,.mts,.m2ts,.ts,.mkv,.avi,.mod,.wmv,.flv';

export const openAppSettings = null;

/** Must be called while a press is being handled, or the browser opens nothing. */
function chooseFiles(
  attributes: Record<string, string>,
): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    for (const [name, value] of Object.entries(attributes)) {
      input.setAttribute(name, value);
    }
    const finish = () => {
      resolve(describeFiles(input.files));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari reports no change on an input outside the page.
    document.body.append(input);
    input.click();
  });
}

/** On plain HTTP a page gets no camera, but a file input can still open the phone's own. */
export async function askForCamera(
  kind: CameraMode,
): Promise<'inApp' | PickedFile[]> {
  const isOffered =
    navigator.mediaDevices !== undefined &&
    (kind === 'photo' || typeof MediaRecorder !== 'undefined');
  if (isOffered) return 'inApp';
  return chooseFiles({
    accept: kind === 'photo' ? 'image/*' : 'video/*',
    capture: 'environment',
  });
}

export function pickFromLibrary({
  limit,
  photosOnly,
}: PickOptions): Promise<PickedFile[]> {
  return chooseFiles({
    accept: photosOnly ? PHOTOS : `${PHOTOS},${VIDEOS}`,
    ...(limit > 1 && { multiple: '' }),
  });
}
