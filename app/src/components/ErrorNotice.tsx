import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../helpers/errorMessage';
import { Banner } from './Banner';

type Props = {
  /** A string or an API error. Without one, nothing is shown. */
  error: unknown;
  onRetry?: () => void;
};

export function ErrorNotice({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={errorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
