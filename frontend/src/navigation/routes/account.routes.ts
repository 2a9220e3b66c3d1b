import type { Area, Tab } from '../area';
import { UnbuiltScreen } from '../unbuilt-screen';

export type AccountParams = {
  StaffDeletions: undefined;
};

export const accountTab: Tab = { screen: UnbuiltScreen };

export const accountArea: Area<AccountParams> = {
  routes: {
    StaffDeletions: {
      path: 'staff/deletions',
      access: 'agent',
      screen: UnbuiltScreen,
    },
  },
};
