import { expect, test } from 'vitest';
import { MEDIA_LIMITS, whyMediaIsRefused } from './media.ts';

const { photoBytes, videoBytes, pixels } = MEDIA_LIMITS;

test.each([
  [{ kind: 'photo', sizeBytes: photoBytes, pixels }, null],
  [{ kind: 'video', sizeBytes: videoBytes, durationSeconds: 60.49 }, null],
  [{ kind: 'video', sizeBytes: null, durationSeconds: null }, null],
  [
    { kind: 'photo', sizeBytes: 10_485_761 },
    'A photo can be at most 10 MB. This one is 10.1 MB.',
  ],
  [
    { kind: 'video', sizeBytes: 104_857_601, durationSeconds: 5 },
    'A video can be at most 100 MB. This one is 100.1 MB.',
  ],
  [
    { kind: 'video', sizeBytes: 1, durationSeconds: 60.5 },
    'A video can be at most 60 s long. This one is 61 s.',
  ],
  [
    { kind: 'photo', pixels: pixels + 1 },
    'A photo can have at most 65 megapixels. This one has 65.1.',
  ],
] as const)('%j gives %s', (facts, reason) => {
  expect(whyMediaIsRefused(facts)).toBe(reason);
});
