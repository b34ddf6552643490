import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetIdeaQuery } from '../../api/feed';
import { Banner } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import { pairOf } from '../../helpers/media/pairing';
import type { DraftFields } from '../../reducers/outbox.types';
import { Original } from '../IdeaDetailScreen/steps/Original';
import { LinkedIdeaRow } from '../IdeaDetailScreen/steps/Spread';

type Props = { fields: DraftFields };

/** The idea that a draft copies, or whose slip it takes up. */
export function DraftOrigin({
  fields: { sourceIdeaId, followsIdeaId },
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { currentData: idea } = useGetIdeaQuery(
    sourceIdeaId ?? followsIdeaId ?? skipToken,
  );
  if (!idea) return null;
  if (!sourceIdeaId) {
    return (
      <Panel>
        <LinkedIdeaRow linked={idea} title={t('spreading.followsSlip')} />
      </Panel>
    );
  }
  const { before = null, after = null } = pairOf(idea);
  return (
    <>
      {!idea.can.copy && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          message={t(
            idea.hasConcern ? 'spreading.hasConcern' : 'spreading.cannotCopy',
          )}
        />
      )}
      <Original source={{ ...idea, before, after }} />
    </>
  );
}
