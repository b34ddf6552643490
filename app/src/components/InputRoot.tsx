import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { noteActivity } from '../helpers/activity';
import { isShielded } from './tapShield';

type Props = { children: ReactNode };

/** What gestures, the keyboard and the guard against double taps need at the top of the tree. */
export function InputRoot({ children }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {/* Every touch passes here first, also one inside an overlay. */}
        <View
          onStartShouldSetResponderCapture={isShielded}
          onTouchStart={noteActivity}
          style={styles.fill}
        >
          {children}
        </View>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
