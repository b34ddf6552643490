import { t } from 'i18next';

/**
 * `held`: its form has not been sent. `draft`: its idea or comment has not reached the server yet.
 * `unusable`: it has failed, and always will.
 */
export type UploadStatus =
  | { is: 'held' | 'draft' | 'offline' | 'queued' }
  | { is: 'sending'; share: number }
  | { is: 'failed' | 'unusable'; reason: string };

export function describeUpload(status: UploadStatus): string {
  if (status.is !== 'sending') return t(`media.upload.${status.is}`);
  return status.share < 1
    ? t('media.upload.sending', { percent: Math.floor(status.share * 100) })
    : t('media.upload.finishing');
}
