import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { ToastHost } from '../src/components/ui';
import { i18n } from '../src/services/i18n';
import { queryClient as appQueryClient } from '../src/services/query-client';
import '../src/services/staff/console-words';
import { useSession } from '../src/stores/session.store';

// The default second is too short on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

const Stack = createStackNavigator();
const Elsewhere = () => null;

/**
 * Renders `ui` as the focused screen of a real navigator. `otherRoutes` names the
 * screens it may open; `navigation.getCurrentRoute()` then tells where it went.
 */
export function renderScreen(
  ui,
  { params = undefined, locale = 'en', user = null, otherRoutes = [] } = {},
) {
  void i18n.changeLanguage(locale);
  useSession.setState({
    user,
    token: user && 'test-token',
    status: user ? 'signed-in' : 'guest',
  });
  const navigation = createNavigationContainerRef();
  const { queries, mutations } = appQueryClient.getDefaultOptions();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    },
  });
  const view = render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: 'none' }}
        >
          <Stack.Screen name="Subject" initialParams={params}>
            {() => ui}
          </Stack.Screen>
          {otherRoutes.map((name) => (
            <Stack.Screen key={name} name={name} component={Elsewhere} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </QueryClientProvider>,
  );
  return { ...view, navigation, queryClient };
}
