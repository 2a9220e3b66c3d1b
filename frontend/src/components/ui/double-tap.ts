import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

/** A phone's touch, or a browser's click. A key or a screen reader gives no position. */
interface Tap {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
  timeStamp?: number;
  pointerType?: string;
  detail?: number;
}

let last: { x: number; y: number; at: number; control?: object } | undefined;

/**
 * Whether a tap is the second half of a double tap. That half often lands on whatever the first
 * opened or uncovered. Only a `repeatable` control that took the first half may take it too.
 */
export function isSecondTap(
  event: GestureResponderEvent | undefined,
  repeatable?: object,
): boolean {
  const tap: Tap = event?.nativeEvent ?? {};
  const { pageX: x = 0, pageY: y = 0 } = tap;
  if (x === 0 && y === 0) return false;
  const at = tap.timestamp ?? tap.timeStamp ?? 0;
  const follows =
    tap.pointerType === 'mouse'
      ? (tap.detail ?? 0) > 1
      : last !== undefined &&
        Math.abs(at - last.at) < DOUBLE_TAP_MS &&
        Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_RADIUS;
  if (follows && (!repeatable || repeatable !== last?.control)) return true;
  last = { x, y, at, control: repeatable };
  return false;
}
