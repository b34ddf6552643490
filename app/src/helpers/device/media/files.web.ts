import { createStore, del, get, set } from 'idb-keyval';
import { blobAt, releaseBlob, uriOfBlob } from './blobs';

export { releaseBlob as releaseFile };

const store = createStore('frontline-uploads', 'files');
const opened = new Map<string, string>();

export function sizeOf(uri: string): number {
  return blobAt(uri).size;
}

export function keepFile(id: string, uri: string): Promise<void> {
  return set(id, blobAt(uri), store);
}

export async function findKeptFile(id: string): Promise<string | null> {
  const blob = await get<Blob>(id, store);
  if (!blob) return null;
  const uri = opened.get(id) ?? uriOfBlob(blob);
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
