import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';

export type TabBarProps = Pick<BottomTabBarProps, 'state' | 'insets'> & {
  navigation: { navigate: (name: string) => void };
};

export const Stack = createStackNavigator();
export const BottomTabs = createBottomTabNavigator();
