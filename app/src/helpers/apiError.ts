import type { Unmet } from '@frontline/core';
import { t } from 'i18next';

/** Why a request failed. `status` is 0 when no reply came, and `message` is fit to show. */
export type ApiError = {
  status: number;
  code: string;
  message: string;
  unmet: Unmet[];
};

function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'unmet' in error
  );
}

/** Reads whatever a query, a mutation or a `catch` hands over. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error)
    ? error
    : { status: 0, code: 'failed', message: t('sync.failed'), unmet: [] };
}

/** Whether the same request may succeed later, as opposed to having been refused. */
export function isTemporary({ status }: ApiError): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}
