import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Feed: undefined;
  Score: undefined;
  Impact: undefined;
  Admin: undefined;
  Profile: undefined;
};

export type RootParams = {
  Welcome: undefined;
  NotSetUp: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewIdea: { draftId?: string; camera?: boolean } | undefined;
  IdeaDetail: { id: string; focus?: 'comments' | 'tasks' | 'people' };
  VerificationQueue: undefined;
  Inbox: undefined;
  Search: undefined;
  Story: { id: string };
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootParams>;
