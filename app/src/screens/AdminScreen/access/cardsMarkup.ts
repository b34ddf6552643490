import type { SignInCard } from '@frontline/core';
import { t } from 'i18next';
import { formatCalendarDate, toCalendarDate } from '../../../helpers/format';
import { currentLanguage } from '../../../i18n/language';
import { colors } from '../../../theme';
import { markup, type Markup } from '../../StoryScreen/markup';
import { SHEET } from '../../StoryScreen/sheetStyle';
import { qrMarkup } from './qrMarkup';

const CARDS_ON_SHEET = 10;

const style: Markup = {
  source: `
* { box-sizing: border-box; margin: 0; }
.sheet { width: ${SHEET.width}px; margin: 0 auto; font: 11px/1.3 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
.sheet + .sheet { break-before: page; padding-top: 8px; }
.heading { height: 26px; font-size: 14px; font-weight: 700; white-space: nowrap; overflow: hidden; }
.cards { display: grid; grid-template-columns: 1fr 1fr; }
.card { height: 180px; min-width: 0; padding: 8px 12px; display: flex; flex-direction: column; overflow: hidden; border: 1px dashed ${colors.outline}; break-inside: avoid; }
.name { flex: none; font-size: 16px; font-weight: 700; color: ${colors.indigo}; }
.name, .who { white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
.who { flex: none; }
.ways { flex: 1; min-height: 0; display: flex; align-items: center; gap: 6px; }
.ways div { display: grid; gap: 4px; }
svg { flex: none; width: 120px; height: 120px; margin-left: -8px; }
code { font: 700 20px/1.2 ui-monospace, monospace; white-space: nowrap; }`,
};

function cardMarkup(card: SignInCard): Markup {
  const { displayName, employeeNumber, email, code, url, expiresAt } = card;
  const lng = card.locale ?? currentLanguage();
  const date = formatCalendarDate(toCalendarDate(new Date(expiresAt)), lng);
  const site = url.replace(/^https:\/\/|\/app\/#.*$/g, '');
  return markup`<div class="card" lang="${lng}">
    <p class="name" dir="auto">${displayName}</p>
    <p class="who">${t('common.appName')} · ${employeeNumber ?? email}</p>
    <div class="ways">
      ${qrMarkup(url, t('cards.paper.qr', { name: displayName, lng }))}
      <div>
        <p>${t('cards.paper.how', { site, button: t('card.open', { lng }), lng })}</p>
        <code>${code}</code>
        <p>${t('cards.paper.terms', { date, lng })}</p>
      </div>
    </div>
  </div>`;
}

/** Sheets of cards to cut apart, each in its holder's language if that has been loaded. */
export function cardsMarkup(cards: SignInCard[], heading: string): string {
  const sheets = Array.from(
    { length: Math.ceil(cards.length / CARDS_ON_SHEET) },
    (_, page) =>
      cards.slice(page * CARDS_ON_SHEET, (page + 1) * CARDS_ON_SHEET),
  );
  return markup`<style>${style}</style>${sheets.map(
    (sheet) => markup`<div class="sheet">
      <p class="heading">${heading}</p>
      <div class="cards">${sheet.map(cardMarkup)}</div>
    </div>`,
  )}`.source;
}
