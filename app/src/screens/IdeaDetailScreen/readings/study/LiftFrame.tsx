import {
  hasPassed,
  isOfRejectedAttempt,
  PAIR_FIELDS,
  type Idea,
  type Media,
  type PairField,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import type { Playback } from '../../../../components/media/playback/usePlayback';
import { Sheet } from '../../../../components/Sheet';
import { saveFrame } from '../../../../helpers/device/video/picture';
import { showToast } from '../../../../helpers/toast';
import { useAppDispatch } from '../../../../hooks/useStore';
import { outboxActions } from '../../../../reducers/outbox.reducer';
import { colors } from '../../../../theme';
import { useFrameStudio } from '../../media/useFrameStudio';

/** A rejected trial's frame is no After, and a change to the pair would void the confirms. */
function sidesOpenTo(idea: Idea, video: Media): PairField[] {
  const { can, readings, attempts } = idea;
  if (!can.choosePair || readings.isFixed || hasPassed(video.step, 'verify'))
    return [];
  const rejectedRound =
    attempts.find(({ outcome }) => outcome === 'rejected')?.round ?? 0;
  return isOfRejectedAttempt(video, { rejectedRound })
    ? ['beforeMediaId']
    : [...PAIR_FIELDS];
}

type Props = { idea: Idea; video: Media; playback: Playback };

/** Makes the frame that shows a photo of the video's step, by way of the usual review and mark-up. */
export function LiftFrame({
  idea,
  video,
  playback,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openFrame = useFrameStudio(idea);
  const [isChoosing, setChoosing] = useState(false);
  const sides = sidesOpenTo(idea, video);
  if (!idea.can.attachTo.includes(video.step)) return null;

  function choose(side: PairField, mediaId: string) {
    const { id: ideaId, updatedAt: expectedUpdatedAt } = idea;
    const choice = { ideaId, side, mediaId, expectedUpdatedAt };
    dispatch(outboxActions.pictureChosen({ ...choice, now: Date.now() }));
  }

  async function lift(side?: PairField) {
    setChoosing(false);
    const uri = await saveFrame(playback, playback.now()).catch(() => null);
    if (uri === null) return showToast(t('study.frame.failed'), 'error');
    openFrame(
      { kind: 'photo', uri, mimeType: 'image/jpeg' },
      video.step,
      side && ((mediaId) => choose(side, mediaId)),
    );
  }

  return (
    <>
      <IconButton
        icon="camera"
        label={t('study.frame.lift')}
        color={colors.onDark}
        onPress={() => {
          playback.pause();
          if (sides.length > 0) setChoosing(true);
          else void lift();
        }}
      />
      <Sheet
        visible={isChoosing}
        title={t('study.frame.title')}
        onClose={() => setChoosing(false)}
      >
        <View>
          <ListRow
            icon="image"
            title={t('study.frame.photo')}
            subtitle={t('study.frame.photoHint')}
            onPress={lift}
          />
          {sides.map((side) => (
            <ListRow
              key={side}
              icon={side === 'beforeMediaId' ? 'arrow-left' : 'arrow-right'}
              title={t(`study.frame.${side}`)}
              onPress={() => lift(side)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
