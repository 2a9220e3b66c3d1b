import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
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
import { keepPageOpen } from '../../services/device/close-warning';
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
  /** Controls that stay above the content as it scrolls. They take at most half the sheet. */
  controls?: ReactNode;
  /** When this changes, the content starts afresh from its top. */
  page?: string;
  /** A part of the content that is scrolled into view when it is first drawn. */
  opensAt?: RefObject<View | null>;
}

function Content({
  opensAt,
  children,
}: Pick<SheetProps, 'opensAt' | 'children'>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const hasOpened = useRef(false);
  function reveal(): void {
    const part = opensAt?.current;
    if (!part || hasOpened.current) return;
    hasOpened.current = true;
    scroller.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, top, _w, room) =>
        part.measureInWindow((_left, partTop, _width, height) => {
          const below = partTop + height - top - room;
          if (below > 0)
            scroller.current?.scrollTo({
              y: below + room / 3,
              animated: false,
            });
        }),
      );
  }
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={opensAt && reveal}
    >
      {children}
    </ScrollView>
  );
}

/** Whether another screen has opened over the one that this sheet was opened on. */
function useIsCovered(isOpen: boolean): boolean {
  const navigation = useContext(NavigationContext);
  const [isCovered, setCovered] = useState(false);
  useEffect(() => {
    if (!isOpen || !navigation) return;
    const stops = [
      navigation.addListener('blur', () => setCovered(true)),
      navigation.addListener('focus', () => setCovered(false)),
    ];
    return () => {
      stops.forEach((stop) => stop());
      setCovered(false);
    };
  }, [isOpen, navigation]);
  return isCovered;
}

/**
 * Sits at the foot of a phone, and in the middle of a wide window. It steps aside for a screen
 * that opens meanwhile, such as sign-in, and comes back with what its owner has kept.
 */
export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
  tall,
  controls,
  page,
  opensAt,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width > sizes.readableWidth;
  const isCovered = useIsCovered(visible);
  useEffect(() => (visible ? keepPageOpen() : undefined), [visible]);
  if (!visible || isCovered) return null;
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
          {controls ? (
            <ScrollView style={styles.controls}>{controls}</ScrollView>
          ) : null}
          <Content key={page} opensAt={opensAt}>
            {children}
          </Content>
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
  controls: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    gap: spacing.sm,
  },
});
