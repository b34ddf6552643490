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
  control?: AbortController;
  onProgress?: (share: number) => void;
};

type FileRequest = FileTransfer & {
  method: 'POST' | 'PUT';
  url: string;
  fields?: Record<string, string>;
};

function stalled(seconds: number): ApiError {
  const message = t('media.upload.stalled', { seconds });
  return { status: 0, code: 'timeout', message, unmet: [] };
}

/** Sends a file as multipart. It times out only when no bytes move. */
export function sendFile<Reply>({
  fields = {},
  file,
  control = new AbortController(),
  onProgress,
  ...target
}: FileRequest): ApiThunk<Reply> {
  return async (dispatch) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let timeout: ApiError | undefined;
    let sentBytes = 0;
    let isOver = false;

    function abortAfter(seconds: number) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        timeout = stalled(seconds);
        control.abort();
      }, seconds * 1000);
    }

    // The fields go first, so that the server can refuse before it has read the file.
    const data = new FormData();
    for (const [name, text] of Object.entries(fields)) data.append(name, text);
    appendFile(data, file.uri, file.mimeType);

    abortAfter(STALL_SECONDS);
    try {
      return await dispatch(
        request<Reply>({
          ...target,
          data,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: 0,
          signal: control.signal,
          onUploadProgress({ loaded, progress = 0 }) {
            if (isOver || control.signal.aborted || loaded <= sentBytes) return;
            sentBytes = loaded;
            abortAfter(progress < 1 ? STALL_SECONDS : REPLY_SECONDS);
            onProgress?.(progress);
          },
        }),
      );
    } catch (error) {
      throw timeout ?? toApiError(error);
    } finally {
      isOver = true;
      clearTimeout(timer);
    }
  };
}
