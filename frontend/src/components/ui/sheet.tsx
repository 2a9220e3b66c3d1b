import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../styles';
import { isSecondTap } from './double-tap';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Full height whatever it holds, so that it doesn't jump as a list is filtered. */
  tall?: boolean;
}

/** Sits at the foot of a phone, and in the middle of a wide window. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  tall,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width > sizes.readableWidth;
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, centred && styles.centred]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            if (!isSecondTap(event)) onClose();
          }}
        />
        <View
          style={[
            styles.sheet,
            {
              marginTop: insets.top + spacing.xl,
              paddingBottom: insets.bottom,
            },
            tall && styles.tall,
            centred && styles.dialog,
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text
              variant="heading"
              role="heading"
              aria-level={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.background,
  },
  tall: { flexGrow: 1 },
  dialog: {
    width: 520,
    maxHeight: 760,
    marginBottom: spacing.xl,
    borderRadius: radius.lg,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { paddingVertical: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    gap: spacing.sm,
  },
});
