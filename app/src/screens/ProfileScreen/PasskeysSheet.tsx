import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { latest } from '../../api/latest';
import {
  useGetPasskeysQuery,
  useRemovePasskeyMutation,
} from '../../api/passkeys';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { RequestSheet } from '../../components/RequestSheet';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { afterLostReply } from '../../helpers/afterLostReply';
import { formatDateTime, formatRelativeTime } from '../../helpers/format';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePasskeyEnrolment } from '../../hooks/usePasskey';
import { useAppDispatch } from '../../hooks/useStore';

type Props = { onClose: () => void };

export function PasskeysSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const {
    data: passkeys,
    error,
    isLoading,
    refetch,
  } = useGetPasskeysQuery(undefined, { refetchOnMountOrArgChange: true });
  const dispatch = useAppDispatch();
  const enrolment = usePasskeyEnrolment();
  const [remove] = useRemovePasskeyMutation();
  const [removing, setRemoving] = useState<{ id: string; time: string }>();

  const removeOnce = (id: string) =>
    afterLostReply(
      remove(id).unwrap(),
      async () => {
        const left = await dispatch(latest.passkeys());
        return left.items.some((passkey) => passkey.id === id)
          ? undefined
          : left;
      },
      'not_found',
    );

  return (
    <Sheet
      visible
      title={t('passkeys.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={enrolment.error} />
          <Button
            icon="plus"
            label={t('passkeys.add')}
            busy={enrolment.isBusy}
            disabledReason={
              enrolment.isAvailable ? offlineReason : t('passkeys.unavailable')
            }
            onPress={enrolment.start}
          />
        </>
      }
    >
      <Text>{t('passkeys.lead')}</Text>
      {isLoading && <Skeleton count={1} />}
      <ErrorNotice error={error} onRetry={refetch} />
      {passkeys?.map(({ id, createdAt, lastUsedAt }) => {
        const time = formatDateTime(createdAt);
        return (
          <ListRow
            key={id}
            icon="key"
            title={t('passkeys.addedAt', { time })}
            subtitle={
              lastUsedAt
                ? t('passkeys.lastUsed', {
                    time: formatRelativeTime(lastUsedAt),
                  })
                : t('passkeys.neverUsed')
            }
            trailing={
              <Button
                variant="quiet"
                label={t('common.remove')}
                accessibilityLabel={t('passkeys.remove', { time })}
                disabled={Boolean(offlineReason)}
                onPress={() => setRemoving({ id, time })}
              />
            }
          />
        );
      })}
      {removing && (
        <RequestSheet
          danger
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeHint', { time: removing.time })}
          confirmLabel={t('common.remove')}
          disabledReason={offlineReason}
          onSubmit={() => removeOnce(removing.id)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Sheet>
  );
}
