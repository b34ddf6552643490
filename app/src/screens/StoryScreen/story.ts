import type { Idea, Measurement } from '@frontline/core';
import { t } from 'i18next';
import { create as createQrCode } from 'qrcode';
import { ideaPageUrl } from '../../api/pages';
import {
  formatCalendarDate,
  formatMoney,
  toCalendarDate,
} from '../../helpers/format';
import { measurementChart } from '../../helpers/measurementChart';
import { afterPhoto, beforePhoto } from '../../helpers/media/pairing';
import { RATED_FIELDS } from '../../helpers/ratings';
import { serverUrl } from '../../helpers/device/serverAddress';
import { markup, type Markup } from './markup';
import { LINE_HEIGHT, SHEET, sheetStyle } from './sheetStyle';

/** The height that is left for the passages' text, and what each extra takes from it. */
const HEIGHTS = { text: 445, pictures: 166, chart: 50 };
const TYPE_SIZES = [20, 18, 16, 14, 13];
/** A generous width of a letter, as a share of the type size. */
const LETTER_WIDTH = 0.56;
const QR_MARGIN = 4;

/** The largest type that the texts fit in. Where none does, the longest ones lose lines. */
function fitText(
  texts: string[],
  room: number,
): { size: number; lines: number[] } {
  const linesAt = (size: number) =>
    texts.map((text) =>
      text
        .split('\n')
        .reduce(
          (sum, line) =>
            sum +
            Math.max(
              1,
              Math.ceil((line.length * size * LETTER_WIDTH) / SHEET.width),
            ),
          0,
        ),
    );
  const total = (lines: number[]) =>
    lines.reduce((sum, count) => sum + count, 0);
  const capacity = (size: number) => Math.floor(room / (size * LINE_HEIGHT));
  const size =
    TYPE_SIZES.find((each) => total(linesAt(each)) <= capacity(each)) ??
    Math.min(...TYPE_SIZES);

  const needed = linesAt(size);
  let most = capacity(size);
  const capped = () => needed.map((count) => Math.min(count, most));
  while (total(capped()) > capacity(size)) most -= 1;
  const spare = Math.floor((capacity(size) - total(capped())) / texts.length);
  return { size, lines: capped().map((count) => count + spare) };
}

function qrCode(address: string): Markup {
  const { size, data } = createQrCode(address).modules;
  const squares = Array.from(data, (dark, index) =>
    dark
      ? `M${(index % size) + QR_MARGIN} ${Math.floor(index / size) + QR_MARGIN}h1v1h-1z`
      : '',
  );
  const side = size + 2 * QR_MARGIN;
  return markup`<svg role="img" aria-label="${address}" viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges"><path d="${squares}" /></svg>`;
}

function chart(measurement: Measurement): Markup {
  return markup`<div class="chart">
    ${measurementChart(measurement).bars.map(
      ({ side, label, reading, percent }) =>
        markup`<span>${label}</span><div class="bar ${side}" style="width: ${percent}%"></div><b class="clamp">${reading}</b>`,
    )}
  </div>`;
}

function picturesOf({ media }: Idea): Markup[] {
  const pair = { before: beforePhoto(media), after: afterPhoto(media) };
  return (['before', 'after'] as const).flatMap((side) => {
    const item = pair[side];

    const label = t(`measuring.${side}`);
    return item
      ? markup`<figure><img src="${serverUrl(item.url)}" alt="${item.caption ?? label}" /><figcaption>${label}</figcaption></figure>`
      : [];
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
  const passages = (
    ['relateText', 'experimentText', 'verifyResult', 'reviewText'] as const
  ).map((name) => ({
    name,
    text: (idea[name] ?? '').replace(/\n\s*\n/g, '\n'),
  }));
  const { size, lines } = fitText(
    passages.map(({ text }) => text),
    HEIGHTS.text -
      (pictures.length > 0 ? HEIGHTS.pictures : 0) -
      (idea.measurement ? HEIGHTS.chart : 0),
  );
  const names = (people: { displayName: string }[]) =>
    people.map(({ displayName }) => displayName).join(', ');
  const verifiers = idea.voting.votes
    .filter(({ counts }) => counts)
    .map(({ verifier }) => verifier);
  const finished = formatCalendarDate(
    toCalendarDate(new Date(idea.completedAt ?? idea.stepChangedAt)),
  );

  return markup`<style>${sheetStyle}</style>
    <article class="sheet">
      <header>
        <p class="clamp">${t('story.byline', { team: idea.teamName, date: finished })}</p>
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
            </section>`,
        )}
      </div>
      <div class="figures">${figuresOf(idea, currency)}</div>
      <footer>
        <section>
          <h2>${t('story.people')}</h2>
          <b class="clamp">${names(idea.people)}</b>
          ${verifiers.length > 0 && markup`<p class="clamp">${t('story.verifiedBy', { names: names(verifiers) })}</p>`}
        </section>
        <p class="scan">${t('story.scan')}</p>
        ${qrCode(ideaPageUrl(idea.id))}
      </footer>
    </article>`.source;
}
