import type {
  CycleStep,
  Media,
  MediaParent,
  Phrase,
  UploadMetadata,
} from '@frontline/core';
import type { RefusalKey } from '@frontline/core/catalog';
import type { ColumnType, Generated } from 'kysely';

export interface MediaTables {
  media: {
    orgId: string;
    id: string;
    ideaId: string;
    step: CycleStep;
    /** The attempt that it was attached in. */
    round: Generated<number>;
    /** Null for a step's own. */
    parentType: MediaParent['type'] | null;
    parentId: string | null;
    position: Generated<number>;
    kind: Media['kind'];
    /** The upload, without its metadata. */
    fileKey: string;
    /** A video's H.264 copy. It is served in place of the upload. */
    copyKey: string | null;
    /** A photo at a screen's size, or a video at a low rate. */
    smallKey: string | null;
    thumbnailKey: string | null;
    blurhash: string | null;
    width: number;
    height: number;
    durationSeconds: number | null;
    frameRate: number | null;
    /** With its codecs, while it needs a copy. */
    mimeType: string | null;
    /** Of the file that is served. */
    sizeBytes: number;
    isHdr: Generated<boolean>;
    needsCopy: Generated<boolean>;
    needsSmall: Generated<boolean>;
    caption: string | null;
    uploadedBy: string;
    createdAt: string;
  };
  /** A resumable upload. Its id is its file's. */
  uploads: {
    orgId: string;
    id: string;
    userId: string;
    ideaId: string;
    metadata: ColumnType<UploadMetadata, string, string>;
    sizeBytes: number;
    receivedBytes: Generated<number>;
    partCount: Generated<number>;
    /** It was attached or refused, and has no parts any more. */
    isFinished: Generated<boolean>;
    /** Why its content was refused, for a client that missed the reply. */
    refusal: ColumnType<Phrase<RefusalKey> | null, never, string>;
    lockedBy: string | null;
    lockedUntil: string | null;
    isLockWanted: Generated<boolean>;
    touchedAt: string;
  };
  upload_parts: {
    orgId: string;
    uploadId: string;
    offset: number;
    key: string;
  };
}
