import type { LinkingOptions } from '@react-navigation/native';
import { launchLink, linkRoot } from '../services/device/app-links';
import { type RootParams, ROUTES } from './routes';
import { TAB_NAMES } from './tabs';

export const linking: LinkingOptions<RootParams> = {
  prefixes: linkRoot.prefixes,
  getInitialURL: launchLink,
  config: {
    path: linkRoot.path,
    // A link opens its screen above the tabs, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: Object.fromEntries(
          TAB_NAMES.map((name) => [name, name.toLowerCase()]),
        ),
      },
      ...Object.fromEntries(
        Object.entries(ROUTES).map(([name, { path, parse }]) => [
          name,
          { path, parse },
        ]),
      ),
    },
  },
};
