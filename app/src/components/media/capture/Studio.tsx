import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { releaseFile } from '../../../helpers/device/media/files';
import {
  isPhotosOnly,
  type Accepts,
  type CaptionedMedia,
  type LocalMedia,
  type MediaKind,
} from '../../../helpers/media/localMedia';
import { ConfirmSheet } from '../../ConfirmSheet';
import { Recorder } from '../voice/Recorder';
import type { BlockedReason } from './BlockedNotice';
import { Camera } from './Camera';
import { Markup } from './Markup';
import { Review } from './Review';
import { isAnnotated, newShot, releaseShot, type Shot } from './shot';
import { useKeepShots } from './useKeepShots';
import type { Facing } from './Viewfinder.types';

export type StudioStart = { record: MediaKind } | { picked: LocalMedia[] };

type Props = {
  start: StudioStart;
  /** Is given what the system's Back should do. */
  back: Ref<() => void>;
  accepts: Accepts;
  beforePhotoUri?: string;
  ghostLabel?: string;
  /** About files that were picked with these and turned down. */
  notice?: string;
  onUse: (media: CaptionedMedia) => Promise<unknown>;
  onBlocked: (obstacle: BlockedReason) => void;
  onClose: () => void;
};

/** The camera or the microphone, then the review of what it took or the library gave, and the mark-up from there. */
export function Studio({
  start,
  back,
  accepts,
  beforePhotoUri,
  ghostLabel,
  notice,
  onUse,
  onBlocked,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isAvatar = accepts === 'avatar';
  const isRecorded = 'record' in start;
  const [mode, setMode] = useState(isRecorded ? start.record : 'photo');
  const [facing, setFacing] = useState<Facing>(isAvatar ? 'front' : 'back');
  const [shots, setShots] = useState(
    isRecorded ? [] : start.picked.map(newShot),
  );
  const [index, setIndex] = useState(0);
  const [marking, setMarking] = useState<{ shot: Shot; aspectRatio: number }>();
  const [isLeaving, setLeaving] = useState(false);

  const [dropping, setDropping] = useState<Shot>();
  useKeepShots(isAvatar ? [] : shots, onUse);

  // The camera and the mark-up each know what Back means while they show.
  const stageBack = useRef<() => void>(null);

  const change = (changed: Shot) =>
    setShots((all) =>
      all.map((shot) => (shot.media === changed.media ? changed : shot)),
    );
  const drop = ({ media }: Shot) =>
    setShots((all) => all.filter((shot) => shot.media !== media));

  function discard(shot: Shot) {
    setDropping(undefined);
    drop(shot);
    releaseShot(shot);
  }

  // A bare photo is taken again in a moment, and a picked file is still in the library.
  function askToDiscard(shot: Shot) {
    const isRecording = isRecorded && shot.media.kind !== 'photo';
    if (isRecording || isAnnotated(shot)) setDropping(shot);
    else discard(shot);
  }

  function leave() {
    shots.forEach(releaseShot);
    onClose();
  }

  function goBack() {
    const hasWork = shots.some((shot) => isRecorded || isAnnotated(shot));
    if (stageBack.current) stageBack.current();
    else if (hasWork) setLeaving(true);
    else leave();
  }
  useImperativeHandle(back, () => goBack);

  async function attachAll() {
    for (const shot of shots) {
      const { media, marked, caption, trim } = shot;
      await onUse({ ...(marked ?? media), trim, caption: caption.trim() });
      if (marked) releaseFile(media.uri);
      if (shot !== shots.at(-1)) drop(shot);
    }
    onClose();
  }

  if (marking) {
    return (
      <Markup
        {...marking}
        back={stageBack}
        onClose={() => setMarking(undefined)}
        onDone={(marked) => {
          if (marking.shot.marked) releaseFile(marking.shot.marked.uri);
          change(marked);
          setMarking(undefined);
        }}
      />
    );
  }

  const [first, ...others] = shots;
  if (!first) {
    const onShot = (media: LocalMedia) => setShots([newShot(media)]);
    if (mode === 'audio')
      return <Recorder back={stageBack} {...{ onShot, onBlocked, onClose }} />;
    return (
      <Camera
        {...{ mode, facing, beforePhotoUri, ghostLabel, onBlocked, onClose }}
        back={stageBack}
        onModeChange={isPhotosOnly(accepts) ? undefined : setMode}
        onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
        onShot={onShot}
      />
    );
  }

  return (
    <>
      <Review
        shots={[first, ...others]}
        index={index}
        notice={notice}
        onShow={setIndex}
        isPlain={isAvatar}
        canRetake={isRecorded}
        onChange={change}
        onMarkUp={(shot, aspectRatio) => setMarking({ shot, aspectRatio })}
        onDrop={askToDiscard}
        onUse={attachAll}
        onClose={goBack}
      />
      <ConfirmSheet
        danger
        visible={isLeaving}
        title={t('media.review.discardTitle')}
        message={t('media.review.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={leave}
        onClose={() => setLeaving(false)}
      />
      {dropping && (
        <ConfirmSheet
          danger
          visible
          title={t(`media.review.${isRecorded ? 'retake' : 'leaveOut'}Title`)}
          message={t('media.review.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => discard(dropping)}
          onClose={() => setDropping(undefined)}
        />
      )}
    </>
  );
}
