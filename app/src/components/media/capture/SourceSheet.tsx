import { MEDIA_LIMITS } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isPhotosOnly,
  type Accepts,
  type CameraMode,
} from '../../../helpers/media/localMedia';
import { ListRow } from '../../ListRow';
import { Sheet } from '../../Sheet';

export type Source = CameraMode | 'library';

const TITLES = {
  avatar: 'media.sources.avatarTitle',
  photos: 'media.addPhoto',
  pictures: 'media.add',
  all: 'media.add',
} as const;

type Props = {
  visible: boolean;
  accepts: Accepts;
  onChoose: (source: Source) => void;
  onClose: () => void;
};

export function SourceSheet({
  visible,
  accepts,
  onChoose,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const choose = (source: Source) => () => {
    onClose();
    onChoose(source);
  };
  return (
    <Sheet visible={visible} title={t(TITLES[accepts])} onClose={onClose}>
      <View>
        <ListRow
          icon="camera"
          title={t('media.sources.photo')}
          onPress={choose('photo')}
        />
        {!isPhotosOnly(accepts) && (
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
