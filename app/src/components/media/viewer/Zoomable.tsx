import {
  useImperativeHandle,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

export type Zoom = { by: (factor: number) => void };

type Props = {
  ref: Ref<Zoom>;
  /** The shape of the picture inside, which cannot be dragged out of sight. */
  aspectRatio: number;
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
};

/** Pinch or tap twice to zoom, and drag to look around. Unzoomed, a drag is a swipe. */
export function Zoomable({
  ref,
  aspectRatio,
  onSwipe,
  children,
}: Props): ReactElement {
  const space = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const wasPinched = useSharedValue(false);

  /** Keeps the picture's edges outside the frame, or the picture in its middle. */
  function clampOffset(left: number, top: number, zoom: number) {
    'worklet';
    const { width, height } = space.get();
    const shown = Math.min(width, height * aspectRatio) * zoom;
    const reachX = Math.max(0, (shown - width) / 2);
    const reachY = Math.max(0, (shown / aspectRatio - height) / 2);
    return { x: clamp(left, -reachX, reachX), y: clamp(top, -reachY, reachY) };
  }

  /** Whatever is under the point stays there. */
  function zoomAt(factor: number, atX: number, atY: number, glide: boolean) {
    'worklet';
    const { width, height } = space.get();
    const zoom = clamp(scale.get() * factor, 1, MAX_SCALE);
    const change = zoom / scale.get();
    const [fromCentreX, fromCentreY] = [atX - width / 2, atY - height / 2];
    const to = clampOffset(
      fromCentreX - (fromCentreX - x.get()) * change,
      fromCentreY - (fromCentreY - y.get()) * change,
      zoom,
    );
    scale.set(glide ? withTiming(zoom) : zoom);
    x.set(glide ? withTiming(to.x) : to.x);
    y.set(glide ? withTiming(to.y) : to.y);
  }

  useImperativeHandle(ref, () => ({
    by(factor) {
      const { width, height } = space.get();
      zoomAt(factor, width / 2, height / 2, false);
    },
  }));

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      wasPinched.set(true);
      zoomAt(scaleChange, focalX, focalY, false);
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      wasPinched.set(false);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const to = clampOffset(x.get() + changeX, y.get() + changeY, scale.get());
      const isSwipe = scale.get() === 1 && !wasPinched.get();
      x.set(isSwipe ? x.get() + changeX : to.x);
      y.set(to.y);
    },
    onDeactivate: () => {
      'worklet';
      if (scale.get() > 1) return;
      const distance = x.get();
      x.set(withTiming(0));
      if (Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: (tap) => {
      'worklet';
      zoomAt(scale.get() > 1 ? 0 : DOUBLE_TAP_SCALE, tap.x, tap.y, true);
    },
  });

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          space.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View testID="zoomed" style={[styles.content, moved]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
