import { readFile, writeFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata, type Sharp } from 'sharp';
import type { Size } from './sizes.ts';
import { type Colours, isHdr, P3_PRIMARIES, toneMap } from './toneMap.ts';

/** A PNG's signature and header chunk, after which a profile may follow. */
const PNG_HEADER_BYTES = 33;

/** Opens a HEIC or an AVIF, upright and with its true colours. This blocks for a second or more. */
export async function openHeif(path: string, size: Size): Promise<Sharp> {
  const file = await readFile(path);
  const facts = await sharp(file).metadata();
  // A profile is the primary image's own. A number may be that of a gain map beside it.
  const named = facts.icc ? undefined : namedColours(file);
  const isHeic = facts.compression === 'hevc';
  let image = isHeic
    ? await decodeHeic(file, facts)
    : sharp(file, { ignoreIcc: true });
  image.resize(size);

  let profile = facts.icc;
  if (named && isHdr(named)) {
    const pixels = isHeic
      ? await image.raw().toBuffer()
      : await deepPixels(image);
    image = sharp(toneMap(pixels, named), { raw: { ...size, channels: 4 } });
  } else if (named?.primaries === P3_PRIMARIES) {
    profile = await displayP3();
  }

  if (!profile) return image;

  // sharp cannot be told which profile bare pixels are in, but it reads one from a PNG.
  const png = await image
    .flatten({ background: 'white' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const tagged = `${path}.png`;
  await writeFile(tagged, withProfile(png, profile));
  return sharp(tagged);
}

async function decodeHeic(buffer: Buffer, facts: Metadata): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const primary = (await decode.all({ buffer }))[facts.pagePrimary ?? 0];
  if (!primary) throw new Error('The file has no primary image.');
  const { data, width, height } = await primary.decode();
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function deepPixels(image: Sharp): Promise<Uint16Array> {
  const { buffer, byteOffset, length } = await image
    .toColourspace('rgb16')
    .ensureAlpha()
    .raw({ depth: 'ushort' })
    .toBuffer();
  return new Uint16Array(buffer, byteOffset, length / 2);
}

/** Phones may name their colours by number, which sharp does not report, in place of a profile. */
function namedColours(file: Buffer): Colours | undefined {
  const marker = 'colrnclx';
  const at = file.indexOf(marker) + marker.length;
  if (at < marker.length) return undefined;
  return {
    primaries: file.readUInt16BE(at),
    transfer: file.readUInt16BE(at + 2),
  };
}

async function displayP3(): Promise<Buffer | undefined> {
  const swatch = await sharp({
    create: { width: 1, height: 1, channels: 3, background: 'black' },
  })
    .withIccProfile('p3')
    .png()
    .toBuffer();
  return (await sharp(swatch).metadata()).icc;
}

function withProfile(png: Buffer, profile: Buffer): Buffer[] {
  const body = Buffer.concat([
    Buffer.from('iCCPicc\0\0'),
    deflateSync(profile),
  ]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 'iCCP'.length);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return [
    png.subarray(0, PNG_HEADER_BYTES),
    chunk,
    png.subarray(PNG_HEADER_BYTES),
  ];
}
