import type { Person } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDropJoinRequestMutation } from '../../../api/collaborators';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { useOnline } from '../../../hooks/useOnline';
import { colors, spacing } from '../../../theme';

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
    <View style={styles.request}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  request: {
    gap: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
