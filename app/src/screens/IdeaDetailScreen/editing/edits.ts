import {
  EVIDENCE_FIELDS,
  refusedEdits,
  type Idea,
  type IdeaFields,
} from '@frontline/core';
import type { Resolution } from '../../../components/TwoVersions';
import { fieldNames, isSameValue } from '../../../helpers/changedFields';
import { mergeText } from '../../../helpers/mergeText';
import {
  FIELDS_OF_STEP,
  hasResult,
  readFields,
  toFormValues,
  type FormErrors,
  type FormField,
  type FormValues,
} from './formValues';

type Typed = FormValues[FormField];

type Edit = {
  typed: Typed;
  /** What the field held when the typing began. */
  base: Typed;
  /** Values that were sent and got no reply, and the idea's version when the first left. */
  unanswered?: { values: Typed[]; after: string };
};
export type Edits = Partial<Record<FormField, Edit>>;

export type EditState = {
  values: FormValues;
  /** Fields that differ from the server's and can be saved. */
  unsaved: FormField[];
  /** Those among them that someone else has changed since the typing began. */
  conflicts: FormField[];
  /** Fields that differ from the server's but may no longer be changed. */
  locked: FormField[];
  /** Every differing field that a save leaves on the device. */
  heldBack: FormField[];
  changes: Partial<IdeaFields>;
  errors: FormErrors;
};

export function isLocked(idea: Idea, field: FormField): boolean {
  // The field's present value breaks no rule, so only a lock can refuse it.
  return (
    !idea.can.edit ||
    (field === 'savingsEstimate' && idea.savingsCorrection !== null) ||
    refusedEdits(idea.step, { [field]: idea[field] }).length > 0
  );
}

/** After a reject, a half-typed result is kept unsaved until the idea is at Verify again. */
function hasNoFormYet(idea: Idea, field: FormField): boolean {
  return idea.step === 'experiment' && FIELDS_OF_STEP.verify.includes(field);
}

/** Until a result is sent again, the server holds the rejected one or none, and neither is a colleague's new work. */
function replacesRejected(idea: Idea, field: FormField): boolean {
  return idea.sentBack && FIELDS_OF_STEP.verify.includes(field);
}

/** Lays the edits over the server's idea. */
export function editState(idea: Idea, edits: Edits): EditState {
  const saved = toFormValues(idea);
  const values = { ...saved };
  for (const name of fieldNames(edits))
    Object.assign(values, { [name]: edits[name]?.typed });

  const differing = fieldNames(edits).filter(
    (name) =>
      !isSameValue(readFields([name], values), readFields([name], saved)),
  );
  const unsaved = differing.filter(
    (name) => !isLocked(idea, name) && !hasNoFormYet(idea, name),
  );
  const { fields: changes, errors } = readFields(unsaved, values);
  if ('measurement' in changes && values.verifyResult.trim() === '')
    changes.verifyResult = null;
  return {
    values,
    unsaved,
    conflicts: unsaved.filter(
      (name) =>
        !isSameValue(edits[name]?.base, saved[name]) &&
        !replacesRejected(idea, name),
    ),
    heldBack: differing.filter((name) => !unsaved.includes(name)),
    locked: differing.filter((name) => isLocked(idea, name)),
    changes,
    errors,
  };
}

export function without(edits: Edits, names: FormField[]): Edits {
  return Object.fromEntries(
    Object.entries(edits).filter(
      ([name]) => !names.includes(name as FormField),
    ),
  );
}

export function withTyped(
  edits: Edits,
  idea: Idea,
  name: FormField,
  typed: Typed,
): Edits {
  const saved = toFormValues(idea)[name];
  if (isSameValue(typed, saved)) return without(edits, [name]);
  const earlier = editState(idea, edits).unsaved.includes(name)
    ? edits[name]
    : undefined;
  return { ...edits, [name]: { base: saved, ...earlier, typed } };
}

/** Drops the saved edits. Text typed during the request stays, with the reply as its base. */
export function afterSaving(edits: Edits, sent: Edits, reply: Idea): Edits {
  const saved = toFormValues(reply);
  const remaining = without(edits, fieldNames(sent));
  for (const name of fieldNames(sent)) {
    const typed = edits[name]?.typed;
    if (typed !== undefined && !isSameValue(typed, sent[name]?.typed)) {
      remaining[name] = { typed, base: saved[name] };
    }
  }
  return remaining;
}

export function canKeepBoth(name: FormField): boolean {
  return (
    name.endsWith('Text') ||
    ['proposal', 'verifyResult', 'places'].includes(name)
  );
}

function joined(theirs: Typed, { base, typed: mine }: Edit): Typed {
  if (Array.isArray(theirs) && Array.isArray(mine)) {
    return [
      ...theirs,
      ...mine.filter(
        (place) => !theirs.some((other) => isSameValue(other, place)),
      ),
    ];
  }
  return mergeText(String(base), String(theirs), String(mine));
}

export function resolved(
  edits: Edits,
  idea: Idea,
  name: FormField,
  choice: Resolution,
): Edits {
  const mine = edits[name];
  if (!mine || choice === 'theirs') return without(edits, [name]);
  const theirs = toFormValues(idea)[name];
  return {
    ...edits,
    [name]: {
      base: theirs,
      typed: choice === 'both' ? joined(theirs, mine) : mine.typed,
    },
  };
}

/** Whether saving would change what verifiers judge. */
export function changesEvidence({ unsaved }: EditState): boolean {
  return unsaved.some((name) => EVIDENCE_FIELDS.includes(name));
}

export function hasSentResult({ verifyResult, sentBack }: Idea): boolean {
  return verifyResult !== null && !sentBack;
}

/** Whether the next thing to do is to send a result to peers. Taking one away is only a save. */
export function isResultDue(idea: Idea, state: EditState): boolean {
  if (idea.step !== 'verify') return false;
  const isSent = hasSentResult(idea);
  if (state.unsaved.length === 0) return !isSent;
  const hasNewResult = FIELDS_OF_STEP.verify.some((name) =>
    state.unsaved.includes(name),
  );
  return (
    hasResult(state.values) && (isSent ? changesEvidence(state) : hasNewResult)
  );
}
