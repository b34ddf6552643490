import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Point } from '../../helpers/media/marks';

type Handlers = {
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
  onEnd?: () => void;
};

/** Props for a view without pressable children. Points are measured from where it was at the start. */
export function useDrag({ onStart, onMove, onEnd }: Handlers): ViewProps {
  const origin = useRef<Point>({ x: 0, y: 0 });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: touch }: GestureResponderEvent) {
      // Android's `locationX` jumps once the finger leaves the view.
      origin.current = {
        x: touch.pageX - touch.locationX,
        y: touch.pageY - touch.locationY,
      };
      onStart({ x: touch.locationX, y: touch.locationY });
      // Keeps a native scroll view from taking the drag.
      return true;
    },
    onResponderMove({ nativeEvent: touch }: GestureResponderEvent) {
      const { x, y } = origin.current;
      onMove({ x: touch.pageX - x, y: touch.pageY - y });
    },
    onResponderRelease: onEnd,
  };
}
