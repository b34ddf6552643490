import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useMe } from '../../hooks/useMe';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { cardScanned } from '../../reducers/session.reducer';

/** For a card that is scanned with a phone on which someone is signed in. */
export function ScannedCardPrompt(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { displayName } = useMe();
  const { signOut } = useSession();
  const scanned = useAppSelector((state) => state.session.scannedCard);
  return (
    <ConfirmSheet
      visible={scanned !== null}
      title={t('card.switchTitle')}
      message={t('card.switchHint', { name: displayName })}
      confirmLabel={t('profile.signOut')}
      onConfirm={signOut}
      onClose={() => dispatch(cardScanned(null))}
    />
  );
}
