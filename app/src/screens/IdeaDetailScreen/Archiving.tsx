import { archiveBodySchema, type Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findWritten,
  useArchiveIdeaMutation,
  useRestoreIdeaMutation,
} from '../../api/ideas';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { RequestSheet } from '../../components/RequestSheet';
import { afterLostReply } from '../../helpers/afterLostReply';
import { showToast } from '../../helpers/toast';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSavedText } from '../../hooks/useSavedFields';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';

type Props = { idea: Idea };

export function ArchiveButton({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const dispatch = useAppDispatch();
  const [archive] = useArchiveIdeaMutation();
  const [asking, setAsking] = useState(false);
  const [typed, keep] = useSavedText(`archive:${idea.id}`);
  const optional = !idea.can.archiveNeedsReason;

  const confirm = async (reason: string) => {
    const { archived } = await afterLostReply(
      archive({ ideaId: idea.id, reason: reason || null }).unwrap(),
      () => dispatch(findWritten(idea.id, ({ step }) => step === 'archived')),
      'archived',
    );
    if ((archived?.reason ?? '') !== reason)
      showToast(t('idea.archivedEarlier'), 'info');
    keep('');
  };

  return (
    <>
      <Button
        variant="quiet"
        icon="archive"
        label={t('idea.archive')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RequestSheet
          title={t('idea.archiveTitle')}
          message={t('idea.archiveMessage')}
          confirmLabel={t('idea.archiveConfirm')}
          disabledReason={offlineReason}
          field={{
            label: t('idea.archiveReason'),
            initial: typed,
            rule: archiveBodySchema.shape.reason.refine(
              (reason) => optional || Boolean(reason),
              t('idea.archiveReasonNeeded'),
            ),
            optional,
            multiline: true,
            onChangeText: keep,
          }}
          onSubmit={confirm}
          onClose={() => setAsking(false)}
        />
      )}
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
  const offlineReason = useOfflineReason();
  const dispatch = useAppDispatch();
  const [restoreIdea] = useRestoreIdeaMutation();
  const [restore, { isLoading, error }] = useSubmit(() =>
    afterLostReply(
      restoreIdea({ ideaId: idea.id }).unwrap(),
      () => dispatch(findWritten(idea.id, ({ step }) => step !== 'archived')),
      'not_archived',
    ),
  );
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="rotate-ccw"
        label={t('idea.restore')}
        busy={isLoading}
        disabledReason={offlineReason}
        onPress={() => void restore()}
      />
    </>
  );
}
