import { uriOfBlob } from './blobs';
import type { PickedFile } from '../../media/localMedia';

const METADATA_WAIT_MS = 5000;
const FAR_SECONDS = 1e9;

/** Null if the file does not say, or this browser cannot read it. The server measures it too. */
function durationOf(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    const timer = setTimeout(finish, METADATA_WAIT_MS);
    function finish() {
      clearTimeout(timer);
      video.ondurationchange = null;
      resolve(Number.isFinite(video.duration) ? video.duration : null);
      video.removeAttribute('src');
      video.load();
    }
    video.preload = 'metadata';
    video.ondurationchange = () => {
      // What a browser recorded states no length until its end has been sought.
      if (video.duration === Infinity) video.currentTime = FAR_SECONDS;
      else if (video.duration > 0) finish();
    };
    video.onerror = finish;
    video.src = uri;
  });
}

async function describe(file: File): Promise<PickedFile> {
  const { name, type: mimeType } = file;
  const uri = uriOfBlob(file);
  // `prepareMedia` settles the kind, by the content.
  if (mimeType.startsWith('image/')) {
    return { kind: 'photo', uri, mimeType, name };
  }
  const durationSeconds = await durationOf(uri);
  return { kind: 'video', uri, mimeType, name, durationSeconds };
}

/** Reads what a file input, a drop or a paste holds. */
export function describeFiles(files: FileList | null): Promise<PickedFile[]> {
  return Promise.all(Array.from(files ?? [], describe));
}
