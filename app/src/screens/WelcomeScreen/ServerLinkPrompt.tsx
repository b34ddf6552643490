import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { onServerLink } from '../../helpers/device/links';
import { useSession } from '../../hooks/useSession';

/** Anyone can print a QR code, so the server that it names is used only once the person agrees. */
export function ServerLinkPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { status, server, chooseServer } = useSession();
  const [offered, setOffered] = useState<string>();
  useEffect(() => onServerLink(setOffered), []);
  if (!offered || offered === server) return null;

  const close = () => setOffered(undefined);
  return (
    <ConfirmSheet
      visible
      title={t('server.confirmTitle')}
      message={t('server.confirm')}
      confirmLabel={t('server.connect')}
      onConfirm={() => {
        chooseServer(offered);
        close();
      }}
      onClose={close}
    >
      <Text variant="title">{offered}</Text>
      {offered.startsWith('http:') && (
        <Banner
          tone="warning"
          icon="unlock"
          message={t('server.unencrypted')}
        />
      )}
      {status === 'signedIn' && server && (
        <Text variant="meta">{t('server.signsOut', { server })}</Text>
      )}
    </ConfirmSheet>
  );
}
