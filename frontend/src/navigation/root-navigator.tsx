import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ExpiredBanner } from '../components/sign-in/expired-banner';
import { AfterFirstFrame, SessionBannerContext } from '../components/ui';
import { useFreshUser } from '../hooks/account/use-fresh-user';
import { useSessionUpkeep } from '../hooks/account/use-session-upkeep';
import { noteScreens, restoreScreens } from '../services/device/outside-page';
import { useSession } from '../stores/session.store';
import { colors } from '../styles';
import { Gate } from './gate';
import { linking } from './linking';
import { Stack } from './navigators';
import { AREAS, type RootParams, ROUTES } from './routes';
import { Tabs } from './tabs';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    primary: colors.primary,
    text: colors.text,
  },
};

const SCREEN_OPTIONS = { headerShown: false };

// Made once, since a screen is drawn again whenever its function changes.
const SCREENS = Object.entries(ROUTES).map(
  ([name, { access, screen: Content }]) => (
    <Stack.Screen key={name} name={name}>
      {() => (
        <Gate access={access}>
          <Content />
        </Gate>
      )}
    </Stack.Screen>
  ),
);

const SESSION_BANNER = <ExpiredBanner />;

function Background({ useWork }: { useWork: () => void }): null {
  useWork();
  return null;
}

const BACKGROUND = [
  useFreshUser,
  useSessionUpkeep,
  ...AREAS.map((area) => area.useBackground),
].map(
  (useWork, index) => useWork && <Background key={index} useWork={useWork} />,
);

export function RootNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootParams>();
  const [initialState] = useState(restoreScreens);
  const [ready, setReady] = useState(false);

  useEffect(
    () =>
      useSession.subscribe(({ status, note }, before) => {
        if (!navigation.isReady()) return;
        const route = ROUTES[navigation.getCurrentRoute()?.name ?? ''];
        const hasExpired =
          status === 'expired' && before.status === 'signed-in';
        // A screen that needs an account shows the note by itself.
        const isNoteHidden =
          note && !before.note && (route?.access ?? 'public') === 'public';
        if (isNoteHidden || (hasExpired && !route?.uninterrupted))
          navigation.navigate('SignIn');
      }),
    [navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={noteScreens}
      onReady={() => {
        noteScreens(navigation.getRootState());
        setReady(true);
      }}
    >
      <SessionBannerContext value={SESSION_BANNER}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {SCREENS}
        </Stack.Navigator>
      </SessionBannerContext>
      {ready && <AfterFirstFrame>{BACKGROUND}</AfterFirstFrame>}
    </NavigationContainer>
  );
}
