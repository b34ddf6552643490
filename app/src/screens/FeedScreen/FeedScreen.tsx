import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useIsSplit } from '../../components/useIsWide';
import { FeedList } from './FeedList';
import { YourTurn } from './YourTurn';

/** In a split window the list stands beside the stack, and this is the page that its ideas open over. */
export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  return useIsSplit() ? (
    <Screen>
      <YourTurn />
      <EmptyState
        icon="zap"
        title={t('feed.choose')}
        hint={t('feed.chooseHint')}
      />
    </Screen>
  ) : (
    <Screen scroll={false}>
      <FeedList lead={<YourTurn />} />
    </Screen>
  );
}
