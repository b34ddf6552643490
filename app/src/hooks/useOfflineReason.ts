import { useTranslation } from 'react-i18next';
import { useOnline } from './useOnline';

/** The `disabledReason` of an action that needs the server. */
export function useOfflineReason(): string | false {
  const { t } = useTranslation();
  return !useOnline() && t('common.needsConnection');
}
