import { readFile, writeFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { inWorker } from '../decoding.ts';

/** The code for Display P3 among a HEIF's colour primaries (ITU-T H.273). */
const P3_PRIMARIES = 12;
/** A PNG's signature and header chunk, after which a profile may follow. */
const PNG_HEADER_BYTES = 33;

/** Opens a HEIC or an AVIF with its true colours, shrunk to `longEdge` where that saves memory. */
export async function openHeif(
  path: string,
  facts: Metadata,
  longEdge: number,
): Promise<Sharp> {
  const isHeic = facts.compression === 'hevc';
  const profile = facts.icc ?? (await impliedProfile(path));
  // sharp decodes AVIF itself, and applies a profile that the file carries.
  if (!isHeic && (facts.icc || !profile)) return sharp(path);

  const image = isHeic
    ? sharp(
        await inWorker('decodeHeic', { path, page: facts.pagePrimary ?? 0 }),
        {
          raw: { width: facts.width, height: facts.height, channels: 4 },
        },
      )
    : sharp(path);
  if (!profile) return image;

  // sharp cannot be told which profile bare pixels are in, but it reads one from a PNG.
  const png = await image
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  // Joined on disk, beside the upload: copying this much in memory would hold up other requests.
  const tagged = `${path}.png`;
  await writeFile(tagged, withProfile(png, profile));
  return sharp(tagged);
}

/** Some phones name Display P3 by a number, which sharp does not report, in place of a profile. */
async function impliedProfile(path: string): Promise<Buffer | undefined> {
  const file = await readFile(path);
  const marker = 'colrnclx';
  const at = file.indexOf(marker);
  if (at < 0 || file.readUInt16BE(at + marker.length) !== P3_PRIMARIES)
    return undefined;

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
