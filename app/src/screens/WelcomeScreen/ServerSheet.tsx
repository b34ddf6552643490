import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextField } from '../../components/TextField';
import { parseServerAddress } from '../../helpers/device/serverAddress';
import { useSession } from '../../hooks/useSession';

type Props = { onClose: () => void };

export function ServerSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { server, chooseServer } = useSession();
  const [typed, setTyped] = useState(server ?? '');
  const [invalid, setInvalid] = useState(false);

  const connect = () => {
    const address = parseServerAddress(typed);
    if (!address) return setInvalid(true);
    chooseServer(address);
    onClose();
  };

  return (
    <ConfirmSheet
      visible
      title={t('server.choose')}
      confirmLabel={t('server.connect')}
      onConfirm={connect}
      onClose={onClose}
    >
      <TextField
        label={t('server.address')}
        hint={t('server.hint')}
        error={invalid ? t('server.invalid') : undefined}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setInvalid(false);
        }}
        onSubmitEditing={connect}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </ConfirmSheet>
  );
}
