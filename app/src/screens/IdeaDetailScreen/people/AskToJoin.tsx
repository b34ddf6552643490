import { hasRoom, type Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAskToJoinMutation,
  useDropJoinRequestMutation,
} from '../../../api/collaborators';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

type Props = { idea: Idea };

function whoAnswers(idea: Idea) {
  if (!idea.people.some(({ active }) => active)) return 'people.askedAdmins';
  return hasRoom(idea) ? 'people.asked' : 'people.askedWhileFull';
}

/** For someone not on the idea: the Ask to join button, or their pending request. */
export function AskToJoin({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { id: userId } = useMe();
  const offlineReason = useOfflineReason();
  const [ask, asking] = useAskToJoinMutation();
  const [withdraw, withdrawing] = useDropJoinRequestMutation();

  if (idea.joinRequests.some(({ id }) => id === userId)) {
    return (
      <>
        <Banner
          icon="clock"
          message={t(whoAnswers(idea))}
          action={{
            label: t('people.withdraw'),
            busy: withdrawing.isLoading,
            onPress: () => withdraw({ ideaId: idea.id, userId }),
          }}
        />
        <ErrorNotice error={withdrawing.error} />
      </>
    );
  }
  if (!idea.can.askToJoin) return null;
  return (
    <>
      {idea.helpWanted && (
        <Text variant="meta" centered>
          {t('people.wantsHelp')}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="user-plus"
        label={t('people.askToJoin')}
        busy={asking.isLoading}
        disabledReason={offlineReason}
        onPress={() => ask(idea.id)}
      />
      <ErrorNotice error={asking.error} />
    </>
  );
}
