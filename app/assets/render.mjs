// Redraws the app's pictures from mark.svg: node app/assets/render.mjs
import { join } from 'node:path';
import sharp from 'sharp';

const brand = '#2819B3';
const clear = '#00000000';

const pictures = [
  { name: 'icon.png', size: 1024, margin: 160, background: brand },
  // Android masks all but the middle of an adaptive icon.
  { name: 'adaptive-icon.png', size: 1024, margin: 270, background: clear },
  { name: 'splash.png', size: 512, margin: 64, background: clear },
  { name: 'favicon.png', size: 96, margin: 6, background: brand },
  { name: '../public/icon-180.png', size: 180, margin: 28, background: brand },
  // A launcher may mask these two to a circle of four fifths of their side.
  { name: '../public/icon-192.png', size: 192, margin: 38, background: brand },
  { name: '../public/icon-512.png', size: 512, margin: 100, background: brand },
];

for (const { name, size, margin, background } of pictures) {
  const mark = await sharp(join(import.meta.dirname, 'mark.svg'))
    .resize(size - 2 * margin)
    .toBuffer();
  await sharp({
    create: { width: size, height: size, channels: 4, background },
  })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(join(import.meta.dirname, name));
}
