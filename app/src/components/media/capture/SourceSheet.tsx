import { MEDIA_LIMITS } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { MODAL_FADE_MS } from '../../../constants/timing';
import type { MediaKind } from '../../../helpers/media/localMedia';
import { ListRow } from '../../ListRow';
import { Sheet } from '../../Sheet';

export type Source = MediaKind | 'library';

type Props = {
  visible: boolean;
  photosOnly: boolean;
  onChoose: (source: Source) => void;
  onClose: () => void;
};

export function SourceSheet({
  visible,
  photosOnly,
  onChoose,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const choose = (source: Source) => () => {
    onClose();
    // iOS presents nothing while a modal is still fading out.
    if (Platform.OS === 'ios')
      setTimeout(() => onChoose(source), MODAL_FADE_MS);
    else onChoose(source);
  };
  return (
    <Sheet
      visible={visible}
      title={t(photosOnly ? 'media.sources.avatarTitle' : 'media.add')}
      onClose={onClose}
    >
      <View>
        <ListRow
          icon="camera"
          title={t('media.sources.photo')}
          onPress={choose('photo')}
        />
        {!photosOnly && (
          <ListRow
            icon="video"
            title={t('media.sources.video')}
            subtitle={t('media.sources.videoHint', {
              seconds: MEDIA_LIMITS.videoSeconds,
            })}
            onPress={choose('video')}
          />
        )}
        <ListRow
          icon="image"
          title={t('media.sources.library')}
          onPress={choose('library')}
        />
      </View>
    </Sheet>
  );
}
