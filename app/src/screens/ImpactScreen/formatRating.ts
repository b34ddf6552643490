import { t } from 'i18next';
import { formatNumber } from '../../helpers/format';

export function formatRating(mean: number | null): string {
  return mean === null
    ? '–'
    : t('impact.rating', { rating: formatNumber(Math.round(mean * 10) / 10) });
}
