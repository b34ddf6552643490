import type { Step } from '@frontline/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type SignInParams = {
  Welcome: undefined;
  NotSetUp: { email?: string } | undefined;
};

export type AdminParams = {
  AdminHome: undefined;
  AdminPeople: undefined;
  AdminInvite: undefined;
  AdminPerson: { id: string };
  AdminTeams: undefined;
  AdminTeam: { id: string };
  AdminRewards: undefined;
  AdminRedemptions: undefined;
  AdminPointRules: undefined;
  AdminOrganization: undefined;
  AdminActions: undefined;
  AdminReports: undefined;
  AdminExports: undefined;
  AdminRoster: undefined;
  AdminCards: { teamId?: string; userId?: string } | undefined;
  AdminDevices: undefined;
};

export type AdminScreenProps<Name extends keyof AdminParams> =
  NativeStackScreenProps<AdminParams, Name>;

export type TabParams = {
  Feed: undefined;
  Score: undefined;
  Impact: undefined;
  Admin: NavigatorScreenParams<AdminParams> | undefined;
  Profile: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewIdea:
    | {
        draftId?: string;
        camera?: boolean;
        teamId?: string;
        sourceIdeaId?: string;
        followsIdeaId?: string;
      }
    | undefined;
  AlreadyFixed: { draftId?: string; teamId?: string } | undefined;
  Board: { teamId?: string } | undefined;
  Huddle: { teamId: string };
  IdeaDetail: {
    id: string;
    /** It was submitted just now. */
    thanks?: boolean;
    focus?: 'comments' | 'tasks' | 'people' | 'history';
  };
  VerificationQueue: undefined;
  Inbox: undefined;
  Search:
    | { q?: string; step?: Step; teamId?: string; doneWithinDays?: number }
    | undefined;
  Story: { id: string };
  Order: { id: string };
  OrderToSettle: { id: string };
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootParams>;
