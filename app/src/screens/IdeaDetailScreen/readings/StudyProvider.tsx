import type { Idea, Media } from '@frontline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreen } from '../../../components/media/FullScreen';
import { StudyContext } from '../../../components/media/viewer/studyContext';
import { Study } from './toolsChunk';

type Props = { idea: Idea; children: ReactNode };

/** Lets every viewer inside it open the study of one of the idea's own videos. */
export function StudyProvider({ idea, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const video = idea.media.find(({ id }) => id === openId);
  const close = () => setOpenId(undefined);

  function studyOf({ id, kind, ideaId, parent }: Media) {
    if (kind !== 'video' || ideaId !== idea.id || parent) return undefined;
    const label = t(idea.readings.canLog ? 'study.time' : 'study.stepThrough');
    return { label, open: () => setOpenId(id) };
  }

  return (
    <StudyContext value={studyOf}>
      {children}
      {video && (
        <FullScreen label={t('study.title')} onBack={close}>
          <Study idea={idea} video={video} onClose={close} />
        </FullScreen>
      )}
    </StudyContext>
  );
}
