import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { BesideKeyboard } from '../keyboard';
import { Overlay } from '../Overlay';
import { useCloseOnLeave } from '../useCloseOnLeave';
import { FullScreenBand } from './fullScreenBand';
import { useBrowserBack } from './useBrowserBack';

type Props = { label: string; onBack: () => void; children: ReactNode };

/** The dark page of the camera and the viewer, over the screen that opened it. */
export function FullScreen({ label, onBack, children }: Props): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const band = useContext(FullScreenBand);
  useBrowserBack(onBack);
  useCloseOnLeave(onBack);

  return (
    <Overlay label={label} onBack={onBack}>
      <BesideKeyboard style={styles.page}>
        <View
          style={[
            styles.page,
            {
              paddingTop: top,
              paddingRight: right,
              paddingBottom: bottom,
              paddingLeft: left,
            },
          ]}
        >
          {band}
          {children}
        </View>
      </BesideKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
});
