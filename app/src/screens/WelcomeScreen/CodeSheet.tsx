import { CODE_LENGTH } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { CodeInput } from './CodeInput';

export type CodeRequest = {
  email: string;
  /** What the sheet says of the mail. */
  lead?: 'codeSent' | 'codeSlow' | 'codeEarlier';
};

type Props = CodeRequest & { onClose: () => void };

export function CodeSheet({
  email,
  lead = 'codeSent',
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [verifyCode, verifying] = useVerifyCodeMutation();
  const [sendCode, resending] = useSendCodeMutation();
  const busy = verifying.isLoading || verifying.isSuccess;
  const canRetry =
    verifying.isError && isTemporary(toApiError(verifying.error));

  const verify = async (digits: string) => {
    resending.reset();
    const { error } = await verifyCode({ email, code: digits });
    // Clear a wrong code. After a failed request, keep it for Retry.
    if (error && !isTemporary(toApiError(error))) setCode('');
  };
  const type = (digits: string) => {
    if (busy || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) void verify(digits);
  };
  const resend = () => {
    verifying.reset();
    setCode('');
    void sendCode({ email });
  };

  return (
    <Sheet
      visible
      title={t('welcome.codeTitle')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('welcome.resend')}
            busy={resending.isLoading}
            onPress={resend}
          />
          <Button
            label={t('welcome.signIn')}
            busy={busy}
            disabled={code.length < CODE_LENGTH}
            onPress={() => verify(code)}
          />
        </ButtonRow>
      }
    >
      <Text>{t(`welcome.${lead}`, { email })}</Text>
      <CodeInput value={code} onChange={type} />
      <ErrorNotice
        error={verifying.error ?? resending.error}
        onRetry={canRetry ? () => verify(code) : undefined}
      />
      {resending.isSuccess && (
        <Banner tone="success" icon="mail" message={t('welcome.resent')} />
      )}
    </Sheet>
  );
}
