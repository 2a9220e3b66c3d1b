import { useMemo, useState } from 'react';
import {
  Animated,
  type GestureResponderHandlers,
  PanResponder,
} from 'react-native';

const STARTS_AT = 12;
const TURNS_AT = 60;

/** Follows a sideways drag, and reports a long one: 1 for the next page, -1 for the one before. */
export function useSwipe(onSwipe: (step: 1 | -1) => void): {
  handlers: GestureResponderHandlers;
  offset: Animated.Value;
} {
  const [offset] = useState(() => new Animated.Value(0));
  const handlers = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dx }) => offset.setValue(dx / 2),
        onPanResponderRelease: (_, { dx }) => {
          offset.setValue(0);
          if (Math.abs(dx) >= TURNS_AT) onSwipe(dx < 0 ? 1 : -1);
        },
        onPanResponderTerminate: () => offset.setValue(0),
      }).panHandlers,
    [offset, onSwipe],
  );
  return { handlers, offset };
}
