import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { usePasskeySignIn } from '../../hooks/usePasskey';

export function PasskeySignIn(): ReactElement | null {
  const { t } = useTranslation();
  const { isAvailable, isBusy, error, start } = usePasskeySignIn();
  if (!isAvailable) return null;
  return (
    <>
      <Button
        variant="onDark"
        icon="key"
        label={t('passkeys.signIn')}
        busy={isBusy}
        onPress={start}
      />
      <ErrorNotice error={error} />
    </>
  );
}
