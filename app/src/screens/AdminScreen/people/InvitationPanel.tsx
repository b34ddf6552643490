import type { Account } from '@frontline/core';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useResendInvitationMutation,
  useWithdrawInvitationMutation,
} from '../../../api/people';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Panel } from '../../../components/Panel';
import { RequestSheet } from '../../../components/RequestSheet';
import { Text } from '../../../components/Text';
import type { AdminParams } from '../../../constants/routes';
import { showToast } from '../../../helpers/toast';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useSubmit } from '../../../hooks/useSubmit';
import { IdentitySheet } from './IdentitySheet';

type Props = { account: Account; onWithdrawn: () => void };

/** What an admin can do until an invited person signs in. */
export function InvitationPanel({ account, onWithdrawn }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, email, displayName: name } = account;
  const navigation = useNavigation<NavigationProp<AdminParams>>();
  const offlineReason = useOfflineReason();
  const [sheet, setSheet] = useState<'address' | 'withdraw'>();
  const close = () => setSheet(undefined);
  const [resendInvitation] = useResendInvitationMutation();
  const [withdrawInvitation] = useWithdrawInvitationMutation();

  const [resend, resending] = useSubmit(async () => {
    const sent = await resendInvitation(id).unwrap();
    showToast(t('admin.invitation.sent', { email: sent.email ?? name }));
  });
  const withdraw = async () => {
    await withdrawInvitation(id).unwrap();
    showToast(
      email
        ? t('admin.invitation.withdrawn')
        : t('admin.invitation.removed', { name }),
    );
    onWithdrawn();
  };

  const mailed = account.invitationUnsent ? 'unsent' : 'unused';
  const ending = email ? 'withdraw' : 'remove';

  return (
    <Panel title={t('admin.invitation.title')}>
      {account.invitationRefused ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t('admin.invitation.refused')}
        />
      ) : (
        <Text>{t(`admin.invitation.${email ? mailed : 'byCard'}`)}</Text>
      )}
      <ErrorNotice error={resending.error} />
      {email !== null && (
        <Button
          variant="secondary"
          label={t('admin.invitation.correct')}
          onPress={() => setSheet('address')}
        />
      )}
      <ButtonRow>
        {account.active && email === null && (
          <Button
            variant="secondary"
            label={t('cards.forPerson')}
            onPress={() => navigation.navigate('AdminCards', { userId: id })}
          />
        )}
        {account.active && email !== null && (
          <Button
            variant="secondary"
            label={t(
              account.invitationUnsent
                ? 'admin.invitation.send'
                : 'admin.invitation.resend',
            )}
            busy={resending.isLoading}
            onPress={() => void resend()}
          />
        )}
        <Button
          variant="secondary"
          label={t(`admin.invitation.${ending}`)}
          onPress={() => setSheet('withdraw')}
        />
      </ButtonRow>
      {sheet === 'address' && (
        <IdentitySheet field="email" account={account} onClose={close} />
      )}
      {sheet === 'withdraw' && (
        <RequestSheet
          danger
          title={t(`admin.invitation.${ending}Title`, { name })}
          message={
            email
              ? t('admin.invitation.withdrawMessage', { email })
              : t('admin.invitation.removeMessage')
          }
          confirmLabel={t(`admin.invitation.${ending}`)}
          disabledReason={offlineReason}
          onSubmit={withdraw}
          onClose={close}
        />
      )}
    </Panel>
  );
}
