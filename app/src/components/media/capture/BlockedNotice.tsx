import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openAppSettings } from '../../../helpers/device/media/sources';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';

/** A permission that was denied, or a camera that is unavailable. */
export type BlockedReason = 'camera' | 'library' | 'noCamera';

type Props = {
  obstacle: BlockedReason;
  onTryCamera: () => void;
  onUseLibrary: () => void;
};

export function BlockedNotice({
  obstacle,
  onTryCamera,
  onUseLibrary,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [showsSteps, setShowsSteps] = useState(false);
  const action =
    obstacle === 'noCamera'
      ? { label: t('media.sources.library'), onPress: onUseLibrary }
      : {
          label: t('media.blocked.settings'),
          // No page may open the browser's settings, so it says where they are.
          onPress: openAppSettings ?? (() => setShowsSteps(true)),
        };
  return (
    <>
      <Banner
        tone="warning"
        icon={obstacle === 'library' ? 'image' : 'camera-off'}
        title={t(`media.blocked.${obstacle}.title`)}
        message={t(`media.blocked.${obstacle}.message`)}
        action={action}
      />
      <Sheet
        visible={showsSteps}
        title={t('media.blocked.browserTitle')}
        onClose={() => setShowsSteps(false)}
        footer={
          <Button label={t('media.blocked.tryAgain')} onPress={onTryCamera} />
        }
      >
        <Text>{t('media.blocked.browserSteps')}</Text>
      </Sheet>
    </>
  );
}
