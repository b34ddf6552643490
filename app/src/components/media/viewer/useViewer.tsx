import type { Media } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreen } from '../FullScreen';
import type { MediaEdits } from './MediaActions';
import { Viewer } from './viewerChunk';

type ViewerHandle = {
  open: (id: string) => void;
  /** The viewer while it is open, to render anywhere. */
  overlay: ReactElement | null;
};

/** Opens any of these files full screen. Without `edits` the viewer only shows. */
export function useViewer(media: Media[], edits?: MediaEdits): ViewerHandle {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  // A voice note plays in its place on the page.
  const pictures = media.filter(
    ({ kind }) => kind === 'photo' || kind === 'video',
  );
  // By id, so that the viewer stays on its item when colleagues add or remove others.
  const item = pictures.find(({ id }) => id === openId);
  const close = () => setOpenId(null);
  return {
    open: setOpenId,
    overlay: item ? (
      <FullScreen label={t('media.viewer.title')} onBack={close}>
        <Viewer
          media={pictures}
          item={item}
          edits={edits}
          onShow={setOpenId}
          onClose={close}
        />
      </FullScreen>
    ) : null,
  };
}
