import { MEDIA_LIMITS } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
    onChoose(source);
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
