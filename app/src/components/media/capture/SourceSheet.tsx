import { MEDIA_LIMITS } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isPhotosOnly,
  type Accepts,
  type MediaKind,
} from '../../../helpers/media/localMedia';
import { ListRow } from '../../ListRow';
import { Sheet } from '../../Sheet';

export type Source = MediaKind | 'library';

const TITLES = {
  avatar: 'media.sources.avatarTitle',
  photos: 'media.addPhoto',
  pictures: 'media.add',
  all: 'media.attach',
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
        {accepts === 'all' && (
          <ListRow
            icon="mic"
            title={t('media.sources.voice')}
            subtitle={t('media.sources.videoHint', {
              seconds: MEDIA_LIMITS.videoSeconds,
            })}
            onPress={choose('audio')}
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
