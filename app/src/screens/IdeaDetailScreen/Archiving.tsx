import { archiveBodySchema, type Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useArchiveIdeaMutation,
  useRestoreIdeaMutation,
} from '../../api/ideas';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/TextField';
import { useOnline } from '../../hooks/useOnline';
import { useSavedText } from '../../hooks/useSavedFields';

type Props = { idea: Idea };

export function ArchiveButton({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [archive, { isLoading, error }] = useArchiveIdeaMutation();
  const [asking, setAsking] = useState(false);
  const [reason, setReason] = useSavedText(`archive:${idea.id}`);
  const [reasonError, setReasonError] = useState<string>();

  const confirm = async () => {
    const body = archiveBodySchema.safeParse({ reason });
    if (!body.success) return setReasonError(body.error.issues[0]?.message);
    if (idea.can.archiveNeedsReason && !body.data.reason)
      return setReasonError(t('idea.archiveReasonNeeded'));
    const { data } = await archive({
      ideaId: idea.id,
      reason: body.data.reason ?? null,
    });
    if (data) setReason('');
  };

  return (
    <>
      <Button
        variant="quiet"
        icon="archive"
        label={t('idea.archive')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('idea.archiveTitle')}
        message={t('idea.archiveMessage')}
        confirmLabel={t('idea.archiveConfirm')}
        busy={isLoading}
        error={error}
        disabledReason={!online && t('common.needsConnection')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      >
        <TextField
          multiline
          minLines={2}
          label={t('idea.archiveReason')}
          optional={!idea.can.archiveNeedsReason}
          value={reason}
          error={reasonError}
          onChangeText={(text) => {
            setReason(text);
            setReasonError(undefined);
          }}
        />
      </ConfirmSheet>
    </>
  );
}

export function ArchivedNotice({
  archived,
}: {
  archived: NonNullable<Idea['archived']>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="archive"
      title={t('idea.archivedBy', { name: archived.by.displayName })}
      message={[archived.reason, t('idea.archivedHint')]
        .filter(Boolean)
        .join('\n')}
    />
  );
}

export function RestoreButton({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [restore, { isLoading, error }] = useRestoreIdeaMutation();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="rotate-ccw"
        label={t('idea.restore')}
        busy={isLoading}
        disabledReason={!online && t('common.needsConnection')}
        onPress={() => void restore({ ideaId: idea.id })}
      />
    </>
  );
}
