import { PIN_LENGTH } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePinSignInMutation } from '../../api/access';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { toApiError } from '../../helpers/apiError';
import { useAppDispatch } from '../../hooks/useStore';
import { cardScanned, deviceRevoked } from '../../reducers/session.reducer';
import { CodeInput } from './CodeInput';

type Props = { deviceToken: string };

/** A number, then a PIN. A badge scanner types the number and presses Enter, or Tab. */
export function PinForm({ deviceToken }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [employeeNumber, setEmployeeNumber] = useState('');
  const [pin, setPin] = useState('');
  const [signIn, { error, isLoading, isSuccess, reset }] =
    usePinSignInMutation();
  const busy = isLoading || isSuccess;

  function next() {
    const code = /#card=(\w+)/i.exec(typed)?.[1];
    if (code) dispatch(cardScanned(code));
    else setEmployeeNumber(typed.trim());
    setTyped('');
  }

  async function send(digits: string) {
    const reply = await signIn({ deviceToken, employeeNumber, pin: digits });
    if (!reply.error) return;
    const refusal = toApiError(reply.error);
    if (refusal.status === 401) dispatch(deviceRevoked(refusal.message));
    // Also when the network failed: its owner may walk away, and anyone could send it again.
    else setPin('');
  }

  if (!employeeNumber)
    return (
      <>
        <TextField
          label={t('shared.number')}
          hint={t('shared.numberHint')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={next}
          onKeyPress={(event) => {
            if (event.nativeEvent.key !== 'Tab' || !typed) return;
            event.preventDefault();
            next();
          }}
          maxLength={254}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
        />
        <Button
          label={t('card.continue')}
          disabled={!typed.trim()}
          onPress={next}
        />
      </>
    );

  return (
    <>
      <Text variant="strong">{t('shared.pinOf', { employeeNumber })}</Text>
      <CodeInput
        isSecret
        label={t('pin.label')}
        value={pin}
        onChange={(digits) => {
          if (busy || digits === pin) return;
          setPin(digits);
          if (digits.length === PIN_LENGTH) void send(digits);
        }}
      />
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => {
            setEmployeeNumber('');
            setPin('');
            reset();
          }}
        />
        <Button
          label={t('welcome.signIn')}
          busy={busy}
          disabled={pin.length < PIN_LENGTH}
          onPress={() => send(pin)}
        />
      </ButtonRow>
    </>
  );
}
