import { pairCandidates, PAIR_FIELDS, type Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import {
  BeforeAfter,
  PicturePair,
} from '../../../components/media/BeforeAfter';
import { pairOf } from '../../../helpers/media/pairing';
import { CompareVideosButton } from '../readings/CompareVideosButton';
import { styles } from '../styles';
import { PairSheet } from './PairSheet';

type Props = {
  idea: Idea;
  /** Also shows a side that has no partner. */
  leads?: boolean;
};

/** The idea's Before and After, which its team may choose until Verify is passed. */
export function Pictures({ idea, leads }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const hasBoth = idea.beforeMediaId !== null && idea.afterMediaId !== null;
  const candidates = pairCandidates(idea.media);
  // A first picture that arrives after a confirm is on neither side until the team chooses it.
  const hasChoice =
    idea.can.choosePair &&
    idea.step !== 'relate' &&
    (candidates.length > 1 ||
      candidates.some(({ id }) =>
        PAIR_FIELDS.every((side) => idea[side] !== id),
      ));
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
        <>
          {leads && <PicturePair {...pairOf(idea)} />}
          {choose}
        </>
      )}
      {isChoosing && idea.can.choosePair && (
        <PairSheet idea={idea} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
