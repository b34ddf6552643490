import type { CycleStep, Media, MediaParent } from '@frontline/core';
import type { Generated } from 'kysely';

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
    thumbnailKey: string | null;
    blurhash: string | null;
    width: number;
    height: number;
    durationSeconds: number | null;
    /** Of the file that is served. */
    sizeBytes: number;
    isHdr: Generated<boolean>;
    needsCopy: Generated<boolean>;
    caption: string | null;
    uploadedBy: string;
    createdAt: string;
  };
}
