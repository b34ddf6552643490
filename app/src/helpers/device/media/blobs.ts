// In the browser a file's `uri` is an object URL, and this maps it back to its Blob.
const blobs = new Map<string, Blob>();

export function uriOfBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function blobAt(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error(`${uri} has been released`);
  return blob;
}

export function releaseBlob(uri: string): void {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}
