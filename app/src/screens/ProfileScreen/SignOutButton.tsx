import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSession } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useUnsentCount';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsentCount = useUnsentCount();
  // As it was at the press, so that the warning does not change while it is read.
  const [warnedOf, setWarnedOf] = useState(0);

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('profile.signOut')}
        onPress={() => (unsentCount > 0 ? setWarnedOf(unsentCount) : signOut())}
      />
      <ConfirmSheet
        visible={warnedOf > 0}
        danger
        title={t('profile.unsentTitle')}
        message={t('profile.unsent', { count: warnedOf })}
        confirmLabel={t('profile.signOutAnyway')}
        onConfirm={signOut}
        onClose={() => setWarnedOf(0)}
      />
    </>
  );
}
