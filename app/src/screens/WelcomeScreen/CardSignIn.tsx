import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showStartingLanguage } from '../../helpers/device/languageChoice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { cardScanned } from '../../reducers/session.reducer';

const CardSheet = lazy(async () => ({
  default: (await import('./floorSignIn')).CardSheet,
}));

/** Opens by its button, or by itself when a card's QR code has led here. */
export function CardSignIn(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scanned = useAppSelector((state) => state.session.scannedCard);
  const [isTyping, setIsTyping] = useState(false);
  const close = () => {
    setIsTyping(false);
    dispatch(cardScanned(null));
    // The sheet may have changed to the language of the card.
    void showStartingLanguage();
  };
  return (
    <>
      <Button
        variant="onDark"
        icon="credit-card"
        label={t('card.open')}
        onPress={() => setIsTyping(true)}
      />
      {(isTyping || scanned !== null) && (
        <Suspense>
          <CardSheet key={scanned} scanned={scanned} onClose={close} />
        </Suspense>
      )}
    </>
  );
}
