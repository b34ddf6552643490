import { newConcernBodySchema, type Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRaiseConcernMutation } from '../../../api/peerReview';
import { Button } from '../../../components/Button';
import { StatementSheet } from './StatementSheet';

type Props = { idea: Idea };

export function RaiseConcernButton({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [raiseConcern] = useRaiseConcernMutation();
  const [isOpen, setIsOpen] = useState(false);
  if (!idea.peerCan.raiseConcern) return null;
  return (
    <>
      <Button
        variant="quiet"
        icon="alert-triangle"
        label={t('concerns.raise')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StatementSheet
          formId={`concern:${idea.id}`}
          title={t('concerns.raise')}
          message={t('concerns.raiseMessage')}
          label={t('concerns.field')}
          rule={newConcernBodySchema.shape.text}
          confirmLabel={t('concerns.raiseAction')}
          sentMessage={t('concerns.raised')}
          offlineReason={t('concerns.offline')}
          onSend={(text, id) =>
            raiseConcern({ ideaId: idea.id, id, text }).unwrap()
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
