import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readable, spacing } from '../../styles';
import { BackButton } from './header';
import { Row } from './layout';
import { Text } from './text';

interface PictureBar {
  /** How far the page scrolls before the picture has gone. */
  offset: number;
  title: string;
  actions: ReactNode;
}

interface Pinning {
  pinned: boolean;
  offer: (bar: PictureBar | null) => void;
}

/** Lets a `PictureHeader` hand its buttons to the `Screen`, which pins them once the picture has scrolled away. */
export const PinningContext = createContext<Pinning>({
  pinned: false,
  offer: () => {},
});

function PinnedBar({ title, actions }: PictureBar): ReactElement {
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="xs" style={styles.content}>
        <BackButton />
        <Text
          aria-hidden
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        <Row>{actions}</Row>
      </Row>
    </View>
  );
}

export function usePinnedBar(): {
  pinning: Pinning;
  scrollProps: ScrollViewProps;
  bar: ReactElement | null;
} {
  // Held outside state until it is needed, so that an offer doesn't draw the screen again.
  const offered = useRef<PictureBar | null>(null);
  const scrolled = useRef(0);
  const [shown, setShown] = useState<PictureBar | null>(null);
  const offer = useCallback((bar: PictureBar | null) => {
    offered.current = bar;
    setShown(bar && scrolled.current > bar.offset ? bar : null);
  }, []);
  const pinned = shown !== null;
  return {
    pinning: useMemo(() => ({ pinned, offer }), [pinned, offer]),
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y;
        offer(offered.current);
      },
    },
    bar: shown && <PinnedBar {...shown} />,
  };
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: {
    ...readable,
    minHeight: 56,
    paddingLeft: 6,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
