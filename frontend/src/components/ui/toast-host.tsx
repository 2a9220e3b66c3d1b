import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../stores/toast.store';
import { colors, radius, shadows, spacing } from '../../styles';
import { Text } from './text';

const VISIBLE_MS = 3500;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 96;

export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View
      aria-live="polite"
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {toast && (
        <View style={styles.toast}>
          <Text variant="small" color="inverse">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
});
