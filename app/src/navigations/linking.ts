import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams, SignInParams } from '../constants/routes';
import { basePath, currentLink, linkPrefixes } from '../helpers/device/links';

const flag = (value: string) => value === 'true';

export const linking: LinkingOptions<RootParams> = {
  prefixes: linkPrefixes(),
  getInitialURL: currentLink,
  config: {
    path: basePath,
    // Whatever a link opens, Back leads to the Feed.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Feed: 'feed',
          Score: 'score',
          Impact: 'impact',
          Admin: {
            path: 'admin',
            initialRouteName: 'AdminHome',
            screens: {
              AdminHome: '',
              AdminPeople: 'people',
              AdminInvite: 'invite',
              AdminPerson: 'people/:id',
              AdminTeams: 'teams',
              AdminTeam: 'teams/:id',
              AdminRewards: 'rewards',
              AdminRedemptions: 'redemptions',
              AdminPointRules: 'point-rules',
              AdminOrganization: 'organization',
              AdminActions: 'actions',
              AdminReports: 'reports',
              AdminExports: 'exports',
              AdminRoster: 'roster',
              AdminCards: 'cards',
              AdminDevices: 'devices',
            },
          },
          Profile: 'profile',
        },
      },
      NewIdea: { path: 'new', parse: { camera: flag } },
      AlreadyFixed: 'fixed',
      Board: 'board',
      Huddle: 'huddle',
      IdeaDetail: { path: 'ideas/:id', parse: { thanks: flag } },
      Story: 'ideas/:id/story',
      VerificationQueue: 'verify',
      Inbox: 'inbox',
      Order: 'orders/:id',
      OrderToSettle: 'orders/:id/settle',
      Search: { path: 'search', parse: { doneWithinDays: Number } },
    },
  },
};

/** A browser's history outlasts a hand-over, so it gets nobody's pages or searches. */
export const sharedLinking: LinkingOptions<RootParams> = {
  ...linking,
  getPathFromState: () => `/${basePath}/`,
};

export const signInLinking: LinkingOptions<SignInParams> = {
  prefixes: linking.prefixes,
  config: {
    path: basePath,
    initialRouteName: 'Welcome',
    // Welcome answers to every address and leaves it in place, so that signing in leads there.
    screens: { NotSetUp: 'request-access', Welcome: '*' },
  },
};
