import { PIN_LENGTH } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { useSubmit } from '../../hooks/useSubmit';
import { colors } from '../../theme';
import { CodeInput } from './CodeInput';

type Props = {
  /** Rejects with the server's refusal. */
  onChosen: (pin: string) => Promise<unknown>;
};

/** Asks for a new PIN twice, since it is typed unseen. */
export function NewPin({ onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string>();
  const [typed, setTyped] = useState('');
  const [differs, setDiffers] = useState(false);
  const label = t(first ? 'pin.again' : 'pin.choose');
  useAnnouncement(first !== undefined && label);

  const startOver = () => {
    setFirst(undefined);
    setTyped('');
  };
  const [submit, { isLoading, error }, clearError] = useSubmit((pin: string) =>
    onChosen(pin).catch((thrown: unknown) => {
      if (!isTemporary(toApiError(thrown))) startOver();
      throw thrown;
    }),
  );

  function type(digits: string) {
    if (isLoading || digits === typed) return;
    clearError();
    setDiffers(false);
    setTyped(digits);
    if (digits.length < PIN_LENGTH) return;
    if (first === digits) return void submit(digits);
    setTyped('');
    setFirst(first ? undefined : digits);
    setDiffers(first !== undefined);
  }

  return (
    <>
      <Text variant="strong">{label}</Text>
      <CodeInput isSecret label={label} value={typed} onChange={type} />
      {isLoading && <ActivityIndicator color={colors.action} aria-hidden />}
      <ErrorNotice
        error={differs ? t('pin.differs') : error}
        onRetry={error && first ? () => submit(first) : undefined}
      />
    </>
  );
}
