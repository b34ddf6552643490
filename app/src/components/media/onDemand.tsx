import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Button } from '../Button';
import { StageNote, TopBar } from './Stage';

/**
 * The content of a `FullScreen`, fetched when it first shows. Unlike `lazy`, it can try again
 * after a lost connection, and leaves the screen below it standing.
 */
export function onDemand<Props extends { onClose: () => void }>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function OnDemand(props: Props): ReactElement {
    const { t } = useTranslation();
    const [loaded, setLoaded] = useState<{ Part: ComponentType<Props> }>();
    const [hasFailed, setFailed] = useState(false);

    useEffect(() => {
      if (hasFailed) return;
      load().then(
        (Part) => setLoaded({ Part }),
        () => setFailed(true),
      );
    }, [hasFailed]);

    if (loaded) return <loaded.Part {...props} />;
    return (
      <>
        <TopBar onClose={props.onClose} />
        <View style={styles.space}>
          {hasFailed ? (
            <StageNote message={t('media.notLoaded')}>
              <Button
                label={t('common.retry')}
                onPress={() => setFailed(false)}
              />
            </StageNote>
          ) : (
            <ActivityIndicator
              size="large"
              color={colors.onDark}
              aria-label={t('common.loading')}
            />
          )}
        </View>
      </>
    );
  };
}

const styles = StyleSheet.create({
  space: { flex: 1, justifyContent: 'center' },
});
