import { t } from 'i18next';
import { Component, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

type Props = { children: ReactNode };
type State = { failed: boolean };

const inBrowser = Platform.OS === 'web';

/** Stands in for a screen while its code loads, and keeps one screen's failure from blanking the app. */
export class ScreenBoundary extends Component<Props, State> {
  state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  // A browser remembers a script that failed to load, until the page is loaded again.
  private retry = () =>
    inBrowser ? window.location.reload() : this.setState({ failed: false });

  render(): ReactNode {
    if (this.state.failed) {
      return (
        <Screen>
          <EmptyState
            icon="alert-circle"
            title={t('common.crashed')}
            hint={t('common.crashedHint')}
            action={{
              label: t(inBrowser ? 'sync.reload' : 'common.retry'),
              onPress: this.retry,
            }}
          />
        </Screen>
      );
    }
    return (
      <Suspense
        fallback={
          <Screen>
            <Skeleton />
          </Screen>
        }
      >
        {this.props.children}
      </Suspense>
    );
  }
}
