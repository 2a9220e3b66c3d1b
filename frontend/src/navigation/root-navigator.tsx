import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useEffect, useState } from 'react';
import { noteScreens, restoreScreens } from '../services/device/outside-page';
import { useSession } from '../stores/session.store';
import { colors } from '../styles';
import { Gate } from './gate';
import { linking } from './linking';
import { AREAS, type RootParams, ROUTES } from './routes';
import { Tabs } from './tabs';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    primary: colors.primary,
    text: colors.text,
  },
};

// Without `flex` a screen on the web grows with its content instead of scrolling.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function Background({ useWork }: { useWork: () => void }): null {
  useWork();
  return null;
}

export function RootNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RootParams>();
  const [initialState] = useState(restoreScreens);
  const [ready, setReady] = useState(false);

  useEffect(
    () =>
      useSession.subscribe(({ status }, before) => {
        if (
          status !== 'expired' ||
          before.status !== 'signed-in' ||
          !navigation.isReady()
        )
          return;
        if (!ROUTES[navigation.getCurrentRoute()?.name ?? '']?.uninterrupted)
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
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(ROUTES).map(([name, { access, screen: Content }]) => (
          <Stack.Screen key={name} name={name}>
            {() => (
              <Gate access={access}>
                <Content />
              </Gate>
            )}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      {ready &&
        AREAS.map(
          ({ useBackground }, index) =>
            useBackground && <Background key={index} useWork={useBackground} />,
        )}
    </NavigationContainer>
  );
}
