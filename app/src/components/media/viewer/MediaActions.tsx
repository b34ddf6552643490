import {
  captionBodySchema,
  TEXT_LIMITS,
  textSchema,
  type Media,
} from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { colors } from '../../../theme';
import { ConfirmSheet } from '../../ConfirmSheet';
import { FormTextField } from '../../FormTextField';
import { IconButton } from '../../IconButton';

const FADE_MS = 450;

/** Both changes reject with the server's refusal. */
export type MediaEdits = {
  online: boolean;
  setCaption: (item: Media, caption: string) => Promise<unknown>;
  remove: (item: Media, reason: string | undefined) => Promise<unknown>;
};

type SheetProps = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'message' | 'confirmLabel' | 'danger' | 'disabledReason' | 'onClose'
> & {
  field?: {
    label: string;
    hint?: string;
    initial: string;
    rule: z.ZodType<string | null, string | null>;
  };
  onSubmit: (text: string) => Promise<unknown>;
};

/** A question with at most one field. It stays open, with the text, if the server refuses. */
function EditSheet({ field, onSubmit, ...sheet }: SheetProps): ReactElement {
  const [error, setError] = useState<unknown>();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(z.object({ text: field?.rule ?? z.string() })),
    defaultValues: { text: field?.initial ?? '' },
  });
  // In a browser the viewer holds on to the focus until the sheet has faded in.
  useEffect(() => {
    const timer = setTimeout(() => setFocus('text'), FADE_MS);
    return () => clearTimeout(timer);
  }, [setFocus]);
  const submit = handleSubmit(({ text }) =>
    onSubmit(text ?? '').then(sheet.onClose, setError),
  );
  return (
    <ConfirmSheet
      visible
      {...sheet}
      busy={formState.isSubmitting}
      error={error}
      onConfirm={submit}
    >
      {field && (
        <FormTextField
          control={control}
          name="text"
          label={field.label}
          hint={field.hint}
          onSubmitEditing={() => submit()}
        />
      )}
    </ConfirmSheet>
  );
}

type Props = { item: Media; edits: MediaEdits };

/** The viewer's buttons for changing a caption and removing an item. */
export function MediaActions({ item, edits }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'caption' | 'remove'>();
  const needsReason = item.removable === 'with_reason';
  const shared = {
    disabledReason: !edits.online && t('common.needsConnection'),
    onClose: () => setOpen(undefined),
  };

  return (
    <>
      {item.removable === 'yes' && (
        <IconButton
          icon="type"
          label={t('media.viewer.editCaption')}
          color={colors.onDark}
          onPress={() => setOpen('caption')}
        />
      )}
      {item.removable !== 'no' && (
        <IconButton
          icon="trash-2"
          label={t('common.remove')}
          color={colors.onDark}
          onPress={() => setOpen('remove')}
        />
      )}
      {open === 'caption' && (
        <EditSheet
          {...shared}
          title={t('media.viewer.editCaption')}
          confirmLabel={t('common.save')}
          field={{
            label: t('media.caption'),
            initial: item.caption ?? '',
            rule: captionBodySchema.shape.caption,
          }}
          onSubmit={(caption) => edits.setCaption(item, caption)}
        />
      )}
      {open === 'remove' && (
        <EditSheet
          {...shared}
          danger
          title={t(`media.viewer.removeTitle.${item.kind}`)}
          message={t('media.viewer.removeMessage')}
          confirmLabel={t('common.remove')}
          field={
            needsReason
              ? {
                  label: t('media.viewer.reason'),
                  hint: t('media.viewer.reasonHint'),
                  initial: '',
                  rule: textSchema('The reason', 1, TEXT_LIMITS.reason),
                }
              : undefined
          }
          onSubmit={(reason) => edits.remove(item, reason || undefined)}
        />
      )}
    </>
  );
}
