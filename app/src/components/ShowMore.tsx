import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

type Props = {
  list: {
    error: unknown;
    onRefresh: () => unknown;
    onLoadMore: (() => unknown) | undefined;
    loadingMore: boolean;
  };
  label?: string;
  disabled?: boolean;
};

/** Ends a list that is part of a longer page: why it failed to load, and a button for its next page. */
export function ShowMore({ list, label, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={list.error} onRetry={list.onRefresh} />
      {list.onLoadMore && (
        <Button
          variant="secondary"
          label={label ?? t('common.showMore')}
          busy={list.loadingMore}
          disabled={disabled}
          onPress={list.onLoadMore}
        />
      )}
    </>
  );
}
