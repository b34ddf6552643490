import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useReportMutation } from '../api/reports';
import { ReporterContext, type Reporter } from '../components/Report';
import { useOfflineReason } from '../hooks/useOfflineReason';
import { useAppSelector } from '../hooks/useStore';

type Props = { children: ReactNode };

export function ReporterProvider({ children }: Props): ReactElement {
  const userId = useAppSelector((state) => state.session.user?.id);
  const offlineReason = useOfflineReason();
  const [report] = useReportMutation();
  const reporter = useMemo<Reporter | null>(
    () =>
      userId
        ? { userId, offlineReason, send: (body) => report(body).unwrap() }
        : null,
    [userId, offlineReason, report],
  );
  return <ReporterContext value={reporter}>{children}</ReporterContext>;
}
