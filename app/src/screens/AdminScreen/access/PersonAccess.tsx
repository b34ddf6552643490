import type { Account } from '@frontline/core';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignOutPersonMutation } from '../../../api/access';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { RequestSheet } from '../../../components/RequestSheet';
import type { AdminParams } from '../../../constants/routes';
import { showToast } from '../../../helpers/toast';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

type Props = { account: Account };

/** What an admin does for someone who cannot get in, or has lost their phone or card. */
export function PersonAccess({ account }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<AdminParams>>();
  const offlineReason = useOfflineReason();
  const [signOutPerson] = useSignOutPersonMutation();
  const [isAsking, setIsAsking] = useState(false);
  const { id, displayName: name } = account;

  async function signOut() {
    await signOutPerson(id).unwrap();
    showToast(t('everywhere.done', { name }));
  }

  return (
    <Panel title={t('profile.signingIn')}>
      <View>
        {account.active && (
          <ListRow
            icon="credit-card"
            title={t('cards.forPerson')}
            subtitle={t('cards.forPersonHint')}
            onPress={() => navigation.navigate('AdminCards', { userId: id })}
          />
        )}
        <ListRow
          icon="shield-off"
          title={t('everywhere.title')}
          subtitle={t('everywhere.personHint')}
          onPress={() => setIsAsking(true)}
        />
      </View>
      {isAsking && (
        <RequestSheet
          danger
          title={t('everywhere.personQuestion', { name })}
          message={t('everywhere.personMessage')}
          confirmLabel={t('profile.signOut')}
          disabledReason={offlineReason}
          onSubmit={signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Panel>
  );
}
