import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

type Props = { onDiscard: () => void; onClose: () => void };

/** Render it beside the rows: an upload may finish, and its row go, while this asks. */
export function CancelUploadSheet({ onDiscard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      title={t('media.upload.cancelTitle')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('media.keep')}
            onPress={onClose}
          />
          <Button
            variant="danger"
            label={t('common.discard')}
            onPress={() => {
              onClose();
              onDiscard();
            }}
          />
        </ButtonRow>
      }
    >
      <Text>{t('media.upload.cancelMessage')}</Text>
    </Sheet>
  );
}
