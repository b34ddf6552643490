import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetUninvitedQuery,
  useInviteUninvitedMutation,
} from '../../../api/roster';
import { Banner } from '../../../components/Banner';
import { RequestSheet } from '../../../components/RequestSheet';
import { showToast } from '../../../helpers/toast';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

/** Offers to mail those whom a roster added, for as long as there are any. */
export function UninvitedNotice(): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const count = useGetUninvitedQuery().data?.count ?? 0;
  const [inviteUninvited] = useInviteUninvitedMutation();
  // Kept while the sheet is open, since the count falls as the invitations go out.
  const [asked, setAsked] = useState<number>();

  async function send() {
    await inviteUninvited().unwrap();
    showToast(t('roster.uninvited.sent'));
  }

  return (
    <>
      {count > 0 && (
        <Banner
          icon="mail"
          message={t('roster.uninvited.count', { count })}
          action={{
            label: t('roster.uninvited.send'),
            onPress: () => setAsked(count),
          }}
        />
      )}
      {asked !== undefined && (
        <RequestSheet
          title={t('roster.uninvited.title', { count: asked })}
          message={t('roster.uninvited.message')}
          confirmLabel={t('roster.uninvited.send')}
          disabledReason={offlineReason}
          onSubmit={send}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
