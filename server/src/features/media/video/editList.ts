import { open, type FileHandle } from 'node:fs/promises';

/** What an MP4 or QuickTime file says about playing it, beyond what mediabunny reads. */
export interface PlayPlan {
  /** The second at which playing stops, for a clip that was trimmed without re-encoding. */
  end?: number;
  /** It leaves out parts of its middle or changes speed, which a copy cannot reproduce. */
  isSpliced: boolean;
  isCutShort: boolean;
}

interface Box {
  type: string;
  /** Where its content starts and ends. */
  start: number;
  end: number;
}

interface Edit {
  seconds: number;
  /** Where in the track's media it starts. Negative for a pause. */
  from: number;
  rate: number;
}

/** Recorders write a new edit for a dropped frame or two. That is no cut. */
const SEAM_SECONDS = 0.25;
const MAX_FIELD_BYTES = 65_536;
/** A minute's recording in the smallest fragments has a quarter of this. A file of empty boxes has millions. */
const MAX_HEADERS_READ = 50_000;

interface BoxFile {
  handle: FileHandle;
  headersLeft: number;
}

/** mediabunny honours where a trimmed clip starts but not where it ends, so we read that here. */
export async function readPlayPlan(path: string): Promise<PlayPlan> {
  await using handle = await open(path);
  const file = { handle, headersLeft: MAX_HEADERS_READ };
  const whole = { type: '', start: 0, end: (await handle.stat()).size };
  const [movie] = await find(file, whole, 'moov');
  // A fragmented file is a recording as it came: it has no trim, and may end anywhere.
  if (!movie || (await find(file, movie, 'mvex')).length > 0) {
    return { isSpliced: false, isCutShort: false };
  }

  const tracks = await editsOfTracks(file, movie);
  const ends = tracks.map((edits) =>
    edits.reduce((sum, edit) => sum + edit.seconds, 0),
  );
  const media = await find(file, whole, 'mdat');
  return {
    end:
      ends.length > 0 && ends.every((end) => end > 0)
        ? Math.max(...ends)
        : undefined,
    isSpliced: tracks.some(isSpliced),
    isCutShort: media.some((box) => box.end > whole.end),
  };
}

function isSpliced(edits: Edit[]): boolean {
  const played = edits.filter((edit) => edit.from >= 0);
  return played.some((edit, index) => {
    const before = played[index - 1];
    const jump = before ? edit.from - (before.from + before.seconds) : 0;
    return edit.rate !== 1 || Math.abs(jump) > SEAM_SECONDS;
  });
}

/** The edits of each picture and sound track. */
async function editsOfTracks(file: BoxFile, movie: Box): Promise<Edit[][]> {
  const movieScale = timescale(await content(file, movie, 'mvhd'));
  const tracks: Edit[][] = [];
  for (const track of await find(file, movie, 'trak')) {
    const handler = await content(file, track, 'mdia', 'hdlr');
    if (!['vide', 'soun'].includes(handler.toString('latin1', 8, 12))) continue;
    const mediaScale = timescale(await content(file, track, 'mdia', 'mdhd'));
    const list = await content(file, track, 'edts', 'elst');

    const width = list[0] === 1 ? 8 : 4;
    const number = (at: number): number =>
      width === 8 ? Number(list.readBigInt64BE(at)) : list.readInt32BE(at);
    const edits: Edit[] = [];
    for (let at = 8; at + 2 * width + 4 <= list.length; at += 2 * width + 4) {
      edits.push({
        seconds: number(at) / movieScale,
        from: number(at + width) / mediaScale,
        rate: list.readInt32BE(at + 2 * width) / 0x10000,
      });
    }
    tracks.push(edits);
  }
  return tracks;
}

/** Ticks per second, from a movie header or a media header. */
function timescale(header: Buffer): number {
  return header.readUInt32BE(header[0] === 1 ? 20 : 12);
}

/** The bytes of the first box at a path, or none. */
async function content(
  file: BoxFile,
  parent: Box,
  ...path: string[]
): Promise<Buffer> {
  let box: Box | undefined = parent;
  for (const type of path) box &&= (await find(file, box, type))[0];
  if (!box) return Buffer.alloc(0);
  const length = Math.min(box.end - box.start, MAX_FIELD_BYTES);
  return (await file.handle.read(Buffer.alloc(length), 0, length, box.start))
    .buffer;
}

async function find(
  file: BoxFile,
  parent: Box,
  wanted: string,
): Promise<Box[]> {
  const found: Box[] = [];
  const header = Buffer.alloc(16);
  for (let at = parent.start; at + 8 <= parent.end;) {
    if (--file.headersLeft < 0) throw new RangeError('Too many boxes');
    const { bytesRead } = await file.handle.read(header, 0, header.length, at);
    const stated = header.readUInt32BE(0);
    const headerBytes = stated === 1 ? 16 : 8;
    const size =
      stated === 1
        ? Number(header.readBigUInt64BE(8))
        : stated || parent.end - at;
    if (bytesRead < headerBytes || size < headerBytes) break;
    const type = header.toString('latin1', 4, 8);
    if (type === wanted)
      found.push({ type, start: at + headerBytes, end: at + size });
    at += size;
  }
  return found;
}
