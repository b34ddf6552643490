import { createStore, del, get, set } from 'idb-keyval';
import { blobAt, releaseBlob, uriOfBlob } from './blobs';

export { releaseBlob as releaseFile };

/** Safari's private tabs refuse to store a Blob. They take its bytes, which must pass through memory. */
type Bytes = { bytes: ArrayBuffer; type: string };

const store = createStore('frontline-uploads', 'files');
const opened = new Map<string, string>();

export function sizeOf(uri: string): number {
  return blobAt(uri).size;
}

export async function sliceOf(
  uri: string,
  start: number,
  end: number,
): Promise<Blob> {
  return blobAt(uri).slice(start, end);
}

export async function readBytes(
  uri: string,
  start: number,
  end: number,
): Promise<Uint8Array> {
  return new Uint8Array(await blobAt(uri).slice(start, end).arrayBuffer());
}

export async function keepFile(id: string, uri: string): Promise<void> {
  const blob = blobAt(uri);
  try {
    await set(id, blob, store);
  } catch {
    const asBytes: Bytes = { bytes: await blob.arrayBuffer(), type: blob.type };
    await set(id, asBytes, store);
  }
}

const toBlob = (kept: Blob | Bytes) =>
  kept instanceof Blob ? kept : new Blob([kept.bytes], { type: kept.type });

export async function findKeptFile(id: string): Promise<string | null> {
  const kept = await get<Blob | Bytes>(id, store);
  if (!kept) return null;
  const uri = opened.get(id) ?? uriOfBlob(toBlob(kept));
  opened.set(id, uri);
  return uri;
}

export async function removeKeptFile(id: string): Promise<void> {
  await del(id, store);
  const uri = opened.get(id);
  opened.delete(id);
  if (uri) releaseBlob(uri);
}

export function appendFile(form: FormData, uri: string): void {
  form.append('file', blobAt(uri), 'upload');
}
