import { PHONE_LINK_MS } from '@frontline/core';
import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMakePhoneLinkMutation } from '../../api/access';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDeviceToken } from '../../hooks/useDeviceToken';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { CurrentPin } from './CurrentPin';
import { styles } from './styles';

const QrCode = lazy(async () => ({
  default: (await import('../qrScreens')).QrCode,
}));

const QR_SIZE = 220;

type Props = { onClose: () => void };

export function PhoneLinkSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isShared = useDeviceToken() !== undefined;
  const offlineReason = useOfflineReason();
  const [make, { data: link, error, isLoading, reset }] =
    useMakePhoneLinkMutation();

  useEffect(() => {
    if (!link) return;
    const timer = setTimeout(reset, PHONE_LINK_MS);
    return () => clearTimeout(timer);
  }, [link, reset]);

  return (
    <Sheet visible title={t('phoneLink.title')} onClose={onClose}>
      <Text>
        {t(link ? 'phoneLink.scan' : 'phoneLink.lead', {
          button: t('card.open'),
        })}
      </Text>
      {link && (
        <View style={styles.identity}>
          <View style={{ height: QR_SIZE }}>
            <Suspense>
              <QrCode url={link.url} label={t('phoneLink.qr')} size={QR_SIZE} />
            </Suspense>
          </View>
          <Text variant="title" centered selectable>
            {link.code}
          </Text>
        </View>
      )}
      {!link && isShared && (
        <CurrentPin
          error={error}
          onTyped={(currentPin) => make({ currentPin })}
        />
      )}
      {!link && !isShared && (
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('phoneLink.show')}
            busy={isLoading}
            disabledReason={offlineReason}
            onPress={() => make({})}
          />
        </>
      )}
    </Sheet>
  );
}
