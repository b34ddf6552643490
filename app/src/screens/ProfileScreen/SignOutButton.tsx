import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSession } from '../../hooks/useSession';
import { useAppSelector } from '../../hooks/useStore';
import { useUnsentCount } from '../../hooks/useUnsentCount';
import { selectWithdrawingCount } from '../../reducers/outbox.selectors';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsentCount = useUnsentCount();
  const withdrawingCount = useAppSelector(selectWithdrawingCount);
  // As it was at the press, so that the warning does not change while it is read.
  const [warning, setWarning] = useState('');

  function ask() {
    const warnings = [
      unsentCount > 0 && t('profile.unsent', { count: unsentCount }),
      withdrawingCount > 0 &&
        t('profile.withdrawing', { count: withdrawingCount }),
    ].filter(Boolean);
    if (warnings.length > 0) setWarning(warnings.join('\n\n'));
    else signOut();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('profile.signOut')}
        onPress={ask}
      />
      <ConfirmSheet
        visible={warning !== ''}
        danger
        title={t('profile.unsentTitle')}
        message={warning}
        confirmLabel={t('profile.signOutAnyway')}
        onConfirm={signOut}
        onClose={() => setWarning('')}
      />
    </>
  );
}
