import type { Media } from '@frontline/core';
import { useTranslation } from 'react-i18next';
import { useEditCaptionMutation } from '../../../api/captions';
import { fetchMedia } from '../../../api/media';
import type { MediaEdits } from '../../../components/media/viewer/MediaActions';
import { mergeLine } from '../../../helpers/mergeText';
import { useEdit } from '../../../hooks/useEdit';
import { useAppDispatch } from '../../../hooks/useStore';

/** Saves a caption of this idea without overwriting a colleague's unseen. */
export function useCaptionEdit(
  ideaId: string,
): Pick<MediaEdits, 'setCaption' | 'twoVersions'> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [editCaption] = useEditCaptionMutation();
  const { save, twoVersions } = useEdit<Pick<Media, 'caption'>>({
    fields: {
      caption: {
        label: t('media.caption'),
        merge: (original, theirs, mine) =>
          mergeLine(original ?? '', theirs ?? '', mine ?? ''),
      },
    },
    send: (change, id) => editCaption({ id, ideaId, ...change }).unwrap(),
    latest: (id) => dispatch(fetchMedia({ id, ideaId })),
  });
  return {
    setCaption: (seen, caption) => save(seen, { caption: caption || null }),
    twoVersions,
  };
}
