import type { Insertable } from 'kysely';
import { stat } from 'node:fs/promises';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { findFfmpeg } from './video/ffmpeg.ts';
import type { Keep } from './files.ts';
import { identify } from './identify.ts';
import { preparePhoto } from './photo/preparePhoto.ts';
import type { Upload } from './receiveUpload.ts';
import { prepareVideo, type Trim } from './video/prepareVideo.ts';
import { isHeavy } from './video/products.ts';

type FileColumns = Omit<
  Insertable<Tables['media']>,
  'orgId' | 'id' | 'ideaId' | 'step' | 'uploadedBy' | 'createdAt'
>;

/** Makes and stores what is served of an upload, and gives the columns that describe it. */
export async function storeFile(
  { services, caller }: CallerScope,
  upload: Upload,
  trim: Trim,
  keep: Keep,
): Promise<FileColumns> {
  const file = await identify(upload, caller.id);
  const ffmpeg = await findFfmpeg(services.config.ffmpeg);
  if (file.kind === 'photo') {
    const { picture, extension, small, thumbnail, ...facts } =
      await preparePhoto(file, ffmpeg);
    return {
      ...facts,
      kind: 'photo',
      sizeBytes: picture.length,
      fileKey: await keep(picture, extension),
      smallKey: small && (await keep(small, 'jpg')),
      thumbnailKey: await keep(thumbnail, 'webp'),
    };
  }

  const { path, extension, ...facts } = await prepareVideo(file, trim, ffmpeg);
  const { size: sizeBytes } = await stat(path);
  return {
    ...facts,
    sizeBytes,
    fileKey: await keep(path, extension),
    needsCopy: facts.mimeType !== null,
    needsSmall: isHeavy({ ...facts, sizeBytes }),
  };
}
