import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import '../../test/render';
import { linking } from './linking';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => 'tabiji://booking/hawaii',
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

const Stack = createStackNavigator();
const Params = ({ route }) => <Text>{route.params?.bookingId}</Text>;

test('the payment page’s return link opens the booking in an app that was killed meanwhile, however slowly it starts', async () => {
  jest.mocked(Linking.getInitialURL).mockReturnValue(new Promise(() => {}));
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove() {} });
  render(
    <NavigationContainer linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Params} />
        <Stack.Screen name="Booking" component={Params} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(await screen.findByText('hawaii')).toBeTruthy();
});
