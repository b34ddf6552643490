import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminParams } from '../constants/routes';
import { CardsScreen } from '../screens/AdminScreen/access/CardsScreen';
import { SharedDevicesScreen } from '../screens/AdminScreen/access/SharedDevicesScreen';
import { ActionsScreen } from '../screens/AdminScreen/ActionsScreen';
import { AdminScreen } from '../screens/AdminScreen/AdminScreen';
import { ExportsScreen } from '../screens/AdminScreen/ExportsScreen';
import { InviteScreen } from '../screens/AdminScreen/people/InviteScreen';
import { PeopleScreen } from '../screens/AdminScreen/people/PeopleScreen';
import { PersonScreen } from '../screens/AdminScreen/people/PersonScreen';
import { ReportsScreen } from '../screens/AdminScreen/reports/ReportsScreen';
import { RedemptionsScreen } from '../screens/AdminScreen/rewards/RedemptionsScreen';
import { RewardsScreen } from '../screens/AdminScreen/rewards/RewardsScreen';
import { OrganizationScreen } from '../screens/AdminScreen/settings/OrganizationScreen';
import { PointRulesScreen } from '../screens/AdminScreen/settings/PointRulesScreen';
import { TeamScreen } from '../screens/AdminScreen/teams/TeamScreen';
import { TeamsScreen } from '../screens/AdminScreen/teams/TeamsScreen';
import { screenLayout, stackOptions } from './screenOptions';

const RosterScreen = lazy(async () => ({
  default: (await import('../screens/AdminScreen/people/roster/RosterScreen'))
    .RosterScreen,
}));

const Stack = createNativeStackNavigator<AdminParams>();

export function AdminNavigation(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({
        ...stackOptions,
        title: t(`admin.titles.${route.name}`),
      })}
    >
      <Stack.Screen name="AdminHome" component={AdminScreen} />
      <Stack.Screen name="AdminPeople" component={PeopleScreen} />
      <Stack.Screen name="AdminInvite" component={InviteScreen} />
      <Stack.Screen name="AdminRoster" component={RosterScreen} />
      <Stack.Screen name="AdminPerson" component={PersonScreen} />
      <Stack.Screen name="AdminTeams" component={TeamsScreen} />
      <Stack.Screen name="AdminTeam" component={TeamScreen} />
      <Stack.Screen name="AdminCards" component={CardsScreen} />
      <Stack.Screen name="AdminDevices" component={SharedDevicesScreen} />
      <Stack.Screen name="AdminRewards" component={RewardsScreen} />
      <Stack.Screen name="AdminRedemptions" component={RedemptionsScreen} />
      <Stack.Screen name="AdminPointRules" component={PointRulesScreen} />
      <Stack.Screen name="AdminOrganization" component={OrganizationScreen} />
      <Stack.Screen name="AdminReports" component={ReportsScreen} />
      <Stack.Screen name="AdminExports" component={ExportsScreen} />
      <Stack.Screen name="AdminActions" component={ActionsScreen} />
    </Stack.Navigator>
  );
}
