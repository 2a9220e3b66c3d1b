import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { warnBeforeClosing } from '../services/device/close-warning';

/** Asks before a screen with unsaved changes closes. Call what it returns to leave unasked, as after a save. */
export function useUnsavedGuard(
  unsaved: boolean,
  mayDiscard: () => Promise<boolean>,
): () => void {
  const navigation = useNavigation();
  const guarding = useRef(unsaved);
  useEffect(() => {
    guarding.current = unsaved;
  }, [unsaved]);

  useEffect(() => warnBeforeClosing(() => guarding.current), []);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!guarding.current) return;
        event.preventDefault();
        void mayDiscard().then(
          (discard) => discard && navigation.dispatch(event.data.action),
        );
      }),
    [navigation, mayDiscard],
  );

  return useCallback(() => {
    guarding.current = false;
  }, []);
}
