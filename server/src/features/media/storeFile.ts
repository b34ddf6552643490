import type { Insertable } from 'kysely';
import { stat } from 'node:fs/promises';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerScope } from '../../platform/scope.ts';
import type { Keep } from './files.ts';
import { identify } from './identify.ts';
import { preparePhoto } from './photo/preparePhoto.ts';
import type { Upload } from './receiveUpload.ts';
import { findFfmpeg } from './video/ffmpeg.ts';
import { prepareVideo } from './video/prepareVideo.ts';

type FileColumns = Omit<
  Insertable<Tables['media']>,
  'orgId' | 'id' | 'ideaId' | 'step' | 'uploadedBy' | 'createdAt'
>;

export async function storeFile(
  { services }: CallerScope,
  upload: Upload,
  _trim: object,
  keep: Keep,
): Promise<FileColumns> {
  const kind = await identify(upload);
  if (kind === 'photo') {
    const { picture, extension, thumbnail, ...facts } = await preparePhoto(
      upload.path,
    );
    return {
      ...facts,
      kind,
      sizeBytes: picture.length,
      fileKey: await keep(picture, extension),
      thumbnailKey: await keep(thumbnail, 'webp'),
    };
  }

  const ffmpeg = await findFfmpeg(services.config.ffmpeg);
  const { path, extension, playsEverywhere, ...facts } = await prepareVideo(
    upload.path,
    ffmpeg,
  );
  return {
    ...facts,
    kind,
    sizeBytes: (await stat(path)).size,
    fileKey: await keep(path, extension),
    needsCopy: !playsEverywhere,
  };
}
