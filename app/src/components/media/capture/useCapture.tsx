import { MEDIA_LIMITS } from '@frontline/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type {
  CaptionedMedia,
  PickedFile,
} from '../../../helpers/media/localMedia';
import { prepareBatch } from '../../../helpers/media/prepare';
import { askForCamera, pickFromLibrary } from '../../../helpers/media/sources';
import { colors, spacing } from '../../../theme';
import { Text } from '../../Text';
import { FullScreen } from '../FullScreen';
import { onDemand } from '../onDemand';
import { BlockedNotice, type Obstacle } from './BlockedNotice';
import { SourceSheet, type Source } from './SourceSheet';
import type { StudioStart } from './Studio';

const loadStudio = async () => (await import('./Studio')).Studio;
const Studio = onDemand(loadStudio);

type Options = {
  purpose: 'idea' | 'avatar';
  /** How many more files fit. */
  room: number;
  /** The "before" photo, to line the camera up with. */
  ghostUri?: string;
  /** Takes over the file. If it rejects, the message shows and the person can try again. */
  onUse: (media: CaptionedMedia) => Promise<void>;
  /** The app is behind the system's library, or is back. */
  onPicking?: (isPicking: boolean) => void;
};

type Capture = {
  chooseSource: () => void;
  openSource: (source: Source) => Promise<void>;
  takeFiles: (files: PickedFile[]) => Promise<void>;
  /** Why some of the last files were turned down. */
  refusal: string | undefined;
  view: ReactElement;
};

/** From the sheet of sources, through the camera or the library, to files that are ready to send. */
export function useCapture({
  purpose,
  room,
  ghostUri,
  onUse,
  onPicking,
}: Options): Capture {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const [isPreparing, setPreparing] = useState(false);
  const [obstacle, setObstacle] = useState<Obstacle>();
  const [refusal, setRefusal] = useState<string>();
  const [studio, setStudio] = useState<StudioStart>();
  const back = useRef<() => void>(null);
  const photosOnly = purpose === 'avatar';
  const close = () => setStudio(undefined);

  // Fetched ahead, since the connection may be gone by the time of the photo.
  const hasRoom = room > 0;
  useEffect(() => {
    if (hasRoom) loadStudio().catch(() => undefined);
  }, [hasRoom]);

  async function takeFiles(files: PickedFile[]) {
    if (files.length === 0) return;
    setPreparing(true);
    const { ready, refusals, leftOut } = await prepareBatch(files, room);
    if (leftOut > 0) {
      const max = MEDIA_LIMITS.perStep;
      refusals.push(t('media.leftOut', { count: leftOut, max }));
    }
    setPreparing(false);
    setRefusal(refusals.join('\n') || undefined);
    if (ready.length > 0) setStudio({ picked: ready });
  }

  async function openLibrary() {
    onPicking?.(true);
    const picked = await pickFromLibrary({ limit: room, photosOnly }).finally(
      () => onPicking?.(false),
    );
    if (picked === 'denied') setObstacle('library');
    else await takeFiles(picked);
  }

  async function openSource(source: Source) {
    setObstacle(undefined);
    setRefusal(undefined);
    try {
      if (source === 'library') return await openLibrary();
      const answer = await askForCamera(source);
      if (answer === 'inApp') setStudio({ camera: source });
      else if (answer === 'denied') setObstacle('camera');
      else await takeFiles(answer);
    } catch {
      setRefusal(t('media.unreadable'));
    }
  }

  const view = (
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
          onTryCamera={() => openSource('photo')}
          onUseLibrary={() => openSource('library')}
        />
      )}
      <SourceSheet
        visible={isChoosing}
        photosOnly={photosOnly}
        onChoose={openSource}
        onClose={() => setChoosing(false)}
      />
      {studio && (
        <FullScreen
          label={t('camera' in studio ? 'media.camera.title' : 'media.title')}
          onBack={() => (back.current ?? close)()}
        >
          <Studio
            start={studio}
            back={back}
            isAvatar={photosOnly}
            ghostUri={ghostUri}
            notice={refusal}
            onUse={onUse}
            onBlocked={(reason) => {
              close();
              setObstacle(reason);
            }}
            onClose={close}
          />
        </FullScreen>
      )}
    </>
  );

  return {
    chooseSource: () => setChoosing(true),
    openSource,
    takeFiles,
    refusal,
    view,
  };
}

const styles = StyleSheet.create({
  preparing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
