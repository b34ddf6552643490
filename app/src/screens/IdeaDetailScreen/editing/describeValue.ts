import { t } from 'i18next';
import { formatCalendarDate } from '../../../helpers/format';
import { timesOf, type FormField, type FormValues } from './formValues';

/** A field's value as plain text, for setting two versions side by side. */
export function describeValue(
  name: FormField,
  values: FormValues,
  teams: { value: string; label: string }[],
): string {
  const teamName = (id: string) =>
    teams.find(({ value }) => value === id)?.label ?? '';
  switch (name) {
    case 'measurement': {
      if (!values.measurement) return '';
      const { what, before, after, unit, better, times, per, unitCost } =
        values.measurement;
      return [
        `${what}: ${before} → ${after} ${unit}`,
        t(`measuring.better.${better ?? 'lower'}`),
        times &&
          t('measuring.often', {
            count: timesOf(values.measurement),
            times,
            period: t(`measuring.per.${per}`),
          }),
        unitCost && `${t('measuring.unitCost')}: ${unitCost}`,
      ]
        .filter(Boolean)
        .join('\n');
    }
    case 'places':
      return values.places
        .map((place) =>
          [place.name, teamName(place.teamId)].filter(Boolean).join(' · '),
        )
        .join('\n');
    case 'teamId':
      return teamName(values.teamId);
    case 'experimentDate':
      return values.experimentDate && formatCalendarDate(values.experimentDate);
    default:
      return values[name];
  }
}
