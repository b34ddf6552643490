import { isolated, type WallLink } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useGetWallLinksQuery,
  useRevokeWallLinkMutation,
} from '../../../api/boards';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { RequestSheet } from '../../../components/RequestSheet';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { formatRelativeTime } from '../../../helpers/format';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { MadeLinkSheet } from './MadeLinkSheet';
import { NewLinkSheet } from './NewLinkSheet';

type Props = { teamId: string; onClose: () => void };

/** Lists, makes and revokes a team's wall links. */
export function WallLinksSheet({ teamId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: links, error, refetch } = useGetWallLinksQuery(teamId);
  const [revoke] = useRevokeWallLinkMutation();
  const offlineReason = useOfflineReason();
  const [isMaking, setIsMaking] = useState(false);
  const [madeUrl, setMadeUrl] = useState<string>();
  const [revoking, setRevoking] = useState<WallLink>();

  const nameOf = ({ name }: WallLink) => name ?? t('wallLinks.unnamed');
  const originOf = ({ works, createdBy, createdAt }: WallLink) =>
    t(works ? 'wallLinks.madeBy' : 'wallLinks.dark', {
      name: isolated(createdBy.displayName),
      when: formatRelativeTime(createdAt),
    });

  return (
    <Sheet
      visible
      title={t('wallLinks.title')}
      onClose={onClose}
      footer={
        <Button
          icon="plus"
          label={t('wallLinks.make')}
          disabledReason={offlineReason}
          onPress={() => setIsMaking(true)}
        />
      }
    >
      <Text>{t('wallLinks.hint')}</Text>
      <ErrorNotice error={error} onRetry={refetch} />
      {!links && !error && <Skeleton count={1} />}
      <View>
        {links?.items.map((link) => (
          <ListRow
            key={link.id}
            icon="monitor"
            tone={link.works ? 'action' : 'neutral'}
            title={nameOf(link)}
            subtitle={originOf(link)}
            trailing={
              <Button
                variant="quiet"
                label={t('wallLinks.revoke')}
                accessibilityLabel={t('wallLinks.revokeNamed', {
                  name: nameOf(link),
                })}
                onPress={() => setRevoking(link)}
              />
            }
          />
        ))}
      </View>
      {isMaking && (
        <NewLinkSheet
          teamId={teamId}
          onMade={setMadeUrl}
          onClose={() => setIsMaking(false)}
        />
      )}
      {madeUrl && !isMaking && (
        <MadeLinkSheet url={madeUrl} onClose={() => setMadeUrl(undefined)} />
      )}
      {revoking && (
        <RequestSheet
          danger
          title={t('wallLinks.revokeTitle', {
            name: isolated(nameOf(revoking)),
          })}
          message={t('wallLinks.revokeHint')}
          confirmLabel={t('wallLinks.revoke')}
          disabledReason={offlineReason}
          onSubmit={() => revoke(revoking.id).unwrap()}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </Sheet>
  );
}
