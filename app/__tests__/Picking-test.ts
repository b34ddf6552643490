import { MEDIA_LIMITS } from '@frontline/core';
import { ffmpeg, padded, sampleVideo } from '../../server/test/sampleMedia.ts';
import { prepareMedia } from '../src/helpers/device/media/prepare';
import '../src/i18n';
import { cachedFile, wipePhone } from './support/phoneFiles';

afterEach(wipePhone);

const pick = (bytes: Buffer) =>
  prepareMedia({ kind: 'video', uri: cachedFile(bytes), mimeType: '' });

test.each([
  ['avi', '-c:v mjpeg'],
  ['m2ts', '-c:v libx264 -preset ultrafast -output_ts_offset 95400'],
  ['mpg', '-c:v mpeg2video -f vob'],
  ['wmv', '-c:v wmv2'],
])(
  'offers the first minute of a long %s, which the device cannot measure',
  async (ending, options) => {
    const clip = await ffmpeg(
      `-f lavfi -i testsrc=s=32x32:r=5:d=75 -pix_fmt yuv420p -strict -1 ${options}`,
      `clip.${ending}`,
    );
    const prepared = await pick(clip);
    expect(prepared).toMatchObject({ media: { trim: { start: 0, end: 60 } } });
    const seconds = 'media' in prepared ? prepared.media.durationSeconds : 0;
    expect(Math.abs((seconds ?? 0) - 75)).toBeLessThan(2);
  },
);

test('says what to do with a clip that is too large to be sent for trimming', async () => {
  const clip = padded(await sampleVideo(), MEDIA_LIMITS.videoBytes + 1);
  expect(await pick(clip)).toEqual({
    refusal: expect.stringMatching(/at most 100 MB.*Shorten it/),
  });
});
