import { errorSchema } from '@frontline/core';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import {
  create,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { t } from 'i18next';
import { toApiError, type ApiError } from '../helpers/apiError';
import type { DeviceState } from '../reducers';
import { connectionCheckRequested } from '../reducers/connection.reducer';
import { sessionEnded } from '../reducers/session.reducer';
import { currentLanguage } from '../i18n/language';

declare module 'axios' {
  interface AxiosRequestConfig {
    token?: string | null;
  }
}

const TIMEOUT_MS = 15_000;

function noReplyError(code: 'unreachable' | 'timeout'): ApiError {
  return { status: 0, code, message: t(`sync.${code}`), unmet: [] };
}

function fromAxiosError(error: unknown): ApiError {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return toApiError(undefined);
  }
  if (!error.response?.status) {
    return noReplyError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  }
  const { status, data } = error.response;
  const refusal = errorSchema.safeParse(data).data;
  return { ...toApiError(undefined), ...refusal, status };
}

/** A guest Wi-Fi's login page answers 200 to anything, which must not count as success. */
function isCaptivePortalPage({ headers }: AxiosResponse): boolean {
  return String(headers['content-type']).startsWith('text/html');
}

/** The one HTTP client. It rejects with an `ApiError`. */
export const client = create({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

client.interceptors.request.use((config) => {
  config.headers['Accept-Language'] = currentLanguage();
  if (config.token) config.headers.Authorization = `Bearer ${config.token}`;
  // On a phone, axios would label an empty body as a form, which the server refuses.
  if (config.data === undefined) config.headers.setContentType(false);
  return config;
});

client.interceptors.response.use(
  (response) =>
    isCaptivePortalPage(response)
      ? Promise.reject(noReplyError('unreachable'))
      : response,
  (error: unknown) => Promise.reject(fromAxiosError(error)),
);

/** Sends a request as whoever is signed in: `await dispatch(request({ url }))`. */
export function request<Reply>(
  config: AxiosRequestConfig,
): ThunkAction<Promise<Reply>, DeviceState, unknown, UnknownAction> {
  return async (dispatch, getState) => {
    const { server, token } = getState().session;
    if (server === null) throw noReplyError('unreachable');

    const outcome = await client<Reply>({ ...config, baseURL: server, token })
      .then(({ data }) => ({ data }))
      .catch((error: unknown) => ({ error: toApiError(error) }));

    // The session changed during the request, so the reply must not reach the next person.
    if (getState().session.token !== token) throw toApiError(undefined);

    if ('data' in outcome) {
      if (!getState().connection.online) dispatch(connectionCheckRequested());
      return outcome.data;
    }

    const { status, code, message } = outcome.error;
    if (token !== null && status === 401) {
      dispatch(sessionEnded({ notice: t('sync.sessionExpired') }));
    } else if (token !== null && status === 403 && code === 'deactivated') {
      dispatch(sessionEnded({ notice: message }));
    } else if (status === 0 || status >= 502) {
      dispatch(connectionCheckRequested());
    }
    throw outcome.error;
  };
}
