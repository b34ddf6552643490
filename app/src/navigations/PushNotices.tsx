import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../constants/routes';
import { describeNotice, openNotice } from '../helpers/inboxNotice';
import type { PushChannel } from '../helpers/device/push';
import { showToast } from '../helpers/toast';

type Props = { channel: PushChannel };

/** Shows each of the channel's notices, with a button that opens its place. */
export function PushNotices({ channel }: Props): null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  useEffect(() => {
    // A channel that refuses stays silent. The inbox has every notice anyway.
    channel.register().catch(() => null);
    return channel.onMessage((notice) =>
      showToast(describeNotice(notice), 'info', {
        label: t('sync.open'),
        onPress: () => openNotice(navigation, notice),
      }),
    );
  }, [channel, navigation, t]);

  return null;
}
