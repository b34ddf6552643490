import sharp from 'sharp';

/** A JPEG of noise, which does not shrink much when the server encodes it again. */
export function samplePhoto(width = 640): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const height = Math.round(width * 0.75);
  return sharp({
    create: { width, height, channels: 3, background: 'grey', noise },
  })
    .jpeg()
    .toBuffer();
}
