// Does the phone's work with sharp, so that sizes are real.
const { Buffer } = require('node:buffer');
const { randomUUID } = require('node:crypto');
const { File, Paths } = require('expo-file-system');

const release = () => undefined;

function manipulate(source, { maxWidth, maxHeight } = {}) {
  const sharp = require('sharp');
  let image =
    typeof source === 'string'
      ? sharp(new File(source).path).autoOrient().resize(maxWidth, maxHeight, {
          fit: 'inside',
          withoutEnlargement: true,
        })
      : sharp(Buffer.from(source.data), { raw: source.raw });

  return {
    release,
    resize({ width, height }) {
      image = image.resize(width, height);
      return this;
    },
    async renderAsync() {
      const { data, info } = await image
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      const raw = { width, height, channels };
      async function saveAsync({ compress }) {
        const file = new File(Paths.cache, `${randomUUID()}.jpg`);
        await sharp(data, { raw })
          .jpeg({ quality: compress * 100 })
          .toFile(file.path);
        return { uri: file.uri, width, height };
      }
      return { data, raw, width, height, release, saveAsync };
    },
  };
}

module.exports = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
