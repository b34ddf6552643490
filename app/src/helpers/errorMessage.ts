import { t } from 'i18next';

/** The sentence to show for a failure: a string, or anything with a `message`. */
export function errorMessage(error: unknown): string {
  const message =
    typeof error === 'object' && error !== null && 'message' in error
      ? error.message
      : error;
  return typeof message === 'string' && message !== ''
    ? message
    : t('common.unknownError');
}
