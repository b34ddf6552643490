import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../components/Header';
import { OpenItemContext } from '../components/openItem';
import { ScreenBoundary } from '../components/ScreenBoundary';
import { FeedActions } from '../screens/FeedScreen/FeedActions';
import { FeedList } from '../screens/FeedScreen/FeedList';
import { InboxList } from '../screens/InboxScreen/InboxList';
import { colors, sizes } from '../theme';

const ITEM_SCREENS = ['IdeaDetail', 'Order', 'OrderToSettle'];

/** The list that the open screen is, or that it was opened from. */
function listOf({ routes }: NavigationState): 'Feed' | 'Inbox' | undefined {
  const route = routes.findLast(({ name }) => !ITEM_SCREENS.includes(name));
  const name =
    route?.name === 'Tabs'
      ? (getFocusedRouteNameFromRoute(route) ?? 'Feed')
      : route?.name;
  return name === 'Feed' || name === 'Inbox' ? name : undefined;
}

type Props = { state: NavigationState };

/** Stands outside the stack, so that the list keeps its place while its items open beside it. */
export function ListPane({ state }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = listOf(state);
  if (!list) return null;
  const open: { id?: string } | undefined = state.routes.at(-1)?.params;
  const title = t(`titles.${list}`);
  return (
    <View
      key={list}
      role="complementary"
      aria-label={title}
      style={styles.pane}
    >
      {list === 'Feed' ? (
        <Header inPane title={title} actions={<FeedActions />} />
      ) : (
        <Header
          inPane
          title={title}
          onBack={() => navigation.dispatch(StackActions.popTo('Tabs'))}
        />
      )}
      <OpenItemContext value={open?.id}>
        <ScreenBoundary>
          {list === 'Feed' ? <FeedList /> : <InboxList />}
        </ScreenBoundary>
      </OpenItemContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    width: sizes.listPane,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.page,
  },
});
