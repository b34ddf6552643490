import {
  ideaFieldsSchema,
  type CycleStep,
  type Idea,
  type IdeaField,
  type IdeaFields,
  type Measurement,
  type PairField,
} from '@frontline/core';
import { t } from 'i18next';
import { amountText, readAmount } from '../../../helpers/format';

export type FormField = Exclude<IdeaField, 'helpWanted' | PairField>;

export type TypedMeasurement = Record<
  'what' | 'before' | 'after' | 'unit' | 'times' | 'unitCost',
  string
> & {
  per: NonNullable<Measurement['frequency']>['per'];
  /** Left out where lower is better, as it is in edits that an earlier release stored. */
  better?: 'higher';
};
export type TypedPlace = { name: string; teamId: string };
export type TextualField = Exclude<FormField, 'measurement' | 'places'>;

/** An idea's fields as they stand in the form, where a number may be half typed. */
export type FormValues = Record<TextualField, string> & {
  measurement: TypedMeasurement | null;
  places: TypedPlace[];
};

/** Keyed by field, or by a part of one such as `measurement.before` or `places.2`. */
export type FormErrors = Record<string, string | undefined>;

export const FIELDS_OF_STEP: Record<CycleStep, FormField[]> = {
  relate: ['title', 'relateText', 'proposal', 'teamId'],
  experiment: ['experimentText', 'experimentDate'],
  verify: ['verifyResult', 'measurement'],
  expand: ['expandText', 'places'],
  review: [
    'reviewText',
    'moraleImpact',
    'customerImpact',
    'savingsEstimate',
    'hoursInvested',
  ],
};

export const BLANK_MEASUREMENT: TypedMeasurement = {
  what: '',
  before: '',
  after: '',
  unit: '',
  times: '',
  per: 'day',
  unitCost: '',
};

export function withBetter(
  { better: _earlier, ...typed }: TypedMeasurement,
  better: Measurement['better'],
): TypedMeasurement {
  return better === 'higher' ? { ...typed, better } : typed;
}

export function toFormValues(idea: Idea): FormValues {
  const { measurement } = idea;
  return {
    title: idea.title,
    teamId: idea.teamId,
    relateText: idea.relateText,
    proposal: idea.proposal ?? '',
    experimentText: idea.experimentText ?? '',
    experimentDate: idea.experimentDate ?? '',
    // A generated sentence is left out of the form, so that it goes on following the numbers.
    verifyResult: idea.resultIsGenerated ? '' : (idea.verifyResult ?? ''),
    measurement: measurement && {
      what: measurement.what,
      before: amountText(measurement.before),
      after: amountText(measurement.after),
      unit: measurement.unit,
      times: amountText(measurement.frequency?.times),
      per: measurement.frequency?.per ?? BLANK_MEASUREMENT.per,
      unitCost: amountText(measurement.unitCost),
      ...(measurement.better === 'higher' && { better: 'higher' }),
    },
    expandText: idea.expandText ?? '',
    places: idea.places.map(({ name, teamId }) => ({
      name,
      teamId: teamId ?? '',
    })),
    reviewText: idea.reviewText ?? '',
    moraleImpact: amountText(idea.moraleImpact),
    customerImpact: amountText(idea.customerImpact),
    savingsEstimate: amountText(idea.savingsEstimate),
    hoursInvested: amountText(idea.hoursInvested),
  };
}

/** Text that is no number becomes NaN, which every schema refuses. */
function numberIn(typed: string): number | null {
  const amount = readAmount(typed);
  return amount.ok ? amount.value : NaN;
}

function measurementIn(typed: TypedMeasurement | null): unknown {
  if (!typed) return null;
  const { per, better = 'lower', ...texts } = typed;
  if (Object.values(texts).every((text) => text.trim() === '')) return null;
  const times = numberIn(typed.times);
  return {
    what: typed.what,
    before: numberIn(typed.before),
    after: numberIn(typed.after),
    unit: typed.unit,
    better,
    frequency: times === null ? null : { times, per },
    unitCost: numberIn(typed.unitCost),
  };
}

/** Whether the form holds a result, in words or in numbers, however incomplete. */
export function hasResult({ verifyResult, measurement }: FormValues): boolean {
  return verifyResult.trim() !== '' || measurementIn(measurement) !== null;
}

const isBlankPlace = ({ name, teamId }: TypedPlace) =>
  name.trim() === '' && teamId === '';

function inputFor(field: FormField, values: FormValues): unknown {
  switch (field) {
    case 'measurement':
      return measurementIn(values.measurement);
    case 'places':
      return values.places
        .filter((place) => !isBlankPlace(place))
        .map(({ name, teamId }) => ({ name, teamId: teamId || null }));
    case 'experimentDate':
      return values.experimentDate || null;
    case 'moraleImpact':
    case 'customerImpact':
    case 'savingsEstimate':
    case 'hoursInvested':
      return numberIn(values[field]);
    default:
      return values[field];
  }
}

function errorAt(
  field: FormField,
  part: PropertyKey | undefined,
  message: string,
  values: FormValues,
): FormErrors {
  if (part === undefined) return { [field]: message };
  if (field === 'places') {
    // Blank rows were left out, so the schema counts differently from the form.
    const rows = values.places.flatMap((place, row) =>
      isBlankPlace(place) ? [] : [row],
    );
    return { [`places.${rows[Number(part)]}`]: message };
  }
  if (part === 'frequency')
    return { 'measurement.times': t('measuring.timesInvalid') };
  if (part === 'unitCost')
    return { 'measurement.unitCost': t('measuring.unitCostInvalid') };
  return { [`${field}.${String(part)}`]: message };
}

/** Reads the named fields by the server's own schema. A field with an error is left out. */
export function readFields(
  names: FormField[],
  values: FormValues,
): { fields: Partial<IdeaFields>; errors: FormErrors } {
  const fields: Partial<IdeaFields> = {};
  const errors: FormErrors = {};
  for (const name of names) {
    const result = ideaFieldsSchema.shape[name].safeParse(
      inputFor(name, values),
    );
    if (result.success) Object.assign(fields, { [name]: result.data });
    for (const { path, message } of result.error?.issues ?? []) {
      Object.assign(errors, errorAt(name, path[0], message, values));
    }
  }
  return { fields, errors };
}

/** How often it happens, as far as the typed text can be read. */
export function timesOf({ times }: TypedMeasurement): number {
  const amount = readAmount(times);
  return amount.ok ? (amount.value ?? 0) : 0;
}
