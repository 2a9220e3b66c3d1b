import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';

type Routes = ReactNavigation.RootParamList;

export type TabName = 'Home' | 'Trips' | 'Messages' | 'Articles' | 'Account';

/** The current screen's params, typed by its route name: `useParams<'Trip'>()`. */
export function useParams<Name extends keyof Routes>(): NonNullable<
  Routes[Name]
> {
  return (useRoute().params ?? {}) as NonNullable<Routes[Name]>;
}

/** Opens a tab from anywhere, closing the screens above the tabs. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useNavigation();
  return useCallback(
    (tab) => navigation.dispatch(StackActions.popTo('Tabs', { screen: tab })),
    [navigation],
  );
}

/** Goes back, or to Home when no screen lies beneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : openTab('Home')),
    [navigation, openTab],
  );
}
