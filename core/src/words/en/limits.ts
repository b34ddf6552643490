import { grouped } from './format.ts';

/** Refusals that keep one request or one person from crowding out the rest, and late requests from undoing a removal. */
export const limits = {
  'too_many_requests.person': ({ seconds }: { seconds: number }) =>
    `You have sent too many requests. Try again in ${seconds} s.`,
  'too_many_requests.uploads': ({ limit }: { limit: number }) =>
    `You can send at most ${limit} files at once. Try again when one has arrived.`,
  too_many_drafts: ({ limit }: { limit: number }) =>
    `You can keep at most ${limit} drafts. Submit or discard one first.`,
  drafts_full: ({ megabytes }: { megabytes: number }) =>
    `The photos and videos on your drafts can take ${megabytes} MB in all. Submit or discard a draft, then try again.`,
  uploads_exceeded: ({ megabytes }: { megabytes: number }) =>
    `You can attach ${grouped(megabytes)} MB of photos and videos in 24 hours. Try again later.`,
  removed: 'This was removed, so it cannot be added again',
};
