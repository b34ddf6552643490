import type { Unmet } from '../contract/common.ts';
import type { IdeaField, IdeaFields } from '../contract/ideaFields.ts';
import { codeOf, phrase, toUnmet, word } from '../words/phrase.ts';
import {
  sharedWords,
  type RulePhrase,
  type SharedCatalog,
} from '../words/shared.ts';
import { CONFIRMS_NEEDED } from './verification.ts';

export const CYCLE_STEPS = [
  'relate',
  'experiment',
  'verify',
  'expand',
  'review',
] as const;
export const STEPS = ['draft', ...CYCLE_STEPS, 'done', 'archived'] as const;
export type CycleStep = (typeof CYCLE_STEPS)[number];
export type Step = (typeof STEPS)[number];

export function isCycleStep(step: Step): step is CycleStep {
  return (CYCLE_STEPS as readonly Step[]).includes(step);
}

export function stepAfter(step: CycleStep): CycleStep | 'done' {
  return CYCLE_STEPS[CYCLE_STEPS.indexOf(step) + 1] ?? 'done';
}

/** Whether an idea now at `current` has left `step` behind. */
export function hasPassed(current: Step, step: CycleStep): boolean {
  return STEPS.indexOf(current) > STEPS.indexOf(step);
}

/** An idea counts as verified once it is past Verify, until it is archived. */
export function isVerified(step: Step): boolean {
  return step !== 'archived' && hasPassed(step, 'verify');
}

const REQUIRED_FIELDS: Record<
  CycleStep,
  Partial<Record<IdeaField, RulePhrase>>
> = {
  relate: { relateText: phrase('relateText.missing') },
  experiment: {
    experimentText: phrase('experimentText.missing'),
    experimentDate: phrase('experimentDate.missing'),
  },
  verify: { verifyResult: phrase('verifyResult.missing') },
  expand: {},
  review: {
    reviewText: phrase('reviewText.missing'),
    moraleImpact: phrase('moraleImpact.missing'),
    customerImpact: phrase('customerImpact.missing'),
  },
};

/** `code` is the field's name, or `confirmations`. */
export interface Requirement extends Unmet {
  met: boolean;
}

const isFilled = (value: unknown): boolean =>
  typeof value === 'string'
    ? value.trim() !== ''
    : value !== null && value !== undefined;

function rulesForLeaving(
  step: CycleStep,
  fields: Partial<IdeaFields>,
  confirmCount: number,
): { rule: RulePhrase; met: boolean }[] {
  const rules = Object.entries(REQUIRED_FIELDS[step]).map(([field, rule]) => ({
    rule,
    met: isFilled(fields[field as IdeaField]),
  }));
  if (step === 'verify') {
    rules.unshift({
      rule: phrase('confirmations.missing', { count: CONFIRMS_NEEDED }),
      met: confirmCount >= CONFIRMS_NEEDED,
    });
  }
  return rules;
}

/** Everything that leaving `step` takes, met or not. */
export function checklist(
  step: CycleStep,
  fields: Partial<IdeaFields>,
  confirmCount: number,
  words: SharedCatalog = sharedWords(),
): Requirement[] {
  return rulesForLeaving(step, fields, confirmCount).map(({ rule, met }) => ({
    ...toUnmet(words, rule),
    met,
  }));
}

export function unmetRules(
  step: CycleStep,
  fields: Partial<IdeaFields>,
  confirmCount: number,
): RulePhrase[] {
  return rulesForLeaving(step, fields, confirmCount)
    .filter(({ met }) => !met)
    .map(({ rule }) => rule);
}

/** What verifiers judge. Changing it voids their confirms, and it is fixed once Verify is passed. */
export const EVIDENCE_FIELDS: readonly IdeaField[] = [
  'experimentText',
  'experimentDate',
  'verifyResult',
  'measurement',
  'beforeMediaId',
  'afterMediaId',
];

/** Why `changes` may not be made to an idea at `step`. */
export function refusedEdits(
  step: Step,
  changes: Partial<IdeaFields>,
): RulePhrase[] {
  const changed = Object.keys(changes) as IdeaField[];
  const refusals: RulePhrase[] = [];
  if (
    hasPassed(step, 'verify') &&
    changed.some((field) => EVIDENCE_FIELDS.includes(field))
  ) {
    refusals.push(phrase('evidence_locked'));
  }
  // Another team means other verifiers, so moving an idea would be a way to choose them.
  if (changed.includes('teamId') && hasPassed(step, 'relate')) {
    refusals.push(phrase('team_locked'));
  }
  for (const passed of CYCLE_STEPS.filter((earlier) =>
    hasPassed(step, earlier),
  )) {
    refusals.push(
      ...unmetRules(passed, changes, CONFIRMS_NEEDED).filter(
        (rule) => codeOf(rule) in changes,
      ),
    );
  }
  return refusals;
}

export const DAY_MS = 86_400_000;

const FAR_AHEAD_DAYS = 30;

/** A question to show beside a trial's date that looks like a slip. The date is accepted all the same. */
export function queryTrialDate(
  date: string,
  today: string,
  words: SharedCatalog = sharedWords(),
): string | null {
  const days = (Date.parse(date) - Date.parse(today)) / DAY_MS;
  return days > FAR_AHEAD_DAYS
    ? word(words, phrase('query.trialFarAhead', { days }))
    : null;
}

/** An idea stands still when its content, step and people have not changed for `stallDays`. */
export function isStalled(
  idea: { step: Step; updatedAt: string },
  stallDays: number,
  now: Date,
): boolean {
  return (
    isCycleStep(idea.step) &&
    now.getTime() - Date.parse(idea.updatedAt) >= stallDays * DAY_MS
  );
}

/** Always later than `previous`, so that two changes within a millisecond still conflict. */
export function nextTimestamp(previous: string, now: Date): string {
  return new Date(
    Math.max(now.getTime(), Date.parse(previous) + 1),
  ).toISOString();
}
