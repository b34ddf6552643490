import {
  Component,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { WallAddress } from '../../api/wall';
import { colors } from '../../theme';
import { wallStage } from '../../theme/wall';
import { followWall, type WallState } from './followWall';
import { keepAwake } from './keepAwake';
import { Notice } from './Notice';
import { followReleases, reloadWhenServed } from './reloading';
import { WallBoard } from './WallBoard';

function readAddress(): WallAddress {
  return {
    server: location.origin,
    teamId: new URLSearchParams(location.search).get('team') || 'none',
    token: location.hash.slice(1),
  };
}

/** A newer server's reply may be one that this release cannot draw. */
class ReloadOnFailure extends Component<{
  fallback: ReactNode;
  children: ReactNode;
}> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(): void {
    void reloadWhenServed();
  }

  render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}

/** A team's board for a screen that nobody touches. */
export function WallScreen(): ReactElement {
  const { t } = useTranslation();
  const [wall] = useState(readAddress);
  const [state, setState] = useState<WallState>({ status: 'connecting' });
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    const stop = new AbortController();
    followWall(wall, setState, stop.signal);
    followReleases(stop.signal);
    keepAwake(stop.signal);
    return () => stop.abort();
  }, [wall]);

  const isPortrait = height > width;
  const least = wallStage[isPortrait ? 'portrait' : 'landscape'];
  const scale = Math.min(width / least.width, height / least.height) || 1;
  const size = { width: width / scale, height: height / scale };
  const connecting = (
    <Notice title={t('wall.connecting')} hint={t('wall.connectingHint')} />
  );

  return (
    <View style={styles.window}>
      <View style={[styles.stage, size, { transform: [{ scale }] }]}>
        {'board' in state ? (
          <ReloadOnFailure fallback={connecting}>
            <WallBoard
              wall={wall}
              board={state.board}
              outOfDateSince={
                state.status === 'outOfDate' ? state.heardAt : undefined
              }
              height={size.height}
              isPortrait={isPortrait}
            />
          </ReloadOnFailure>
        ) : state.status === 'dark' ? (
          <Notice dark title={t('wall.dark')} hint={t('wall.darkHint')} />
        ) : (
          connecting
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  stage: {
    position: 'absolute',
    transformOrigin: 'top left',
    backgroundColor: colors.page,
  },
});
