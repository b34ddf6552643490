import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useOfflineReason } from '../../hooks/useOfflineReason';

type Props = {
  label: string;
  request: { isLoading: boolean; error?: unknown };
  onPress: () => void;
};

/** A form's main action, below the reason why it last failed. */
export function SubmitFooter({ label, request, onPress }: Props): ReactElement {
  const offlineReason = useOfflineReason();
  return (
    <>
      <ErrorNotice error={request.error} />
      <Button
        label={label}
        busy={request.isLoading}
        disabledReason={offlineReason}
        onPress={onPress}
      />
    </>
  );
}
