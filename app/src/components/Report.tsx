import { reportBodySchema, type Media, type ReportBody } from '@frontline/core';
import { createContext, use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../helpers/toast';
import { colors } from '../theme';
import { IconButton } from './IconButton';
import { RequestSheet } from './RequestSheet';

export type Reporter = {
  userId: string;
  offlineReason: string | false;
  /** Rejects with the server's refusal. */
  send: (report: ReportBody) => Promise<unknown>;
};

/** Pictures open from many screens, and every one of them can be reported. Null while nobody is signed in. */
export const ReporterContext = createContext<Reporter | null>(null);

type SheetProps = Pick<ReportBody, 'targetType' | 'targetId'> & {
  onClose: () => void;
};

export function ReportSheet({
  onClose,
  ...target
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const reporter = use(ReporterContext);
  if (!reporter) return null;

  return (
    <RequestSheet
      title={t('reports.title')}
      message={t('reports.hint')}
      confirmLabel={t('reports.report')}
      disabledReason={reporter.offlineReason}
      field={{
        label: t('reports.reason'),
        optional: true,
        multiline: true,
        initial: '',
        rule: reportBodySchema.shape.reason,
      }}
      onSubmit={async (reason) => {
        await reporter.send({ ...target, reason });
        showToast(t('reports.sent'));
      }}
      onClose={onClose}
    />
  );
}

type ButtonProps = { item: Media; color?: string };

/** For someone else's file. An admin removes it instead. */
export function ReportButton({
  item,
  color = colors.onDark,
}: ButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const reporter = use(ReporterContext);
  const [targetId, setTargetId] = useState<string>();
  const isOwn = item.uploadedBy === reporter?.userId;
  if (!reporter || isOwn || item.removable === 'with_reason') return null;

  return (
    <>
      <IconButton
        icon="flag"
        label={t('reports.report')}
        color={color}
        onPress={() => setTargetId(item.id)}
      />
      {targetId && (
        <ReportSheet
          targetType="media"
          targetId={targetId}
          onClose={() => setTargetId(undefined)}
        />
      )}
    </>
  );
}
