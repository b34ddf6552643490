import type { CycleStep } from '@frontline/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetIdeaQuery } from '../../api/feed';
import { useAppSelector } from '../../hooks/useStore';
import { useUploads } from '../../hooks/useUploads';
import { CaptureHost } from '../IdeaDetailScreen/media/CaptureHost';
import { MediaSlot } from '../IdeaDetailScreen/media/MediaSlot';
import { styles } from '../IdeaDetailScreen/styles';

type Props = { draftId: string };

/** Before is the first picture of Relate and After the first of Experiment, which is how the server pairs them. */
export function FixPictures({ draftId }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnServer = useAppSelector((state) =>
    Boolean(state.outbox.drafts[draftId]?.sent),
  );
  const withdrawnIds = useAppSelector((state) => state.outbox.withdrawnIds);
  const { media = [] } =
    useGetIdeaQuery(isOnServer ? draftId : skipToken).currentData ?? {};
  const { uploads } = useUploads(draftId);
  const firstOf = (step: CycleStep) =>
    [...media, ...uploads].find(
      (file) =>
        file.step === step &&
        file.kind !== 'audio' &&
        !(file.id in withdrawnIds),
    )?.id;
  const slot = (step: CycleStep) => ({
    target: { ideaId: draftId, step, isDraft: true },
    media,
    fileId: firstOf(step),
    onChange: () => undefined,
  });

  return (
    <CaptureHost>
      <View style={styles.columns}>
        <MediaSlot {...slot('relate')} label={t('media.compare.before')} />
        <MediaSlot
          {...slot('experiment')}
          label={t('media.compare.after')}
          ghostFileId={firstOf('relate')}
        />
      </View>
    </CaptureHost>
  );
}
