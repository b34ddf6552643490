import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useIsSplit } from '../../components/useIsWide';
import { InboxList } from './InboxList';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  return useIsSplit() ? (
    <Screen>
      <EmptyState
        icon="inbox"
        title={t('inbox.choose')}
        hint={t('feed.chooseHint')}
      />
    </Screen>
  ) : (
    <Screen scroll={false}>
      <InboxList />
    </Screen>
  );
}
