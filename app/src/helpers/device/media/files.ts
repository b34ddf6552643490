import { Directory, File, FileMode, Paths } from 'expo-file-system';

// The system purges its cache when it likes. The folder's own path changes with an iOS update, so
// only ids are stored.
const folder = () => new Directory(Paths.document, 'uploads');

/** iOS tells the format of a sound by its name, so a voice note keeps this ending. */
const VOICE_ENDING = '.m4a';

function keptFile(id: string): File {
  const voice = new File(folder(), id + VOICE_ENDING);
  return voice.exists ? voice : new File(folder(), id);
}

export function sizeOf(uri: string): number {
  return new File(uri).size;
}

/** Reads only this range. `File.slice()` would load the whole file. */
export async function readBytes(
  uri: string,
  start: number,
  end: number,
): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return await handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** A range of a file, as the body of a request. */
export function sliceOf(
  uri: string,
  start: number,
  end: number,
): Promise<Uint8Array | Blob> {
  return readBytes(uri, start, end);
}

/** Frees a temporary file. Anything outside the app's cache is not ours to delete. */
export function releaseFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Copies a file to where it outlasts the app and its cache. */
export async function keepFile(id: string, uri: string): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  const name = uri.endsWith(VOICE_ENDING) ? id + VOICE_ENDING : id;
  await new File(uri).copy(new File(folder(), name));
}

export async function findKeptFile(id: string): Promise<string | null> {
  const file = keptFile(id);
  return file.exists ? file.uri : null;
}

export async function removeKeptFile(id: string): Promise<void> {
  const file = keptFile(id);
  if (file.exists) file.delete();
}

/** React Native streams a part of this shape from disk. */
export function appendFile(form: FormData, uri: string, type: string): void {
  const part = {
    uri,
    name: 'upload',
    type: type || 'application/octet-stream',
  };
  form.append('file', part as unknown as Blob);
}
