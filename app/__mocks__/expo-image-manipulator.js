// Does the phone's work with sharp, so that sizes are real.
const { Buffer } = require('node:buffer');
const { randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { File, Paths } = require('expo-file-system');

const release = () => undefined;

function manipulate(source, { maxWidth, maxHeight } = {}) {
  const sharp = require('sharp');
  const open = ({ data, raw }) => sharp(Buffer.from(data), { raw });
  const changes = [];

  async function toPixels(image) {
    const { data, info } = await image
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return { data, raw: { width, height, channels } };
  }

  const load = () =>
    typeof source === 'string'
      ? toPixels(
          sharp(new File(source).path)
            .autoOrient()
            .resize(maxWidth, maxHeight, {
              fit: 'inside',
              withoutEnlargement: true,
            }),
        )
      : source;

  return {
    release,
    resize({ width, height }) {
      changes.push((image) => image.resize(width, height, { fit: 'fill' }));
      return this;
    },
    crop({ originX: left, originY: top, width, height }) {
      changes.push((image) => image.extract({ left, top, width, height }));
      return this;
    },
    async renderAsync() {
      let pixels = await load();
      for (const change of changes)
        pixels = await toPixels(change(open(pixels)));
      const { width, height } = pixels.raw;
      async function saveAsync({ compress, base64 }) {
        const { path, uri } = new File(Paths.cache, `${randomUUID()}.jpg`);
        await open(pixels)
          .jpeg({ quality: compress * 100 })
          .toFile(path);
        return { uri, base64: base64 && readFileSync(path, 'base64') };
      }
      return { ...pixels, width, height, release, saveAsync };
    },
  };
}

module.exports = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
