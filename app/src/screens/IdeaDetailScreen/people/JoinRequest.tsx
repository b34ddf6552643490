import type { Person } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDropJoinRequestMutation } from '../../../api/collaborators';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { useOnline } from '../../../hooks/useOnline';

type Props = { ideaId: string; applicant: Person; onAccept: () => void };

export function JoinRequest({
  ideaId,
  applicant,
  onAccept,
}: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [decline, { isLoading, error }] = useDropJoinRequestMutation();
  const name = applicant.displayName;
  return (
    <Card>
      <ListRow
        leading={<Avatar person={applicant} size={40} />}
        title={name}
        subtitle={t('people.asksToJoin')}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('people.decline')}
          accessibilityLabel={t('people.declineName', { name })}
          busy={isLoading}
          disabled={!online}
          onPress={() => decline({ ideaId, userId: applicant.id })}
        />
        <Button
          label={t('people.accept')}
          accessibilityLabel={t('people.acceptName', { name })}
          disabled={!online}
          onPress={onAccept}
        />
      </ButtonRow>
      <ErrorNotice error={error} />
    </Card>
  );
}
