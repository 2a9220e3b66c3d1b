import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '../../hooks/use-page-title';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { colors, readable, sizes, spacing } from '../../styles';
import { AfterFirstFrame } from './after-first-frame';
import { OfflineBanner } from './banner';
import { Header, type HeaderProps } from './header';
import { PinningContext, usePinnedBar } from './pinned-bar';

/** What the frame has every screen show about the session. */
export const SessionBannerContext = createContext<ReactNode>(null);

/** Whether the screen is the root of a tab, with the tab bar below it. */
export const InTabContext = createContext(false);

export interface ScreenProps extends Omit<HeaderProps, 'variant'> {
  children: ReactNode;
  /** `none` leaves the top, status bar included, to a `PictureHeader`. Tab roots default to `large`. */
  header?: HeaderProps['variant'] | 'none';
  /** Stays in view below the header. */
  top?: ReactNode;
  /** Comes before the children, and is drawn at once where a tab's children wait a frame. */
  lead?: ReactNode;
  /** Stays in view at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** A margin around the content and a gap between its children. */
  padded?: boolean;
  /** Lets tables and editors spread out at a desk. */
  wide?: boolean;
  /** Replaces the offline banner's text; `null` hides the banner. */
  offlineMessage?: string | null;
  /** The screen tells of an expired session itself, so it needs no banner. */
  invitesSignIn?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of every screen: header, safe areas, keyboard, offline banner and readable width. */
export function Screen({
  children,
  header,
  top,
  lead,
  footer,
  scroll = true,
  padded = scroll && header !== 'none',
  wide,
  offlineMessage,
  invitesSignIn,
  onRefresh,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const inTab = useContext(InTabContext);
  const sessionBanner = useContext(SessionBannerContext);
  const refresh = usePullToRefresh(onRefresh);
  const { pinning, scrollProps, bar } = usePinnedBar();
  usePageTitle(headerProps.title);

  const body = (
    <>
      {lead}
      {inTab ? <AfterFirstFrame>{children}</AfterFirstFrame> : children}
    </>
  );
  const variant = header ?? (inTab ? 'large' : 'bar');
  const column = [styles.readable, wide && styles.wide];
  const content = [column, styles.content, padded && styles.padded];
  const banners = (
    <>
      {offlineMessage !== null && <OfflineBanner message={offlineMessage} />}
      {!invitesSignIn && sessionBanner}
    </>
  );
  return (
    <View style={[styles.screen, { paddingBottom: inTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {variant !== 'none' && (
          <>
            <View
              style={[
                { paddingTop: insets.top },
                variant === 'bar' && !top && styles.ruled,
              ]}
            >
              <View style={column}>
                <Header {...headerProps} variant={variant} />
              </View>
            </View>
            {banners}
          </>
        )}
        {bar}
        {top ? <View style={column}>{top}</View> : null}
        {scroll ? (
          <ScrollView
            {...(variant === 'none' && scrollProps)}
            // Lets a keyboard scroll a page that has nothing to focus.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={content}
            refreshControl={onRefresh && <RefreshControl {...refresh} />}
          >
            <PinningContext value={pinning}>{body}</PinningContext>
          </ScrollView>
        ) : (
          <View style={[content, styles.fill]}>{body}</View>
        )}
        {variant === 'none' && banners}
        {footer ? (
          <View style={styles.footer}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  readable,
  wide: { maxWidth: sizes.wideWidth },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: { flexGrow: 1 },
  padded: { padding: spacing.lg, paddingBottom: spacing.xxl, gap: spacing.xl },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
});
