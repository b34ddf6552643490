import type { Unmet } from '../contract/common.ts';
import type { IdeaField, IdeaFields } from '../contract/ideaFields.ts';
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

const REQUIRED_FIELDS: Record<
  CycleStep,
  { field: IdeaField; message: string }[]
> = {
  relate: [{ field: 'relateText', message: 'Describe the problem' }],
  experiment: [
    { field: 'experimentText', message: 'Describe the trial' },
    { field: 'experimentDate', message: 'Give the date of the trial' },
  ],
  verify: [{ field: 'verifyResult', message: 'Record the result' }],
  expand: [],
  review: [
    { field: 'reviewText', message: 'Write down what you learned' },
    { field: 'moraleImpact', message: 'Rate the effect on morale' },
    { field: 'customerImpact', message: 'Rate the effect on customers' },
  ],
};

/** `code` is the field's name, or `confirmations`. */
export interface Requirement extends Unmet {
  met: boolean;
}

const isFilled = (value: unknown): boolean =>
  typeof value === 'string'
    ? value.trim() !== ''
    : value !== null && value !== undefined;

/** Everything that leaving `step` takes, met or not. */
export function checklist(
  step: CycleStep,
  fields: Partial<IdeaFields>,
  confirmCount: number,
): Requirement[] {
  const requirements: Requirement[] = REQUIRED_FIELDS[step].map(
    ({ field, message }) => ({
      code: field,
      message,
      met: isFilled(fields[field]),
    }),
  );
  if (step === 'verify') {
    requirements.unshift({
      code: 'confirmations',
      message: `${CONFIRMS_NEEDED} confirmations are needed`,
      met: confirmCount >= CONFIRMS_NEEDED,
    });
  }
  return requirements;
}

export function unmetRules(
  step: CycleStep,
  fields: Partial<IdeaFields>,
  confirmCount: number,
): Unmet[] {
  return checklist(step, fields, confirmCount)
    .filter(({ met }) => !met)
    .map(({ code, message }) => ({ code, message }));
}

/** What verifiers judge. Changing it voids their confirms, and it is fixed once Verify is passed. */
export const EVIDENCE_FIELDS: readonly IdeaField[] = [
  'experimentText',
  'experimentDate',
  'verifyResult',
  'measurement',
];

/** Why `changes` may not be made to an idea at `step`. */
export function refusedEdits(
  step: Step,
  changes: Partial<IdeaFields>,
): Unmet[] {
  const changed = Object.keys(changes) as IdeaField[];
  const refusals: Unmet[] = [];
  if (
    hasPassed(step, 'verify') &&
    changed.some((field) => EVIDENCE_FIELDS.includes(field))
  ) {
    refusals.push({
      code: 'evidence_locked',
      message:
        'Peers confirmed the trial and its result, so they cannot change',
    });
  }
  // Another team means other verifiers, so moving an idea would be a way to choose them.
  if (changed.includes('teamId') && hasPassed(step, 'relate')) {
    refusals.push({
      code: 'team_locked',
      message: 'The team cannot change after Relate',
    });
  }
  for (const passed of CYCLE_STEPS.filter((earlier) =>
    hasPassed(step, earlier),
  )) {
    refusals.push(
      ...unmetRules(passed, changes, CONFIRMS_NEEDED).filter(
        ({ code }) => code in changes,
      ),
    );
  }
  return refusals;
}

export const DAY_MS = 86_400_000;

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
