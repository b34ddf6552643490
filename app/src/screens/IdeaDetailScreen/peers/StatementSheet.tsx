import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { RequestSheet } from '../../../components/RequestSheet';
import { newId } from '../../../helpers/newId';
import { showToast } from '../../../helpers/toast';
import { useOnline } from '../../../hooks/useOnline';
import { useSavedFields } from '../../../hooks/useSavedFields';

type Props = {
  /** Names the place on the device where the text waits until it is sent. */
  formId: string;
  title: string;
  message?: string;
  label: string;
  rule: z.ZodString;
  confirmLabel: string;
  sentMessage: string;
  offlineReason?: string;
  /** `id` changes with the text: a second try is stored once, and other words are never mistaken for one. */
  onSend: (text: string, id: string) => Promise<unknown>;
  onClose: () => void;
};

/** One text to send: a question, an answer, a concern or the note that closes it. */
export function StatementSheet({
  formId,
  label,
  rule,
  sentMessage,
  offlineReason,
  onSend,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [typed, keep] = useSavedFields(formId);
  return (
    <RequestSheet
      {...sheet}
      disabledReason={!online && (offlineReason ?? t('common.needsConnection'))}
      field={{
        label,
        rule,
        multiline: true,
        autoFocus: true,
        initial: typed?.text ?? '',
        onChangeText: (text) => keep(text ? { text, id: newId() } : undefined),
      }}
      onSubmit={async (text) => {
        await onSend(text, typed?.id ?? newId());
        keep(undefined);
        showToast(sentMessage);
      }}
    />
  );
}
