import { pairCandidates, type Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { BeforeAfter } from '../../../components/media/BeforeAfter';
import { CompareVideosButton } from '../readings/CompareVideosButton';
import { styles } from '../styles';
import { PairSheet } from './PairSheet';

type Props = { idea: Idea };

/** The idea's Before and After, which its team may choose until Verify is passed. */
export function Pictures({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const hasBoth = idea.beforeMediaId !== null && idea.afterMediaId !== null;
  const hasChoice =
    idea.can.choosePair &&
    idea.step !== 'relate' &&
    pairCandidates(idea.media).length > 1;
  const choose = hasChoice && (
    <Button
      variant="quiet"
      icon="image"
      label={t(hasBoth ? 'pair.change' : 'pair.choose')}
      style={!hasBoth && styles.inline}
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <>
      {hasBoth ? (
        <BeforeAfter idea={idea}>
          {/* At Verify the result, just below, offers it. */}
          {idea.step !== 'verify' && <CompareVideosButton idea={idea} />}
          {choose}
        </BeforeAfter>
      ) : (
        choose
      )}
      {isChoosing && idea.can.choosePair && (
        <PairSheet idea={idea} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
