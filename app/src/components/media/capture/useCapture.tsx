import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { holdUnlocked } from '../../../helpers/activity';
import {
  isPhotosOnly,
  type Accepts,
  type CaptionedMedia,
  type PickedFile,
} from '../../../helpers/media/localMedia';
import { prepareBatch } from '../../../helpers/device/media/prepare';
import {
  askForCamera,
  pickFromLibrary,
} from '../../../helpers/device/media/sources';
import { colors, spacing } from '../../../theme';
import { Text } from '../../Text';
import { useAnnouncement } from '../../useAnnouncement';
import { FullScreen } from '../FullScreen';
import { BlockedNotice, type BlockedReason } from './BlockedNotice';
import { SourceSheet, type Source } from './SourceSheet';
import type { StudioStart } from './Studio';
import { Studio } from './studioChunk';

export type CaptureRequest = {
  /** Tells apart the places that share one camera, such as the steps of an idea. */
  purpose: string;
  accepts: Accepts;
  /** How many more files fit. */
  room: number;
  /** The "before" photo, to line the camera up with. */
  beforePhotoUri?: string;
  /** Names its switch, where that photo is not the idea's Before. */
  ghostLabel?: string;
  /** Takes over the file. If it rejects, the message shows and the person can try again. */
  onUse: (media: CaptionedMedia) => Promise<unknown>;
  /** The app is behind the system's library, or is back. */
  onPicking?: (isPicking: boolean) => void;
};

/** How far the last request has come. */
type Progress = {
  request: CaptureRequest;
  isChoosing?: boolean;
  isPreparing?: boolean;
  obstacle?: BlockedReason;
  /** Why some of its files were turned down. */
  refusal?: string;
  studio?: StudioStart;
};

export type Capture = {
  chooseSource: (request: CaptureRequest) => void;
  openSource: (request: CaptureRequest, source: Source) => Promise<void>;
  takeFiles: (request: CaptureRequest, files: PickedFile[]) => Promise<void>;
  /** Of the last request, which `refusal` and `notes` are about. */
  purpose: CaptureRequest['purpose'] | undefined;
  refusal: string | undefined;
  /** To show beside the button that asked. */
  notes: ReactElement | null;
  /** The sheet and the camera, to render anywhere. */
  overlay: ReactElement | null;
};

function titleOf(start: StudioStart) {
  if ('picked' in start) return 'media.title';
  return start.record === 'audio' ? 'media.kinds.audio' : 'media.camera.title';
}

/** From the sheet of sources, through the camera or the library, to files that are ready to send. */
export function useCapture(): Capture {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<Progress>();
  const back = useRef<() => void>(null);
  useAnnouncement(progress?.isPreparing && t('media.preparing'));

  async function takeFiles(request: CaptureRequest, files: PickedFile[]) {
    if (files.length === 0) return;
    setProgress({ request, isPreparing: true });
    const { ready, refusals } = await prepareBatch(files, request);
    setProgress({
      request,
      refusal: refusals.join('\n') || undefined,
      studio: ready.length > 0 ? { picked: ready } : undefined,
    });
  }

  async function openLibrary(request: CaptureRequest) {
    const { accepts, room, onPicking } = request;
    onPicking?.(true);
    const picked = await pickFromLibrary({
      limit: room,
      photosOnly: isPhotosOnly(accepts),
    }).finally(() => onPicking?.(false));
    if (picked === 'denied') setProgress({ request, obstacle: 'library' });
    else await takeFiles(request, picked);
  }

  async function openSource(request: CaptureRequest, source: Source) {
    setProgress({ request });
    // The system's camera or library may be in front for minutes.
    const release = holdUnlocked();
    try {
      if (source === 'library') return await openLibrary(request);
      if (source === 'audio')
        return setProgress({ request, studio: { record: source } });
      const answer = await askForCamera(source);
      if (answer === 'inApp')
        setProgress({ request, studio: { record: source } });
      else if (answer === 'denied')
        setProgress({ request, obstacle: 'camera' });
      else await takeFiles(request, answer);
    } catch {
      setProgress({ request, refusal: t('media.unreadable') });
    } finally {
      release();
    }
  }

  const actions = {
    chooseSource: (request: CaptureRequest) =>
      setProgress({ request, isChoosing: true }),
    openSource,
    takeFiles,
    purpose: progress?.request.purpose,
    // The review says it first.
    refusal: progress?.studio ? undefined : progress?.refusal,
  };
  if (!progress) return { ...actions, notes: null, overlay: null };

  const {
    request,
    isChoosing = false,
    isPreparing,
    obstacle,
    refusal,
    studio,
  } = progress;
  const close = () => setProgress({ request, refusal });

  const notes = (
    <>
      {isPreparing && (
        <View role="status" style={styles.preparing}>
          <ActivityIndicator color={colors.action} aria-hidden />
          <Text variant="meta">{t('media.preparing')}</Text>
        </View>
      )}
      {obstacle && (
        <BlockedNotice
          obstacle={obstacle}
          onOpen={(source) => openSource(request, source)}
        />
      )}
    </>
  );

  const overlay = studio ? (
    <FullScreen
      label={t(titleOf(studio))}
      onBack={() => (back.current ?? close)()}
    >
      <Studio
        start={studio}
        back={back}
        accepts={request.accepts}
        beforePhotoUri={request.beforePhotoUri}
        ghostLabel={request.ghostLabel}
        notice={refusal}
        onUse={request.onUse}
        onBlocked={(reason) => setProgress({ request, obstacle: reason })}
        onClose={close}
      />
    </FullScreen>
  ) : (
    <SourceSheet
      visible={isChoosing}
      accepts={request.accepts}
      onChoose={(source) => openSource(request, source)}
      onClose={close}
    />
  );

  return { ...actions, notes, overlay };
}

const styles = StyleSheet.create({
  preparing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
