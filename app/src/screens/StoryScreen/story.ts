import {
  backsResult,
  countOf,
  describeResult,
  seriesBehind,
  type Idea,
  type Measurement,
} from '@frontline/core';
import { t } from 'i18next';
import { ideaPageUrl } from '../../api/pages';
import {
  formatCalendarDate,
  formatMoney,
  locale,
  toCalendarDate,
} from '../../helpers/format';
import { measurementChart } from '../../helpers/measurementChart';
import { pairOf, SIDES, stillOf } from '../../helpers/media/pairing';
import { describeOrigin } from '../../helpers/media/provenance';
import { RATED_FIELDS } from '../../helpers/ratings';
import { serverUrl } from '../../helpers/device/serverAddress';
import { qrMarkup } from '../AdminScreen/access/qrMarkup';
import { fitText } from './fitText';
import { markup, type Markup } from './markup';
import { sheetStyle } from './sheetStyle';

/** The height that is left for the passages' text, and what each extra takes from it. */
const HEIGHTS = {
  text: 445,
  pictures: 186,
  chart: 50,
  readings: 24,
  notice: 78,
};

const dayOf = (time: string) =>
  formatCalendarDate(toCalendarDate(new Date(time)));

function chart(measurement: Measurement): Markup {
  return markup`<div class="chart">
    ${measurementChart(measurement).bars.map(
      ({ side, label, reading, percent }) =>
        markup`<span>${label}</span><div class="bar ${side}" style="width: ${percent}%"></div><b class="clamp">${reading}</b>`,
    )}
  </div>`;
}

/** Only the pair that the confirms fixed, since the sheet says who verified it. */
function picturesOf(idea: Idea): Markup[] {
  const pair = pairOf(idea);
  return SIDES.flatMap((side) => {
    const item = pair[side];
    const still = item && stillOf(item);
    const label = t(`measuring.${side}`);
    return still
      ? markup`<figure><div><img src="${serverUrl(still)}" alt="${item.caption ?? label}" /><b>${label}</b></div><figcaption class="clamp">${describeOrigin(item)}</figcaption></figure>`
      : [];
  });
}

/** What a reader must know before copying it: an open concern, and a slip. */
function noticesOf({ concerns, hold }: Idea): Markup[] {
  const [concern] = concerns;
  const [check] = hold?.checks ?? [];
  const notice = (kind: string, title: string, text: string | null) =>
    markup`<aside class="${kind}"><b class="clamp">${title}</b><p class="clamp">${text}</p></aside>`;
  return [
    concern &&
      notice(
        'concern',
        t('story.concern', {
          count: concerns.length,
          name: concern.author.displayName,
        }),
        concern.text ?? t('story.concernWithoutText'),
      ),
    check?.outcome === 'slipped' &&
      notice(
        'slip',
        t('story.slipped', {
          name: check.author.displayName,
          date: dayOf(check.createdAt),
        }),
        check.comment,
      ),
  ].flatMap((part) => part || []);
}

function readingsOf({ readings, measurement }: Idea): string | undefined {
  const series = seriesBehind(readings.series, measurement?.unit);
  if (!series || !backsResult(series, measurement)) return undefined;
  return t('story.readings', {
    readings: t('story.readingCount', { count: countOf(series) }),
    days: t('story.dayCount', { count: series.days }),
    people: t('story.peopleCount', { count: series.people }),
  });
}

function figuresOf(idea: Idea, currency: string): Markup[] {
  const { measurement, savingsEstimate } = idea;
  const figures = [
    [measurement && measurementChart(measurement).change, measurement?.what],
    [
      savingsEstimate ? formatMoney(savingsEstimate, currency) : null,
      t('idea.fields.savingsEstimate'),
    ],
    ...RATED_FIELDS.map((name) => [
      idea[name] && t('story.rating', { value: idea[name] }),
      t(`idea.fields.${name}`),
    ]),
  ];
  return figures.flatMap(([value, label]) =>
    value
      ? markup`<div><b class="clamp">${value}</b><span class="clamp">${label}</span></div>`
      : [],
  );
}

/** A done idea on one sheet, whatever the length of its texts. The phone and the browser print the same markup. */
export function storyMarkup(idea: Idea, currency: string): string {
  const pictures = picturesOf(idea);
  const notices = noticesOf(idea);
  const readings = readingsOf(idea);
  const [check] = idea.hold?.checks ?? [];
  const texts = { ...idea, verifyResult: describeResult(idea, locale) };
  const passages = (
    ['relateText', 'experimentText', 'verifyResult', 'reviewText'] as const
  ).map((name) => ({
    name,
    text: (texts[name] ?? '').replace(/\n\s*\n/g, '\n'),
  }));
  const { size, lines } = fitText(
    passages.map(({ text }) => text),
    HEIGHTS.text -
      (pictures.length > 0 ? HEIGHTS.pictures : 0) -
      (idea.measurement ? HEIGHTS.chart : 0) -
      (readings ? HEIGHTS.readings : 0) -
      notices.length * HEIGHTS.notice,
  );
  const names = (people: { displayName: string }[]) =>
    people.map(({ displayName }) => displayName).join(', ');
  const verifiers = idea.voting.votes
    .filter(({ counts }) => counts)
    .map(({ verifier: { displayName: name }, basis }) =>
      basis ? t(`story.basis.${basis}`, { name }) : name,
    );
  const address = ideaPageUrl(idea.id);
  const finished = dayOf(idea.completedAt ?? idea.stepChangedAt);

  return markup`<style>${sheetStyle}</style>
    <article class="sheet">
      ${notices}
      <header>
        <div class="dates">
          <p class="clamp">${t('story.byline', { team: idea.teamName, date: finished })}</p>
          ${check?.outcome === 'held' && markup`<b>${t('story.held', { date: dayOf(check.createdAt) })}</b>`}
        </div>
        <h1 class="clamp" style="font-size: ${idea.title.length > 70 ? 22 : 30}px">${idea.title}</h1>
      </header>
      <div class="body">
        ${pictures.length > 0 && markup`<div class="pictures">${pictures}</div>`}
        ${passages.map(
          ({ name, text }, index) =>
            markup`<section>
              <h2>${t(`idea.fields.${name}`)}</h2>
              <p class="clamp" style="font-size: ${size}px; -webkit-line-clamp: ${lines[index]}">${text}</p>
              ${name === 'verifyResult' && idea.measurement && chart(idea.measurement)}
              ${name === 'verifyResult' && readings && markup`<small class="clamp">${readings}</small>`}
            </section>`,
        )}
      </div>
      <div class="figures">${figuresOf(idea, currency)}</div>
      <footer>
        <section>
          <h2>${t('story.people')}</h2>
          <b class="clamp">${names(idea.people)}</b>
          ${verifiers.length > 0 && markup`<p class="clamp">${t('story.resultVerifiedBy', { names: verifiers.join(', ') })}</p>`}
        </section>
        <p class="scan">${t(idea.hasConcern ? 'story.scanToRead' : 'story.scan')}</p>
        ${qrMarkup(address, address)}
      </footer>
    </article>`.source;
}
