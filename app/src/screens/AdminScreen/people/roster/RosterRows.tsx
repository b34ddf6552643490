import type { RosterItem, RosterPerson } from '@frontline/core';
import { t as translate } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../../components/ChoiceChips';
import { ListRow } from '../../../../components/ListRow';
import { fieldNames } from '../../../../helpers/changedFields';
import { formatNumber } from '../../../../helpers/format';
import { LongList } from './LongList';

/** What needs the admin comes first. */
const GROUPS = ['skipped', 'noted', 'updated', 'created', 'unchanged'] as const;
type Group = (typeof GROUPS)[number];

const LOOKS = {
  skipped: { icon: 'alert-circle', tone: 'danger' },
  updated: { icon: 'edit-2', tone: 'warning' },
  created: { icon: 'user-plus', tone: 'success' },
  unchanged: { icon: 'user', tone: 'neutral' },
} as const;

const LABELS = {
  displayName: 'name',
  employeeNumber: 'employeeNumber',
  email: 'email',
  teams: 'team',
  role: 'role',
  locale: 'locale',
} as const;

function isIn(group: Group, { outcome, notes }: RosterItem): boolean {
  return group === 'noted'
    ? outcome !== 'skipped' && notes.length > 0
    : outcome === group;
}

function inWords({ teams, role, locale, ...text }: Partial<RosterPerson>) {
  return {
    ...text,
    teams: teams?.join(', '),
    role: role && translate(`roles.${role}`),
    locale: locale && translate(`roster.languages.${locale}`),
  };
}

function describe(item: RosterItem): string {
  const [before, after] = [inWords(item.before), inWords(item)];
  const none = translate('admin.identity.none');
  const facts = [
    translate('roster.rows.line', { line: item.line }),
    after.employeeNumber,
    after.teams,
    item.role !== 'member' && after.role,
    after.locale,
    after.email,
  ];
  const changes = fieldNames(item.before).map((field) =>
    translate('roster.rows.change', {
      field: translate(`roster.fields.${LABELS[field]}`),
      from: before[field] ?? none,
      to: after[field] ?? none,
    }),
  );
  return [
    facts.filter(Boolean).join(' · '),
    ...changes,
    ...item.notes.map(({ message }) => message),
  ].join('\n');
}

/** A roster's rows, by what happens to them. */
export function RosterRows({ items }: { items: RosterItem[] }): ReactElement {
  const { t } = useTranslation();
  const groups = GROUPS.map((value) => ({
    value,
    rows: items.filter((item) => isIn(value, item)),
  })).filter(({ rows }) => rows.length > 0);
  const [open, setOpen] = useState(groups[0]?.value);
  return (
    <>
      <ChoiceChips
        label={t('roster.rows.show')}
        options={groups.map(({ value, rows }) => ({
          value,
          label: t(`roster.rows.groups.${value}`, {
            total: formatNumber(rows.length),
          }),
        }))}
        value={open}
        onChange={setOpen}
      />
      <LongList
        key={open}
        items={groups.find(({ value }) => value === open)?.rows ?? []}
        renderItem={(item) => (
          <ListRow
            {...LOOKS[item.outcome]}
            key={item.line}
            title={item.displayName ?? t('roster.rows.noName')}
            subtitle={describe(item)}
          />
        )}
      />
    </>
  );
}
