import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ConfirmSheet } from './ConfirmSheet';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

type Field = Omit<TextFieldProps, 'value'> & {
  initial: string;
  rule: z.ZodType<string | null | undefined, string | null | undefined>;
};

type Props = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'visible' | 'busy' | 'error' | 'hasEdits' | 'onConfirm'
> & {
  field?: Field;
  /** Given the field's text as its rule reads it. Rejects with the server's refusal. */
  onSubmit: (text: string) => Promise<unknown>;
};

/** Confirms a request, with at most one field. Success closes it; a refusal leaves it open with its text. */
export function RequestSheet({
  field,
  onSubmit,
  children,
  ...sheet
}: Props): ReactElement {
  const { initial = '', rule = z.string(), label, ...input } = field ?? {};
  const [error, setError] = useState<unknown>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: rule })),
    defaultValues: { text: initial },
  });

  const submit = handleSubmit(({ text }) => {
    setError(undefined);
    return onSubmit(text ?? '').then(() => sheet.onClose(), setError);
  });
  const canSubmit = !sheet.disabledReason && !formState.isSubmitting;

  return (
    <ConfirmSheet
      visible
      {...sheet}
      busy={formState.isSubmitting}
      error={error}
      // A field that reports its text keeps it elsewhere.
      hasEdits={formState.isDirty && !field?.onChangeText}
      onConfirm={submit}
    >
      {children}
      {label ? (
        <FormTextField
          minLines={2}
          {...input}
          control={control}
          name="text"
          label={label}
          onSubmitEditing={
            canSubmit && !field?.multiline ? () => submit() : undefined
          }
        />
      ) : null}
    </ConfirmSheet>
  );
}
