import {
  clipSeconds,
  isSameCycle,
  likelyPhase,
  SECONDS,
  type Clip,
  type Idea,
  type Media,
  type Phase,
} from '@frontline/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../../../helpers/announce';
import { formatReading } from '../../../../helpers/readings';
import { showToast } from '../../../../helpers/toast';
import {
  useReadingActions,
  useReadings,
  type ShownReading,
} from '../useReadings';

export type Cycles = {
  /** In the order of the video. */
  marked: (ShownReading & { clip: Clip })[];
  /** Where the cycle that is being marked starts. */
  start: number | undefined;
  phase: Phase;
  setPhase: (phase: Phase) => void;
  markStart: (seconds: number) => void;
  /** Makes the cycle a reading, and starts the next one there. */
  markEnd: (seconds: number) => void;
  withdraw: (id: string) => void;
};

function phaseOf(idea: Idea, video: Media): Phase {
  if (video.id === idea.beforeMediaId) return 'before';
  if (video.id === idea.afterMediaId) return 'after';
  return likelyPhase(video.step, idea.readings.series);
}

/** A hundredth is finer than a frame, and is what the clocks show. */
const toHundredths = (seconds: number) => Math.round(seconds * 100) / 100;

export function useCycles(idea: Idea, video: Media): Cycles {
  const { t } = useTranslation();
  const { readings } = useReadings(idea);
  const { log, withdraw } = useReadingActions(idea);
  const [start, setStart] = useState<number>();
  const [chosen, setPhase] = useState<Phase>();
  const ofVideo = readings.flatMap(({ clip, ...reading }) =>
    clip?.mediaId === video.id ? [{ ...reading, clip }] : [],
  );
  const phase = chosen ?? ofVideo[0]?.phase ?? phaseOf(idea, video);
  const marked = [...ofVideo].sort((a, b) => a.clip.start - b.clip.start);

  function markEnd(seconds: number) {
    const end = toHundredths(seconds);
    if (start === undefined || end <= start) return;
    const clip = { mediaId: video.id, start, end };
    if (marked.some((other) => isSameCycle(clip, other.clip)))
      return showToast(t('study.markedAlready'), 'error');
    const value = clipSeconds(clip);
    log({ phase, value, unit: SECONDS, clip });
    setStart(end);
    announce(
      t(`readings.measure.saved.${phase}`, {
        value: formatReading(value, SECONDS),
      }),
    );
  }

  return {
    ...{ marked, start, phase, setPhase, markEnd, withdraw },
    markStart: (seconds) => setStart(toHundredths(seconds)),
  };
}
