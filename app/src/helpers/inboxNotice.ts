import { placeOfNotice, type Notice } from '@frontline/core';
import { t } from 'i18next';
import type { RootNavigation } from '../constants/routes';

/** The event's sentence, without the idea's title. */
export function describeEvent({
  kind,
  actorName,
}: Pick<Notice, 'kind' | 'actorName'>): string {
  return t([`inbox.events.${kind}`, 'inbox.otherEvent'], {
    name: actorName ?? t('inbox.someone'),
  });
}

export function describeNotice(notice: Notice): string {
  if (!notice.title) return describeEvent(notice);
  return t('inbox.notice', {
    event: describeEvent(notice),
    title: notice.title,
  });
}

export function openNotice(
  navigation: Pick<RootNavigation, 'navigate'>,
  notice: Pick<Notice, 'kind' | 'ideaId' | 'orderId'>,
): void {
  const place = placeOfNotice(notice);
  switch (place.type) {
    case 'idea':
      return navigation.navigate('IdeaDetail', {
        id: place.id,
        focus: place.focus,
      });
    case 'order':
      return navigation.navigate('Order', { id: place.id });
    case 'orderToSettle':
      return navigation.navigate('OrderToSettle', { id: place.id });
    case 'score':
      return navigation.navigate('Tabs', { screen: 'Score' }, { pop: true });
    case 'profile':
      return navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
    case 'reports':
      return navigation.navigate(
        'Tabs',
        { screen: 'Admin', params: { screen: 'AdminReports', initial: false } },
        { pop: true },
      );
  }
}
