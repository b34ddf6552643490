import type { AxiosRequestConfig } from 'axios';
import { t } from 'i18next';
import { toApiError, type ApiError } from '../helpers/apiError';
import { appendFile } from '../helpers/device/media/files';
import type { ApiThunk } from './baseApi';
import { request } from './client';

const STALL_SECONDS = 15;
/** After the last byte nothing moves while the network drains and the server reads the file. */
const REPLY_SECONDS = 60;

export type FileTransfer = {
  file: { uri: string; mimeType: string };
  /** Aborting it cancels the upload. */
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
};

type FileRequest = FileTransfer & {
  method: 'POST' | 'PUT';
  url: string;
  fields?: Record<string, string>;
};

type Watch = {
  signal?: AbortSignal;
  /** The server has every byte already, and may be converting them. */
  awaitsReply?: boolean;
  onSent?: (bytes: number, share: number) => void;
};

function stalled(seconds: number): ApiError {
  const message = t('media.upload.stalled', { seconds });
  return { status: 0, code: 'timeout', message, unmet: [] };
}

/** A request that may take any time, and times out only when no bytes move. */
export function requestWhileMoving<Reply>(
  config: AxiosRequestConfig,
  { signal, awaitsReply = false, onSent }: Watch,
): ApiThunk<Reply> {
  return async (dispatch) => {
    const control = new AbortController();
    const cancel = () => control.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let timeout: ApiError | undefined;
    let sentBytes = 0;
    let isOver = false;

    function abortAfter(seconds: number) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        timeout = stalled(seconds);
        cancel();
      }, seconds * 1000);
    }

    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    abortAfter(awaitsReply ? REPLY_SECONDS : STALL_SECONDS);
    try {
      return await dispatch(
        request<Reply>({
          ...config,
          timeout: 0,
          signal: control.signal,
          onUploadProgress({ loaded, progress = 0 }) {
            if (isOver || control.signal.aborted || loaded <= sentBytes) return;
            sentBytes = loaded;
            abortAfter(progress < 1 ? STALL_SECONDS : REPLY_SECONDS);
            onSent?.(loaded, progress);
          },
        }),
      );
    } catch (error) {
      throw timeout ?? toApiError(error);
    } finally {
      isOver = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }
  };
}

/** Sends a file whole, as multipart. An iPhone builds that in memory, so it is for small files. */
export function sendFile<Reply>({
  fields = {},
  file,
  signal,
  onProgress,
  ...target
}: FileRequest): ApiThunk<Reply> {
  // The fields go first, so that the server can refuse before it has read the file.
  const data = new FormData();
  for (const [name, text] of Object.entries(fields)) data.append(name, text);
  appendFile(data, file.uri, file.mimeType);

  return requestWhileMoving(
    { ...target, data, headers: { 'Content-Type': 'multipart/form-data' } },
    { signal, onSent: (_bytes, share) => onProgress?.(share) },
  );
}
