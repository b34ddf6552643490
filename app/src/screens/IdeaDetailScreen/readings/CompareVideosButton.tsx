import type { Idea, Phase } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FullScreen } from '../../../components/media/FullScreen';
import type { Side } from './study/SideBySide';
import { SideBySide } from './toolsChunk';

/** A phase's typical marked cycle, or else the whole of its picture if that is a video. */
function sideOf(idea: Idea, phase: Phase): Side | undefined {
  const cycle = idea.readings.cycles[phase];
  const id = cycle?.mediaId ?? idea[`${phase}MediaId`];
  const video = idea.media.find((item) => item.id === id);
  if (video?.kind !== 'video') return undefined;
  return { video, range: cycle ?? undefined };
}

export function CompareVideosButton({
  idea,
}: {
  idea: Idea;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [before, after] = [sideOf(idea, 'before'), sideOf(idea, 'after')];
  if (!before || !after) return null;
  const close = () => setOpen(false);

  return (
    <>
      <Button
        variant="quiet"
        icon="columns"
        label={t('study.compare')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FullScreen label={t('study.compareTitle')} onBack={close}>
          <SideBySide before={before} after={after} onClose={close} />
        </FullScreen>
      )}
    </>
  );
}
