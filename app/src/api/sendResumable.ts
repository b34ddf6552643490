import type { DetailedError } from 'tus-js-client';
import { toApiError, type ApiError } from '../helpers/apiError';
import { sizeOf, sliceOf } from '../helpers/device/media/files';
import type { ApiThunk } from './baseApi';
import type { FileTransfer } from './sendFile';
import { loadTus } from './tusChunk';
import { tusRequests } from './tusRequests';

/** The most that is in memory at once. Smaller ones would use up a person's writes on a good link. */
export const CHUNK_BYTES = 1_048_576;
/** A drop can cost a whole chunk, so they are small once there has been one. */
const CHUNK_BYTES_AFTER_DROP = 196_608;
/** tus starts them again whenever bytes have got through. */
const RETRY_DELAYS_MS = [0, 500, 1500];

type Resumable = FileTransfer & {
  id: string;
  metadata: Record<string, string>;
};

const causeOf = (error: Error | DetailedError): ApiError =>
  toApiError('causingError' in error ? error.causingError : undefined);

/** A dropped link, an upload that another request has moved or still holds, or one whose parts the server has lost. */
function isWorthAskingAgain(error: DetailedError): boolean {
  const { status } = causeOf(error);
  if (status === 404) return error.originalRequest.getMethod() === 'PATCH';
  return status === 0 || status === 409 || status === 423;
}

/**
 * Sends a file by tus, from wherever the server has it. Its address follows from its id, so nothing
 * is stored to resume it. Gives the body of the last reply, which is empty if an earlier one was lost.
 */
export function sendResumable({
  id,
  metadata,
  file: { uri },
  signal,
  onProgress,
}: Resumable): ApiThunk<string> {
  return async (dispatch, getState) => {
    const Upload = await loadTus();
    const endpoint = `${getState().session.server}/uploads`;
    const size = sizeOf(uri);
    let share = 0;

    return new Promise((resolve, reject) => {
      const upload = new Upload(new Blob(), {
        endpoint,
        uploadUrl: `${endpoint}/${id}`,
        metadata,
        headers: { Prefer: 'return=representation' },
        chunkSize: CHUNK_BYTES,
        retryDelays: RETRY_DELAYS_MS,
        storeFingerprintForResuming: false,
        fingerprint: async () => id,
        httpStack: tusRequests({
          dispatch,
          signal,
          hasSentAll: () => share === 1,
        }),
        // tus's own reader would load the whole file on a phone.
        fileReader: {
          openFile: async () => ({
            size,
            slice: async (start, end) => ({
              value: await sliceOf(uri, start, end),
              done: false,
            }),
            close: () => undefined,
          }),
        },
        onAfterResponse(request, response) {
          if (request.getMethod() === 'HEAD' && response.getStatus() < 300)
            upload.options.chunkSize = CHUNK_BYTES_AFTER_DROP;
        },
        onShouldRetry: isWorthAskingAgain,
        onProgress(sent) {
          share = sent / size;
          if (!signal?.aborted) onProgress?.(share);
        },
        onSuccess: ({ lastResponse }) => resolve(lastResponse.getBody()),
        onError: (error) => reject(causeOf(error)),
      });

      function stop() {
        void upload.abort();
        reject(toApiError(undefined));
      }
      signal?.addEventListener('abort', stop);
      if (signal?.aborted) stop();
      else upload.start();
    });
  };
}
