import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { AdminParams } from '../../../constants/routes';

export function TeamCardsButton({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<AdminParams>>();
  return (
    <Button
      variant="secondary"
      icon="credit-card"
      label={t('admin.titles.AdminCards')}
      onPress={() => navigation.navigate('AdminCards', { teamId })}
    />
  );
}
