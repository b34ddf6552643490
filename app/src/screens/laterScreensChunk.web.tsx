// The Feed and New idea show without these screens, whose code follows once someone is signed in.
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { codeChunk } from '../components/codeChunk';
import { ErrorNotice } from '../components/ErrorNotice';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import type * as Screens from './laterScreens';

function Waiting({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      {onRetry ? (
        <ErrorNotice error={t('media.notLoaded')} onRetry={onRetry} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

const chunk = codeChunk(() => import('./laterScreens'));
const later = <Props extends object>(
  pick: (screens: typeof Screens) => ComponentType<Props>,
) => chunk.part(pick, Waiting);

export const preloadScreens = chunk.preload;
export const IdeaDetailScreen = later((all) => all.IdeaDetailScreen);
export const InboxScreen = later((all) => all.InboxScreen);
export const OrderScreen = later((all) => all.OrderScreen);
export const SearchScreen = later((all) => all.SearchScreen);
export const VerificationQueueScreen = later(
  (all) => all.VerificationQueueScreen,
);
