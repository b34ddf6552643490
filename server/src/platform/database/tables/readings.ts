import type { Phase, Reading } from '@frontline/core';

export interface ReadingTables {
  readings: {
    orgId: string;
    id: string;
    ideaId: string;
    phase: Phase;
    value: number;
    unit: string;
    method: Reading['method'];
    mediaId: string | null;
    clipStart: number | null;
    clipEnd: number | null;
    /** The attempt that it measured. */
    round: number;
    /** The round whose result peers had already confirmed when it arrived. */
    missedRound: number | null;
    takerId: string;
    takenAt: string;
    /** The taker's calendar day. For a cycle in a video, the day of the video. */
    day: string;
    createdAt: string;
  };
}
