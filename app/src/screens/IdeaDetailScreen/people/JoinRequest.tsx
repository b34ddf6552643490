import type { Person } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDropJoinRequestMutation } from '../../../api/collaborators';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListRow } from '../../../components/ListRow';
import { RequestSheet } from '../../../components/RequestSheet';
import { Text } from '../../../components/Text';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { colors, spacing } from '../../../theme';

type Props = {
  ideaId: string;
  applicant: Person;
  /** Given while the idea is full. */
  whyNotAccept: string | false;
  onAccept: () => void;
};

export function JoinRequest({
  ideaId,
  applicant,
  whyNotAccept,
  onAccept,
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [decline] = useDropJoinRequestMutation();
  const [isDeclining, setDeclining] = useState(false);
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
          disabled={Boolean(offlineReason)}
          onPress={() => setDeclining(true)}
        />
        <Button
          label={t('people.accept')}
          accessibilityLabel={t('people.acceptName', { name })}
          disabled={Boolean(offlineReason || whyNotAccept)}
          onPress={onAccept}
        />
      </ButtonRow>
      {whyNotAccept && <Text variant="meta">{whyNotAccept}</Text>}
      {isDeclining && (
        <RequestSheet
          danger
          title={t('people.declineTitle', { name })}
          message={t('people.declineTold')}
          confirmLabel={t('people.decline')}
          disabledReason={offlineReason}
          onSubmit={() => decline({ ideaId, userId: applicant.id }).unwrap()}
          onClose={() => setDeclining(false)}
        />
      )}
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
