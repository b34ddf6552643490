import { zodResolver } from '@hookform/resolvers/zod';
import {
  createElement,
  Fragment,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import type * as z from 'zod';
import { fieldNames, isSameValue } from '../helpers/changedFields';
import { useEdit, type EditOptions } from './useEdit';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit, type Submission } from './useSubmit';

type Options<Fields, Typed> = EditOptions<Fields> & {
  schema: z.ZodType<Fields, Typed>;
  /** What the cache holds now. */
  stored: NoInfer<Fields>;
  /** The values as they stand in the form. Declare it outside the component. */
  toTyped: (fields: Fields) => Typed;
  onSaved: () => void;
};

type EditForm<Fields, Typed extends FieldValues> = {
  control: Control<Typed, unknown, Fields>;
  save: () => void;
  request: Submission;
  /** Two versions, and the question before Back drops an edit. Render this inside the form. */
  twoVersions: ReactElement;
};

/**
 * `useEdit` for a form that stays open. An untouched field follows the server; a touched one keeps
 * its text, and is checked against the value that it had before. `OrganizationScreen` shows its use.
 */
export function useEditForm<
  Fields extends object,
  Typed extends Record<keyof Fields, unknown>,
>({
  schema,
  stored,
  toTyped,
  onSaved,
  ...options
}: Options<Fields, Typed>): EditForm<Fields, Typed> {
  const edit = useEdit(options);
  const seen = useRef(stored);
  // A try without a reply may have been stored, so going back to the earlier value is a change too.
  const tried = useRef(new Set<keyof Fields>());
  const { control, handleSubmit, getValues, reset } = useForm<
    Typed,
    unknown,
    Fields
  >({
    resolver: zodResolver(schema),
    defaultValues: toTyped(stored) as DefaultValues<Typed>,
  });

  useEffect(() => {
    const [before, after] = [toTyped(seen.current), toTyped(stored)];
    const typed = { ...getValues() };
    for (const name of fieldNames<Record<keyof Fields, unknown>>(after)) {
      const isTouched =
        tried.current.has(name) || !isSameValue(before[name], typed[name]);
      if (isTouched && !isSameValue(after[name], typed[name])) continue;
      typed[name] = after[name];
      seen.current = { ...seen.current, [name]: stored[name] };
    }
    if (!isSameValue(typed, getValues())) reset(typed, { keepErrors: true });
  }, [stored, toTyped, getValues, reset]);

  useWatch({ control });
  const leaveGuard = useLeaveGuard(
    () => !isSameValue(getValues(), toTyped(seen.current)),
  );

  const [submit, request] = useSubmit(async (edited: Fields) => {
    const sent = { ...getValues() };
    for (const name of fieldNames(edited))
      if (!isSameValue(edited[name], seen.current[name]))
        tried.current.add(name);
    seen.current = await edit.save(seen.current, edited);
    tried.current.clear();
    const typed = toTyped(seen.current);
    // What was typed during the request stays.
    for (const name of fieldNames(edited)) {
      const now = getValues()[name];
      if (!isSameValue(now, sent[name])) typed[name] = now;
    }
    reset(typed);
    onSaved();
  });

  return {
    control,
    save: () => void handleSubmit(submit)(),
    request,
    twoVersions: createElement(Fragment, null, edit.twoVersions, leaveGuard),
  };
}
