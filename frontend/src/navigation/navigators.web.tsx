// A browser has no transitions, gestures or native headers. The phones' navigators would still
// load their code, and draw and measure it at every tap, so these keep only their routers.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles';
import type * as phone from './navigators';

interface Drawable {
  render: () => ReactElement;
}

const FRAME: CSSProperties = {
  position: 'relative',
  flex: 1,
  minHeight: 0,
  // Or the page in front would also cover what follows the navigator, such as a toast.
  isolation: 'isolate',
};
const PAGE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'hidden',
  backgroundColor: colors.background,
};
const IN_FRONT: CSSProperties = { ...PAGE, zIndex: 1 };
const COVERED: CSSProperties = {
  ...PAGE,
  zIndex: 0,
  contentVisibility: 'hidden',
};

interface PageProps {
  screen: Drawable;
  inFront: boolean;
  /** Not drawn until it first comes to the front. */
  lazy?: boolean;
}

/** A covered screen keeps its layout, but is neither painted nor reached by keyboard. */
function Page({ screen, inFront, lazy }: PageProps): ReactElement | null {
  const [drawn, setDrawn] = useState(!lazy);
  if (inFront && !drawn) setDrawn(true);
  if (!drawn) return null;
  return (
    <div
      inert={!inFront}
      aria-hidden={!inFront}
      style={inFront ? IN_FRONT : COVERED}
    >
      {screen.render()}
    </div>
  );
}

interface PagesProps {
  screens: Record<string, Drawable>;
  frontKey: string;
  lazy?: boolean;
}

function Pages({ screens, frontKey, lazy }: PagesProps): ReactElement {
  return (
    <div style={FRAME}>
      {Object.entries(screens).map(([key, screen]) => (
        <Page
          key={key}
          screen={screen}
          inFront={key === frontKey}
          lazy={lazy}
        />
      ))}
    </div>
  );
}

function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, {
    children,
  });
  return render(
    <Pages screens={descriptors} frontKey={state.routes[state.index].key} />,
  );
}

function TabNavigator({
  children,
  tabBar,
}: {
  children: ReactNode;
  tabBar: (props: phone.TabBarProps) => ReactNode;
}): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(
    TabRouter,
    { children },
  );
  const insets = useSafeAreaInsets();
  return render(
    <>
      <Pages
        lazy
        screens={descriptors}
        frontKey={state.routes[state.index].key}
      />
      {tabBar({ state, navigation, insets })}
    </>,
  );
}

export const Stack: typeof phone.Stack =
  createNavigatorFactory(StackNavigator)();
export const BottomTabs: typeof phone.BottomTabs =
  createNavigatorFactory(TabNavigator)();
