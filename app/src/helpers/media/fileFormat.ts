import type { CameraMode } from './localMedia';

/** How much of a file's start `formatOf` needs. */
export const OPENING_BYTES = 65_536;

export type FileFormat = {
  kind: CameraMode;
  /** Every device decodes it, so one that fails is damaged. */
  isUniversal?: boolean;
  /** MP4 or QuickTime. */
  hasBoxes?: boolean;
};

// Each is matched against the file's first bytes, read as Latin-1.
const FORMATS: [RegExp, FileFormat][] = [
  [
    /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s,
    { kind: 'photo', isUniversal: true },
  ],
  // HEIC and AVIF; then TIFF, BMP, JPEG 2000 and Netpbm.
  [/^.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1|avi[fs])/s, { kind: 'photo' }],
  [/^(II[*+]\0|MM\0[*+]|BM.{4}\0{4}|.{4}jP {2}|P[1-7]\s)/s, { kind: 'photo' }],
  [/^.{4}(ftyp|moov|mdat|wide|free|skip)/s, { kind: 'video', hasBoxes: true }],
  // WebM and Matroska, AVI, WMV, FLV, Dahua's recorders, Ogg and MXF.
  [
    /^(.E\xdf\xa3|RIFF.{4}AVI|0&\xb2u|FLV|DHAV|OggS|.{2}\+4)/s,
    { kind: 'video' },
  ],
  // MPEG's transport stream, with a camcorder's four more bytes or without; its program stream and bare H.264; DV.
  [
    /^((G.{187}){3}|(.{4}G.{187}){3}|\0{2,3}\x01|.{3}[?\xbf].{76}\?)/s,
    { kind: 'video' },
  ],
];

export const asLatin1 = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

/** What a file is by its content, whatever its name says. Null for what is neither a photo nor a video. */
export function formatOf(opening: string): FileFormat | null {
  return FORMATS.find(([signature]) => signature.test(opening))?.[1] ?? null;
}

const PQ = 16;
const HLG = 18;

/** An HDR picture names one of two transfer curves: HEIF in `colr`, and PNG in `cICP`. */
function isHdr(opening: string): boolean {
  const curves = opening.matchAll(/(?:colrnclx.{3}|cICP.)(.)/gs);
  return [...curves].some(([, curve]) =>
    [PQ, HLG].includes(curve?.charCodeAt(0) ?? 0),
  );
}

/**
 * A JPEG made on the device would lose an animation's movement, and flatten HDR as the server does
 * not. An AVIF need not say that it is HDR, and is small already.
 */
export function suffersAsJpeg(opening: string): boolean {
  return (
    /^(GIF8|.{4}ftypavi|RIFF.{4}WEBPVP8X.*ANIM|\x89PNG.*acTL)/s.test(opening) ||
    isHdr(opening)
  );
}

export const isPng = (opening: string): boolean =>
  opening.startsWith('\x89PNG');
