import type { Account } from '@frontline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';

type Props = { account: Account; trailing?: ReactNode; onPress?: () => void };

export function AccountRow({ account, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { role, active, hasSignedIn, invitationRefused } = account;
  const details: string[] = [t(`roles.${role}`)];
  if (!active) details.push(t('admin.people.deactivated'));
  else if (invitationRefused) details.push(t('admin.people.invitationRefused'));
  else if (account.invitationUnsent) details.push(t('admin.people.notInvited'));
  else if (!hasSignedIn)
    details.push(
      t(account.email ? 'admin.people.invited' : 'admin.people.notSignedIn'),
    );
  const known = [account.employeeNumber, account.email].filter(Boolean);
  return (
    <ListRow
      {...row}
      leading={<Avatar person={account} />}
      title={account.displayName}
      subtitle={`${known.join(' · ')}\n${details.join(' · ')}`}
    />
  );
}
