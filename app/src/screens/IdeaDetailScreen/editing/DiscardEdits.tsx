import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';

type Props = { onDiscard: () => void };

export function DiscardEdits({ onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        label={t('idea.discardEdits')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('idea.discardEditsTitle')}
        message={t('idea.discardEditsMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => {
          setAsking(false);
          onDiscard();
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
