import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme';
import { OrderSheet } from './OrderSheet';
import type { Place } from './usePlace';

/** Shows once a place has two files. */
export function ReorderButton({
  place,
}: {
  place: Place;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const files = [
    ...place.attached,
    ...place.unsent.filter(({ refusal }) => refusal === null),
  ];
  if (files.length < 2) return null;
  return (
    <>
      <Button
        variant="quiet"
        label={t('media.order.open')}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {isOpen && <OrderSheet files={files} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
