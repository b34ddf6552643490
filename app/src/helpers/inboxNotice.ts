import { placeOfNotice, type Notice } from '@frontline/core';
import { t } from 'i18next';
import type { RootNavigation } from '../constants/routes';

/** The event's sentence, without the idea's title. */
export function describeEvent({
  kind,
  actorName,
}: Pick<Notice, 'kind' | 'actorName'>): string {
  return t(`inbox.events.${kind}`, { name: actorName ?? t('inbox.someone') });
}

export function describeNotice(notice: Notice): string {
  return t('inbox.notice', {
    event: describeEvent(notice),
    title: notice.title,
  });
}

export function openNotice(
  navigation: Pick<RootNavigation, 'navigate'>,
  notice: Pick<Notice, 'kind' | 'ideaId'>,
): void {
  const place = placeOfNotice(notice);
  if (place) navigation.navigate('IdeaDetail', place);
  else navigation.navigate('Tabs', { screen: 'Score' }, { pop: true });
}
