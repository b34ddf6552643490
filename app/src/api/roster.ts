import type {
  DeactivationsBody,
  PeopleCount,
  Roster,
  RosterMapping,
} from '@frontline/core';
import { baseApi, type ApiThunk } from './baseApi';
import { sendFile, type FileTransfer } from './sendFile';

export type RosterSource = Pick<FileTransfer, 'file'> & {
  mapping: RosterMapping;
};

/** Each request ends well within its time limit, and moves the progress bar. */
const ROWS_A_REQUEST = 1000;
/** These take longer the more people they reach. */
const BULK_TIMEOUT_MS = 120_000;

function sendRoster(
  { file, mapping }: RosterSource,
  fields: Record<string, string>,
): ApiThunk<Roster> {
  return sendFile({
    method: 'POST',
    url: '/admin/roster',
    file,
    fields: { ...fields, mapping: JSON.stringify(mapping) },
  });
}

export function previewRoster(source: RosterSource): ApiThunk<Roster> {
  return sendRoster(source, { preview: 'true' });
}

/** Loads the rows of a preview in parts. Doing it again is harmless, and finishes a load that broke off. */
export function loadRoster(
  source: RosterSource,
  preview: Roster,
  onProgress: (rowsDone: number) => void,
): ApiThunk<Roster> {
  return async (dispatch) => {
    const lines = preview.items.map(({ line }) => line);
    const counts = { created: 0, updated: 0, unchanged: 0, skipped: 0 };
    let loaded: Roster = { ...preview, ...counts, items: [] };
    try {
      for (let done = 0; done < lines.length; done += ROWS_A_REQUEST) {
        onProgress(done);
        const part = lines.slice(done, done + ROWS_A_REQUEST);
        const reply = await dispatch(
          sendRoster(source, {
            fromLine: String(part[0]),
            toLine: String(part.at(-1)),
          }),
        );
        for (const { outcome } of reply.items) counts[outcome] += 1;
        const items = [...loaded.items, ...reply.items];
        loaded = { ...loaded, ...counts, items, missing: reply.missing };
      }
      return loaded;
    } finally {
      dispatch(baseApi.util.invalidateTags(['People', 'Teams', 'Me']));
    }
  };
}

export const {
  useGetUninvitedQuery,
  useInviteUninvitedMutation,
  useDeactivatePeopleMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getUninvited: build.query<PeopleCount, void>({
      query: () => '/admin/roster/invitations',
      providesTags: ['People'],
    }),
    inviteUninvited: build.mutation<PeopleCount, void>({
      query: () => ({
        method: 'POST',
        url: '/admin/roster/invitations',
        timeout: BULK_TIMEOUT_MS,
      }),
      invalidatesTags: ['People'],
    }),
    deactivatePeople: build.mutation<PeopleCount, DeactivationsBody>({
      query: (data) => ({
        method: 'POST',
        url: '/admin/roster/deactivations',
        data,
        timeout: BULK_TIMEOUT_MS,
      }),
      invalidatesTags: ['People', 'Teams'],
    }),
  }),
});
