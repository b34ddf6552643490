import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePinMutation } from '../../api/access';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { showToast } from '../../helpers/toast';
import { useDeviceToken } from '../../hooks/useDeviceToken';
import { useMe } from '../../hooks/useMe';
import { NewPin } from '../WelcomeScreen/NewPin';
import { CurrentPin } from './CurrentPin';

type Props = { onClose: () => void };

export function PinSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { employeeNumber, email } = useMe();
  const isShared = useDeviceToken() !== undefined;
  const [currentPin, setCurrentPin] = useState<string>();
  const [changePin, { error }] = useChangePinMutation();
  const unanswered = useRef<string>(undefined);

  async function save(pin: string) {
    let reply = await changePin({ pin, currentPin });
    const isWrong = () => toApiError(reply.error).code === 'wrong_code';
    // A try whose reply was lost may have become the current PIN.
    if (isWrong() && unanswered.current)
      reply = await changePin({ pin, currentPin: unanswered.current });
    if (reply.error) {
      if (isWrong()) setCurrentPin(undefined);
      else if (isTemporary(toApiError(reply.error))) unanswered.current = pin;
      throw reply.error;
    }
    showToast(t('pin.saved'));
    onClose();
  }

  return (
    <Sheet visible title={t('pin.title')} onClose={onClose}>
      <Text>
        {t('pin.lead', { employeeNumber: employeeNumber ?? email ?? '' })}
      </Text>
      {isShared && !currentPin ? (
        <CurrentPin error={error} onTyped={setCurrentPin} />
      ) : (
        <NewPin onChosen={save} />
      )}
    </Sheet>
  );
}
