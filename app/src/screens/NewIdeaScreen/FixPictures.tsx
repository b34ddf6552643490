import type { CycleStep, Media } from '@frontline/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetIdeaQuery } from '../../api/feed';
import { useAppSelector } from '../../hooks/useStore';
import { spacing } from '../../theme';
import { CaptureHost } from '../IdeaDetailScreen/media/CaptureHost';
import { MediaSlot } from '../IdeaDetailScreen/media/MediaSlot';
import { usePlaces } from '../IdeaDetailScreen/media/usePlace';

const targetOf = (ideaId: string, step: CycleStep) => ({
  ideaId,
  step,
  isDraft: true,
});

type Pictures = {
  draftId: string;
  media: Media[];
  beforeId: string | undefined;
  afterId: string | undefined;
};

/** Before is the first picture of Relate and After the first of Experiment, which is how the server pairs them. */
export function useFixPictures(draftId: string): Pictures {
  const isOnServer = useAppSelector((state) =>
    Boolean(state.outbox.drafts[draftId]?.sent),
  );
  const { media = [] } =
    useGetIdeaQuery(isOnServer ? draftId : skipToken).currentData ?? {};
  const placeOf = usePlaces(draftId, media);
  function firstOf(step: CycleStep) {
    const { attached, unsent } = placeOf(targetOf(draftId, step));
    return [...attached, ...unsent].find(({ kind }) => kind !== 'audio')?.id;
  }
  return {
    draftId,
    media,
    beforeId: firstOf('relate'),
    afterId: firstOf('experiment'),
  };
}

export function FixPictures({
  draftId,
  media,
  beforeId,
  afterId,
}: Pictures): ReactElement {
  const { t } = useTranslation();
  return (
    <CaptureHost>
      <View style={styles.slots}>
        <MediaSlot
          target={targetOf(draftId, 'relate')}
          label={t('media.compare.before')}
          media={media}
          fileId={beforeId}
        />
        <MediaSlot
          target={targetOf(draftId, 'experiment')}
          label={t('media.compare.after')}
          media={media}
          fileId={afterId}
          ghostFileId={beforeId}
        />
      </View>
    </CaptureHost>
  );
}

const styles = StyleSheet.create({
  slots: { maxWidth: 440, flexDirection: 'row', gap: spacing.md },
});
