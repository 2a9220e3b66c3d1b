import { useLanguageSync } from '../../hooks/account/use-account';
import { AccountScreen } from '../../screens/account/account-screen';
import { DeletionScreen } from '../../screens/account/deletion-screen';
import { NotificationSettingsScreen } from '../../screens/account/notification-settings-screen';
import { ProfileScreen } from '../../screens/account/profile-screen';
import type { Area, Tab } from '../area';
import { staffScreen } from '../staff-screen';

export type AccountParams = {
  Profile: undefined;
  NotificationSettings: undefined;
  Deletion: undefined;
  StaffDeletions: undefined;
};

export const accountTab: Tab = { screen: AccountScreen };

export const accountArea: Area<AccountParams> = {
  routes: {
    Profile: {
      path: 'account/profile',
      access: 'signed-in',
      screen: ProfileScreen,
    },
    NotificationSettings: {
      path: 'account/notifications',
      access: 'signed-in',
      screen: NotificationSettingsScreen,
    },
    Deletion: {
      path: 'account/deletion',
      access: 'signed-in',
      screen: DeletionScreen,
    },
    StaffDeletions: {
      path: 'staff/deletions',
      access: 'agent',
      screen: staffScreen('DeletionRequestsScreen'),
    },
  },
  useBackground: useLanguageSync,
};
