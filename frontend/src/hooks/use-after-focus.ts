import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Runs `work` once the next frame is on screen, unless what it returns is called first. */
export function afterNextFrame(work: () => unknown): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(() => work())));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Runs a stable function each time the screen has come into view, so that the tap doesn't wait for it. */
export function useAfterFocus(work: () => unknown): void {
  useFocusEffect(useCallback(() => afterNextFrame(work), [work]));
}
