import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DiscardSheet } from '../../../components/DiscardSheet';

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
      <DiscardSheet
        what="edits"
        visible={asking}
        onDiscard={onDiscard}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
