import type { Avatar } from '@frontline/core';
import { refusal } from '../../../platform/http/errors.ts';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { findFfmpeg } from '../../media/video/ffmpeg.ts';
import { discardFiles, withNewFiles } from '../../media/files.ts';
import { identify } from '../../media/identify.ts';
import { prepareAvatar } from '../../media/photo/preparePhoto.ts';
import type { Upload } from '../../media/receiveUpload.ts';

export async function setAvatar(
  scope: CallerScope,
  upload: Upload,
): Promise<Avatar> {
  const file = await identify(upload, scope.caller.id);
  if (!file.kind)
    throw refusal('unsupported_media.format', { format: undefined });
  if (file.kind !== 'photo') throw refusal('unsupported_media.avatar');
  const ffmpeg = await findFfmpeg(scope.services.config.ffmpeg);
  const picture = await prepareAvatar(file, ffmpeg);
  return withNewFiles(scope, async (keep) =>
    replaceAvatar(scope, await keep(picture, 'jpg')),
  );
}

/** Points the caller's profile at a stored file, or at none, and deletes the one before. */
export async function replaceAvatar(
  scope: CallerScope,
  avatarKey: string | null,
): Promise<Avatar> {
  const { orgId, caller, services } = scope;
  const before = await transact(scope, async (tx) => {
    const user = await tx.db
      .selectFrom('users')
      .select('avatarKey')
      .where('orgId', '=', orgId)
      .where('id', '=', caller.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    await tx.db
      .updateTable('users')
      .set({ avatarKey })
      .where('orgId', '=', orgId)
      .where('id', '=', caller.id)
      .execute();
    tx.publish({ type: 'peopleChanged' }, [caller.id]);
    return user.avatarKey;
  });
  await discardFiles(services, [before]);
  return { avatarUrl: avatarKey && services.links.urlFor(avatarKey) };
}
