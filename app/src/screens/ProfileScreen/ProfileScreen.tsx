import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetOwnAccessQuery } from '../../api/access';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { ProfileLanguage } from '../language/ProfileLanguage';
import { Identity } from './Identity';
import { NameSheet } from './NameSheet';
import { NotificationsSheet } from './NotificationsSheet';
import { SignInSettings } from './SignInSettings';
import { SignOutButton } from './SignOutButton';
import { styles } from './styles';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { teams, email } = useMe();
  const { data: access } = useGetOwnAccessQuery();
  const [sheet, setSheet] = useState<'name' | 'notifications'>();
  const close = () => setSheet(undefined);

  return (
    <Screen>
      <Identity />
      <Panel title={t('profile.teams')}>
        <View style={styles.teams}>
          {teams.map(({ id, name }) => (
            <Pill key={id} label={name} tone="action" icon="users" />
          ))}
        </View>
        <Text variant="meta">{t('profile.teamsHint')}</Text>
      </Panel>
      <ProfileLanguage />
      <View>
        <ListRow
          icon="edit-2"
          title={t('profile.changeName')}
          onPress={() => setSheet('name')}
        />
        {email !== null && (
          <ListRow
            icon="bell"
            title={t('profile.notifications')}
            subtitle={t(
              access?.getsMail === false
                ? 'profile.mailUnproved'
                : 'profile.notificationsHint',
            )}
            onPress={() => setSheet('notifications')}
          />
        )}
      </View>
      <SignInSettings />
      <SignOutButton />
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'notifications' && <NotificationsSheet onClose={close} />}
    </Screen>
  );
}
