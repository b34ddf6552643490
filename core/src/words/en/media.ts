import type { InnerPhrase, WordInner } from '../entry.ts';
import { MEDIA_KIND_NAMES } from './mediaLimits.ts';

const ACCEPTED_MEDIA =
  'Send a JPEG, HEIC, PNG, WebP, AVIF, GIF, TIFF or BMP photo, a video, or a voice note.';

/** Refusals about photos, videos and voice notes. */
export const media = {
  'id_taken.upload': 'This id belongs to another upload',
  'forbidden.addMedia':
    'Only the people on this idea can add photos and videos',
  'forbidden.addToParent':
    'Only the person who wrote this can add photos and videos to it',
  'not_found.parent': 'What this file belongs to was not found',
  'not_found.upload': 'This upload was not found',
  'step_full.parent': ({ limit }: { limit: number }) =>
    `This can have at most ${limit} photos, videos and voice notes. Remove one first.`,
  'forbidden.changeParentMedia': 'Only the person who added this can change it',
  step_not_reached: 'This idea has not reached that step yet',
  reason_required: 'Give a reason for removing this',
  media_confirmed:
    'Verifiers have confirmed this, so it stays as it is. An admin can remove it.',
  'forbidden.changeMedia':
    'Only the people on this idea can change its photos and videos',
  'invalid_input.notMultipart': 'Send the file as multipart/form-data',
  'invalid_input.brokenUpload':
    'The upload was broken off, or is not a form with one file',
  'invalid_input.noFile': 'The form has no field named file',
  link_expired: 'This link has expired or is not complete. Reload the idea.',
  'invalid_input.uploadFields': (
    { faults }: { faults: { code: string; phrase: InnerPhrase }[] },
    word: WordInner,
  ) => faults.map(({ code, phrase }) => `${code}: ${word(phrase)}`).join('. '),
  step_full: ({ limit }: { limit: number }) =>
    `A step can have at most ${limit} photos, videos and voice notes. Remove one first.`,
  empty_file: 'This file is empty.',
  'unsupported_media.format': ({ format }: { format: string | undefined }) =>
    `${format ? `${format} files cannot be attached` : 'This file is not a photo or a video'}. ${ACCEPTED_MEDIA}`,
  'unsupported_media.unknownCodec':
    'This was recorded in a format that the server cannot read. Export it as an MP4 and send that.',
  'unsupported_media.needsFfmpeg':
    'This file must be converted or cut, and the server has no ffmpeg to do that. Send a JPEG, or a whole MP4 video, or ask whoever runs the server to install ffmpeg.',
  'unsupported_media.avatar': 'A profile photo cannot be a video.',
  damaged_media: ({ kind }: { kind: keyof typeof MEDIA_KIND_NAMES }) =>
    `This ${MEDIA_KIND_NAMES[kind]} is damaged or incomplete, and cannot be read.`,
  'media_limit.nothingKept': 'The part to keep is empty, or lies past the end.',
  'media_limit.heic': ({ megapixels }: { megapixels: number }) =>
    `This HEIC photo has ${megapixels} megapixels, which is more than the server can open. Send it as a JPEG, or set the camera to 24 megapixels or fewer.`,
  'media_limit.photoWork': ({ megapixels }: { megapixels: number }) =>
    `This photo has ${megapixels} megapixels, which is more than the server can open in its format. Make it smaller and send it again.`,
  'media_limit.animation': ({ frames }: { frames: number }) =>
    `This animation has ${frames} frames, which is too many at its size. Send a shorter one, or a video.`,
  'media_limit.videoFrame':
    'This video’s picture is too large to convert. Record or export it at 4K or less.',
  'media_limit.videoWork':
    'This video has too much detail to convert. Keep a shorter part, or record at 4K and 30 frames a second or less.',
  'invalid_input.uploadTarget':
    'Upload-Metadata must name an ideaId and a step, or else one commentId, voteId or checkId',
  'invalid_input.uploadPieces':
    'This upload came in too many pieces. Delete it and send it in larger ones.',
  'too_many_requests.unfinishedUploads': ({ limit }: { limit: number }) =>
    `You have ${limit} unfinished uploads. Let them finish, or remove some.`,
  bad_range: ({ size }: { size: number }) => `This file has ${size} bytes`,
  'storage_unavailable.full':
    'The server has no room for photos and videos just now. Try again later.',
  'storage_unavailable.unreachable':
    'The server cannot reach its photos and videos just now. Try again shortly.',
};
