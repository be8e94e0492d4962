import { useId, useLayoutEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Longer than a double tap, and shorter than it takes to read what has appeared. */
export const DOUBLE_TAP_MS = 500;
/** A finger drifts less than this between two taps, and neighbouring controls are further apart. */
export const DOUBLE_TAP_SLOP = 30;

// Shared by every control, since the second tap may land on another one, on another screen.
let lastTap: { controlId: string; x: number; y: number; at: number } | null =
  null;

/**
 * Tells a press from the second half of a double tap, which would land on whatever the first
 * put under the finger. Only that spot is ignored, so a quick tap elsewhere counts.
 */
export function useDoubleTapGuard(label: string, isToggle: boolean) {
  const controlId = useId();

  // A slow save replaces its button long after the tap, so the wait starts again then.
  useLayoutEffect(
    () => () => {
      if (lastTap?.controlId === controlId) lastTap.at = performance.now();
    },
    [controlId, label],
  );

  return function acceptsPress(event?: GestureResponderEvent): boolean {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A press that no finger made, as from a keyboard, has no position.
    if (x === 0 && y === 0) {
      lastTap = null;
      return true;
    }
    const at = performance.now();
    const isSecondTap =
      lastTap !== null &&
      at - lastTap.at < DOUBLE_TAP_MS &&
      Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_SLOP;
    const isTogglingBack = isToggle && lastTap?.controlId === controlId;
    if (isSecondTap && !isTogglingBack) return false;
    lastTap = { controlId, x, y, at };
    return true;
  };
}
