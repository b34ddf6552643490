import { PIN_LENGTH } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { CodeInput } from '../WelcomeScreen/CodeInput';

type Props = { error: unknown; onTyped: (pin: string) => void };

/** A shared device asks for it before anything that outlasts the session. */
export function CurrentPin({ error, onTyped }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <>
      <Text variant="strong">{t('pin.current')}</Text>
      <CodeInput
        isSecret
        label={t('pin.current')}
        value={typed}
        onChange={(digits) => {
          const isWhole = digits.length === PIN_LENGTH;
          setTyped(isWhole ? '' : digits);
          if (isWhole) onTyped(digits);
        }}
      />
      <ErrorNotice error={error} />
    </>
  );
}
