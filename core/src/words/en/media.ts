import type { InnerPhrase, WordInner } from '../entry.ts';

const ACCEPTED_MEDIA =
  'Send a JPEG, HEIC, PNG, WebP, AVIF or GIF photo, or an MP4, MOV or WebM video.';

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
  'unsupported_media.codec': ({ codec }: { codec: string }) =>
    `This server cannot convert a video made with ${codec}. Send one in H.264 (MP4).`,
  'unsupported_media.avatar': 'A profile photo cannot be a video.',
  'unsupported_media.noPicture': `This file has no picture. ${ACCEPTED_MEDIA}`,
  'unsupported_media.spliced':
    'This video has cuts or speed changes that only some players show. Export it as a new video and send that.',
  damaged_media: ({ kind }: { kind: 'photo' | 'video' }) =>
    `This ${kind} is damaged or incomplete, and cannot be read.`,
  bad_range: ({ size }: { size: number }) => `This file has ${size} bytes`,
  'storage_unavailable.full':
    'The server has no room for photos and videos just now. Try again later.',
  'storage_unavailable.unreachable':
    'The server cannot reach its photos and videos just now. Try again shortly.',
};
