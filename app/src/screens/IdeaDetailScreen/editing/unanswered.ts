import type { Idea } from '@frontline/core';
import { fieldNames, isSameValue } from '../../../helpers/changedFields';
import { without, type Edits } from './edits';
import { readFields, toFormValues, type FormField } from './formValues';

/** Notes, before a request leaves, what it carries. Its reply may never come. */
export function markedAsSent(
  edits: Edits,
  names: FormField[],
  { updatedAt }: Idea,
): Edits {
  const marked = { ...edits };
  for (const name of names) {
    const edit = edits[name];
    if (!edit) continue;
    const { values = [], after = updatedAt } = edit.unanswered ?? {};
    const others = values.filter((value) => !isSameValue(value, edit.typed));
    marked[name] = {
      ...edit,
      unanswered: { values: [...others, edit.typed], after },
    };
  }
  return marked;
}

/** Takes back the marks of a request that was refused. Those of `earlier` ones stay. */
export function markedAsRefused(edits: Edits, earlier: Edits): Edits {
  const unmarked = { ...edits };
  for (const name of fieldNames(edits)) {
    const edit = edits[name];
    if (edit?.unanswered)
      unmarked[name] = { ...edit, unanswered: earlier[name]?.unanswered };
  }
  return unmarked;
}

/** The field's unanswered value at `index` was stored. Only what has been typed since is unsaved. */
export function markedAsStored(
  edits: Edits,
  name: FormField,
  index: number,
  base = edits[name]?.unanswered?.values[index],
): Edits {
  const { typed, unanswered } = edits[name] ?? {};
  if (typed === undefined || base === undefined || !unanswered) return edits;
  if (isSameValue(typed, unanswered.values[index]))
    return without(edits, [name]);
  const values = unanswered.values.slice(index + 1);
  return {
    ...edits,
    [name]: {
      typed,
      base,
      unanswered: values.length > 0 ? { ...unanswered, values } : undefined,
    },
  };
}

/** Recognizes the writer's own unanswered values in the idea. Gives `edits` itself if there are none. */
export function settledBy(idea: Idea, edits: Edits): Edits {
  const saved = toFormValues(idea);
  return fieldNames(edits).reduce((settled, name) => {
    const index = (edits[name]?.unanswered?.values ?? []).findIndex((value) =>
      isSameValue(
        readFields([name], { ...saved, [name]: value }),
        readFields([name], saved),
      ),
    );
    return index < 0
      ? settled
      : markedAsStored(settled, name, index, saved[name]);
  }, edits);
}
