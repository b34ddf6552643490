import type { CardCheck } from '@frontline/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardSignInMutation, useCheckCardMutation } from '../../api/access';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { toApiError } from '../../helpers/apiError';
import { showLanguageSoon } from '../../helpers/device/languageChoice';
import { newId } from '../../helpers/newId';
import { useDeviceToken } from '../../hooks/useDeviceToken';
import { useSignedOutFields } from '../../hooks/useSignedOutFields';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import { deviceRevoked } from '../../reducers/session.reducer';
import { NewPin } from './NewPin';

type Props = { scanned: string | null; onClose: () => void };
type Attempt = { id: string; onSend: () => void; onSignedIn: () => void };

/** A scanner that acts as a keyboard types the QR code's whole address. */
const codeIn = (typed: string) => typed.replace(/^.*card=/i, '').slice(0, 64);

function CardSteps({
  scanned,
  onClose,
  id,
  onSend,
  onSignedIn,
}: Props & Attempt): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deviceToken = useDeviceToken();
  const [typed, setTyped] = useState(scanned ?? '');
  const [holder, setHolder] = useState<CardCheck>();
  const [checkCard] = useCheckCardMutation();
  const [cardSignIn] = useCardSignInMutation();
  const code = codeIn(typed);

  async function signIn(pin?: string) {
    onSend();
    await cardSignIn({ id, code, pin, deviceToken })
      .unwrap()
      .catch((thrown: unknown) => {
        const { status, message } = toApiError(thrown);
        if (deviceToken && status === 401) dispatch(deviceRevoked(message));
        throw thrown;
      });
    onSignedIn();
  }
  async function greet() {
    const found = await checkCard({ id, code }).unwrap();
    if (found.locale) await showLanguageSoon(found.locale);
    setHolder(found);
  }
  const [proceed, { isLoading, error }, clearError] = useSubmit(() =>
    holder ? signIn() : greet(),
  );
  const checkScanned = useEffectEvent(() => scanned && proceed());
  useEffect(() => void checkScanned(), []);

  return (
    <Sheet
      visible
      title={
        holder ? t('card.hello', { name: holder.displayName }) : t('card.title')
      }
      onClose={onClose}
      footer={
        !holder?.needsPin && (
          <>
            <ErrorNotice error={error} />
            <Button
              label={t(holder ? 'welcome.signIn' : 'card.continue')}
              busy={isLoading}
              disabled={code.trim() === ''}
              onPress={() => proceed()}
            />
          </>
        )
      }
    >
      {holder ? (
        <Text>{t(holder.needsPin ? 'card.pinLead' : 'card.linkLead')}</Text>
      ) : (
        <TextField
          label={t('card.code')}
          hint={t('card.codeHint')}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            clearError();
          }}
          onSubmitEditing={() => proceed()}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={!scanned}
        />
      )}
      {holder?.needsPin && <NewPin onChosen={signIn} />}
    </Sheet>
  );
}

/** Keeps the id of an unanswered try on the device, since only that id may use the card again. */
export function CardSheet(props: Props): ReactElement | null {
  const [freshId] = useState(newId);
  const saved = useSignedOutFields('card');
  if (!saved) return null;
  const [unanswered, keep] = saved;
  const id = unanswered?.id ?? freshId;
  return (
    <CardSteps
      {...props}
      id={id}
      onSend={() => keep({ id })}
      onSignedIn={() => keep(undefined)}
    />
  );
}
