import { CYCLE_STEPS, type Dashboard, type TeamFigures } from '@frontline/core';
import { t } from 'i18next';
import {
  formatCalendarDate,
  formatDay,
  formatMoney,
  formatNumber,
  formatPercent,
  toCalendarDate,
} from '../../helpers/format';
import { colors } from '../../theme';
import { markup, type Markup } from '../StoryScreen/markup';
import { sheetStyle } from '../StoryScreen/sheetStyle';
import { formatRating } from './formatRating';
import { TEAM_COLUMNS, teamFigure } from './teamColumns';

/** As many rows as the page has room for. */
const TEAMS_SHOWN = 20;

const pageStyle: Markup = {
  source: `
.sheet { gap: 12px; }
header .title { padding: 0; font-size: 20px; color: inherit; background: none; }
.figures { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8px; }
.figures div { min-width: 0; padding: 8px 10px; font-size: 12px; }
.figures b { display: block; font-size: 18px; }
.trend { display: flex; align-items: flex-end; gap: 6px; height: 110px; font-size: 11px; text-align: center; }
.trend div { flex: 1; }
.trend i { display: block; min-height: 1px; border-radius: 3px; background: ${colors.action}; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 12px; text-align: right; }
th:first-child { width: 36%; text-align: left; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
tbody tr { border-top: 1px solid ${colors.border}; }
`,
};

export type ImpactReport = {
  organization: string;
  team: string;
  days: number;
  dashboard: Dashboard;
  teams: TeamFigures[];
};

function figures(dashboard: Dashboard): Markup {
  const { roi, currency, totalHours, hourlyCost } = dashboard;
  const money = (amount: number) => formatMoney(Math.round(amount), currency);
  const isChecked = dashboard.heldCount + dashboard.slippedCount > 0;
  const tiles = [
    [t('impact.roi'), roi === null ? '–' : formatPercent(roi)],
    [t('impact.savings'), money(dashboard.totalSavings)],
    [
      t('impact.invested', {
        hours: formatNumber(totalHours),
        rate: formatMoney(hourlyCost, currency),
      }),
      money(totalHours * hourlyCost),
    ],
    [t('impact.pageHeld'), isChecked ? money(dashboard.heldSavings) : '–'],
    [t('impact.completed'), formatNumber(dashboard.completedCount)],
    [t('impact.morale'), formatRating(dashboard.averageMorale)],
    [t('impact.customer'), formatRating(dashboard.averageCustomer)],
  ];
  return markup`<div class="figures">${tiles.map(([label, figure]) => markup`<div><b>${figure}</b>${label}</div>`)}</div>`;
}

function trend({ trend: spans }: Dashboard): Markup {
  const most = Math.max(...spans.map(({ completedCount }) => completedCount));
  return markup`<section><h2>${t('impact.measures.completedCount')}</h2><div class="trend">${spans.map(
    ({ from, completedCount }) =>
      markup`<div>${formatNumber(completedCount)}<i style="height: ${(70 * completedCount) / most}px"></i>${formatDay(toCalendarDate(new Date(from)))}</div>`,
  )}</div></section>`;
}

function teamTable(teams: TeamFigures[]): Markup {
  const largest = [...teams]
    .sort((a, b) => b.peopleCount - a.peopleCount)
    .slice(0, TEAMS_SHOWN);
  const leftOut = teams.length - largest.length;
  return markup`<section><table>
    <thead><tr><th>${t('impact.team')}</th>${TEAM_COLUMNS.map((column) => markup`<th>${t(`impact.teamColumns.${column}`)}</th>`)}</tr></thead>
    <tbody>${teams
      .filter((team) => largest.includes(team))
      .map(
        (team) =>
          markup`<tr><th>${team.name}</th>${TEAM_COLUMNS.map((column) => markup`<td>${teamFigure(team, column)}</td>`)}</tr>`,
      )}</tbody>
    </table>${leftOut > 0 && markup`<small>${t('impact.moreTeams', { count: leftOut })}</small>`}</section>`;
}

/** Impact on one printed page. */
export function impactPage({
  organization,
  team,
  days,
  dashboard,
  teams,
}: ImpactReport): string {
  const date = formatCalendarDate(toCalendarDate(new Date()));
  const steps = CYCLE_STEPS.map((step) =>
    t('impact.stepCount', {
      step: t(`steps.${step}`),
      count: dashboard.ideasByStep[step],
    }),
  );
  return markup`<style>${sheetStyle}${pageStyle}</style><article class="sheet">
    <header><b class="clamp title">${t('impact.pageTitle', { organization })}</b>
    <p class="clamp">${t('impact.pageScope', { team, count: days, date })}</p></header>
    ${dashboard.completedCount > 0 ? [figures(dashboard), trend(dashboard)] : markup`<p>${t('impact.empty')}</p>`}
    <section><h2>${t('impact.byStep')}</h2><p>${steps.join(' · ')}</p></section>
    ${teamTable(teams)}</article>`.source;
}
