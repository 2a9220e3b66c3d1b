import {
  getPathFromState,
  getStateFromPath,
  LinkingContext,
  type LinkingOptions,
  type ParamListBase,
  type Route,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';

type Routes = ReactNavigation.RootParamList;

export type TabName = 'Home' | 'Trips' | 'Messages' | 'Articles' | 'Account';

// One object, so that what is worked out from it is not worked out again at each drawing.
const NO_PARAMS = {};

/** The current screen's params, typed by its route name: `useParams<'Trip'>()`. */
export function useParams<Name extends keyof Routes>(): NonNullable<
  Routes[Name]
> {
  return (useRoute().params ?? NO_PARAMS) as NonNullable<Routes[Name]>;
}

/** Opens a tab from anywhere, closing the screens above the tabs. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useNavigation();
  return useCallback(
    (tab) => navigation.dispatch(StackActions.popTo('Tabs', { screen: tab })),
    [navigation],
  );
}

/** The console's screen whose address is nearest above this one's: a product's is the list of products. */
function screenAbove(
  { name, params }: Route<string>,
  config: LinkingOptions<ParamListBase>['config'],
): Pick<Route<string>, 'name' | 'params'> | undefined {
  const [path] = getPathFromState({ routes: [{ name, params }] }, config).split(
    '?',
  );
  const parts = path.split('/');
  while (parts.pop() !== undefined && parts.includes('staff')) {
    const above = getStateFromPath(parts.join('/'), config)?.routes.at(-1);
    if (above) return above;
  }
  return undefined;
}

/** Goes back, or to Home when no screen lies beneath. After a reload or a link, the console goes up a level. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const config = useContext(LinkingContext).options?.config;
  return useCallback(() => {
    const [first, second, ...rest] = navigation.getState()?.routes ?? [];
    const above =
      first?.name === 'Tabs' &&
      second &&
      rest.length === 0 &&
      screenAbove(second, config);
    if (above)
      navigation.dispatch(StackActions.replace(above.name, above.params));
    else if (navigation.canGoBack()) navigation.goBack();
    else openTab('Home');
  }, [navigation, openTab, config]);
}
