import type { SourceIdea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Result } from '../../../components/Evidence';
import { LabelledText } from '../../../components/LabelledText';
import { PicturePair } from '../../../components/media/BeforeAfter';
import { Panel } from '../../../components/Panel';
import { LinkedIdeaRow } from './Spread';

type Props = { source: SourceIdea; isBrief?: boolean };

/** What the team that went first saw and learned. */
export function Original({ source, isBrief }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel testID="original">
      <LinkedIdeaRow
        linked={source}
        title={t('spreading.source', { team: source.teamName })}
      />
      {!isBrief && (
        <>
          <PicturePair before={source.before} after={source.after} />
          <Result of={source} inWords />
          <LabelledText
            label={t('idea.fields.reviewText')}
            text={source.reviewText}
          />
        </>
      )}
    </Panel>
  );
}
