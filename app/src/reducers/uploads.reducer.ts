import {
  CYCLE_STEPS,
  mediaParentSchema,
  type MediaParent,
} from '@frontline/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { successorOf } from './draftRules';
import { outboxActions } from './outbox.reducer';

/** Stored on devices, beside a file of the same id. Later releases must go on reading it. */
export const storedUpload = z.object({
  /** Becomes the id of the media, so that a second try makes no second copy. */
  id: z.string(),
  ideaId: z.string(),
  /** It has exactly one of `step`, `parent` and `form`. */
  step: z.enum(CYCLE_STEPS).optional(),
  /** The idea's attempt when it was added to that step. */
  round: z.number().optional(),
  parent: mediaParentSchema.optional(),
  /** The form that holds it until its parent has been made. */
  form: z.string().optional(),
  kind: z.enum(['photo', 'video', 'audio']),
  mimeType: z.string(),
  durationSeconds: z.number().nullable(),
  trim: z.object({ start: z.number(), end: z.number() }).optional(),
  /** What it was called when it was picked. */
  name: z.string().optional(),
  caption: z.string(),
  position: z.number(),
  /** The server's reason. A refused file is sent again only by Retry. */
  refusal: z.string().nullable(),
  refusalCode: z.string().optional(),
});
export type Upload = z.infer<typeof storedUpload>;

/** The code of a file that left its review unconfirmed. It may be unblurred, so only its author sends it. */
export const UNREVIEWED = 'unreviewed';

type UploadsState = {
  items: Record<string, Upload>;
  /** From 0 to 1, for the files that are on their way. */
  progress: Record<string, number>;
  /** Why the last try failed. A restart or a new connection clears it. */
  faults: Record<string, string>;
};

type About<Payload> = PayloadAction<Payload & { id: string }>;

const initialState: UploadsState = { items: {}, progress: {}, faults: {} };

function forget(state: UploadsState, id: string): void {
  delete state.items[id];
  delete state.progress[id];
  delete state.faults[id];
}

function clearRefusal(upload: Upload): void {
  upload.refusal = null;
  delete upload.refusalCode;
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadStored(state, { payload }: About<{ value: Upload | undefined }>) {
      if (payload.value) state.items[payload.id] = payload.value;
      else forget(state, payload.id);
    },
    uploadProgressed(state, { payload }: About<{ share: number }>) {
      if (state.items[payload.id]) state.progress[payload.id] = payload.share;
    },
    uploadFailed(state, { payload }: About<{ message: string }>) {
      delete state.progress[payload.id];
      if (state.items[payload.id]) state.faults[payload.id] = payload.message;
    },
    uploadRefused(
      state,
      { payload }: About<{ code: string; message: string }>,
    ) {
      delete state.progress[payload.id];
      const upload = state.items[payload.id];
      if (!upload) return;
      upload.refusal = payload.message;
      upload.refusalCode = payload.code;
    },
    uploadRetried(state, { payload: id }: PayloadAction<string>) {
      delete state.progress[id];
      delete state.faults[id];
      const upload = state.items[id];
      if (upload) clearRefusal(upload);
    },
    uploadMoved(state, { payload }: About<{ position: number }>) {
      const upload = state.items[payload.id];
      if (upload) upload.position = payload.position;
    },
    formSent(
      state,
      { payload }: PayloadAction<{ form: string; parent: MediaParent }>,
    ) {
      for (const upload of Object.values(state.items)) {
        if (upload.form !== payload.form) continue;
        upload.parent = payload.parent;
        delete upload.form;
      }
    },
    uploadsResumed(state) {
      state.faults = {};
    },
    /** It has arrived or was withdrawn, and this device needs its file no longer. */
    uploadEnded: (state, { payload: id }: PayloadAction<string>) =>
      forget(state, id),
  },
  extraReducers: (builder) =>
    builder.addCase(outboxActions.draftMoved, (state, { payload: id }) => {
      for (const upload of Object.values(state.items)) {
        if (upload.ideaId !== id) continue;
        upload.ideaId = successorOf(id);
        if (upload.refusalCode !== UNREVIEWED) clearRefusal(upload);
      }
    }),
});

export const uploadActions = uploadsSlice.actions;
