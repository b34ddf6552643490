import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

export const pathOf = (uri: string) => uri.replace('file://', '');

const namesIn = ({ uri }: Directory) =>
  existsSync(pathOf(uri)) ? readdirSync(pathOf(uri)) : [];
export const keptFiles = () =>
  namesIn(new Directory(Paths.document, 'uploads'));
export const cachedFiles = () => namesIn(Paths.cache);

export function clearCache() {
  rmSync(pathOf(Paths.cache.uri), { recursive: true, force: true });
}

export function wipePhone() {
  rmSync(dirname(pathOf(Paths.cache.uri)), { recursive: true, force: true });
}

/** Puts a file where the camera and the library leave theirs. */
export function cachedFile(bytes: Uint8Array | string) {
  Paths.cache.create();
  const { uri } = new File(Paths.cache, randomUUID());
  writeFileSync(pathOf(uri), bytes);
  return uri;
}

export async function cachedPhoto(width = 400, height = 300) {
  const create = { width, height, channels: 3, background: 'teal' } as const;
  return cachedFile(await sharp({ create }).jpeg().toBuffer());
}
