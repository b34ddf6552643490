import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openAppSettings } from '../../../helpers/device/media/sources';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import type { Source } from './SourceSheet';

/** A permission that was denied, or a camera or microphone that is unavailable. */
export type BlockedReason = keyof typeof ICONS;

const ICONS = {
  camera: 'camera-off',
  noCamera: 'camera-off',
  library: 'image',
  microphone: 'mic-off',
  noMicrophone: 'mic-off',
} as const;

const BROWSER_STEPS = {
  photo: {
    title: 'media.blocked.browserTitle',
    steps: 'media.blocked.browserSteps',
    tryAgain: 'media.blocked.tryAgain',
  },
  audio: {
    title: 'media.blocked.microphoneInBrowser.title',
    steps: 'media.blocked.microphoneInBrowser.steps',
    tryAgain: 'media.blocked.microphoneInBrowser.tryAgain',
  },
} as const;

type Props = { obstacle: BlockedReason; onOpen: (source: Source) => void };

export function BlockedNotice({ obstacle, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const [showsSteps, setShowsSteps] = useState(false);
  const source = obstacle === 'microphone' ? 'audio' : 'photo';
  const words = BROWSER_STEPS[source];
  const action =
    obstacle === 'noCamera'
      ? { label: t('media.sources.library'), onPress: () => onOpen('library') }
      : {
          label: t('media.blocked.settings'),
          // No page may open the browser's settings, so it says where they are.
          onPress: openAppSettings ?? (() => setShowsSteps(true)),
        };
  return (
    <>
      <Banner
        tone="warning"
        icon={ICONS[obstacle]}
        title={t(`media.blocked.${obstacle}.title`)}
        message={t(`media.blocked.${obstacle}.message`)}
        action={obstacle === 'noMicrophone' ? undefined : action}
      />
      <Sheet
        visible={showsSteps}
        title={t(words.title)}
        onClose={() => setShowsSteps(false)}
        footer={
          <Button label={t(words.tryAgain)} onPress={() => onOpen(source)} />
        }
      >
        <Text>{t(words.steps)}</Text>
      </Sheet>
    </>
  );
}
