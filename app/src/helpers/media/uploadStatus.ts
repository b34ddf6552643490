import { t } from 'i18next';

/** `draft`: its idea has not reached the server yet. */
export type UploadStatus =
  | { is: 'draft' | 'offline' | 'queued' }
  | { is: 'sending'; share: number }
  | { is: 'failed'; reason: string };

export function describeUpload(status: UploadStatus): string {
  if (status.is !== 'sending') return t(`media.upload.${status.is}`);
  return status.share < 1
    ? t('media.upload.sending', { percent: Math.floor(status.share * 100) })
    : t('media.upload.finishing');
}
