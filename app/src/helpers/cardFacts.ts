import type { IdeaCard } from '@frontline/core';
import { t } from 'i18next';
import { serverUrl } from './device/serverAddress';
import { formatChange } from './format';

/** A win's Before and After, or else the cover. */
export function picturesOf({
  win,
  thumbnailUrl,
}: Pick<IdeaCard, 'win' | 'thumbnailUrl'>): { uri: string; label?: string }[] {
  if (win?.beforeUrl && win.afterUrl)
    return [
      { uri: serverUrl(win.beforeUrl), label: t('feed.before') },
      { uri: serverUrl(win.afterUrl), label: t('feed.after') },
    ];
  const only = win?.afterUrl ?? thumbnailUrl;
  return only ? [{ uri: serverUrl(only) }] : [];
}

/** What a win measured, such as "−37%". */
export function changeOf(win: IdeaCard['win']): string | undefined {
  const percent = win?.percentChange;
  if (!percent) return undefined;
  const change = formatChange(Math.round(percent) || percent);
  return t('feed.percent', { change });
}
