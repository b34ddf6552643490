import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../constants/routes';

/** The action of a screen that has nothing to show. */
export function useBackToFeedAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return {
    label: t('idea.toFeed'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
  };
}
