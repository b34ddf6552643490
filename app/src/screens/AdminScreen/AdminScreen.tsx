import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetOrdersInfiniteQuery } from '../../api/admin';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import type { AdminScreenProps } from '../../constants/routes';
import { SetupSteps } from './SetupSteps';

const SECTIONS = [
  ['AdminPeople', 'user-plus'],
  ['AdminTeams', 'users'],
  ['AdminCards', 'credit-card'],
  ['AdminDevices', 'tablet'],
  ['AdminRewards', 'gift'],
  ['AdminRedemptions', 'package'],
  ['AdminPointRules', 'award'],
  ['AdminOrganization', 'briefcase'],
  ['AdminReports', 'flag'],
  ['AdminExports', 'download'],
  ['AdminActions', 'list'],
] as const;

export function AdminScreen({
  navigation,
}: AdminScreenProps<'AdminHome'>): ReactElement {
  const { t } = useTranslation();
  const pending = useGetOrdersInfiniteQuery('pending').data?.pages[0];
  const waiting = pending?.items.length ? (
    <Pill
      tone="accent"
      label={t('admin.waiting', {
        number: `${pending.items.length}${pending.nextCursor ? '+' : ''}`,
      })}
    />
  ) : undefined;

  return (
    <Screen>
      <SetupSteps onOpen={(screen) => navigation.navigate(screen)} />
      <View>
        {SECTIONS.map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`admin.titles.${name}`)}
            subtitle={t(`admin.hints.${name}`)}
            trailing={name === 'AdminRedemptions' ? waiting : undefined}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </Screen>
  );
}
