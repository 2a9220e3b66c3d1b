import { useNavigation } from '@react-navigation/native';
import type { Role } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingParticulars } from '../../components/account/missing-particulars';
import {
  Column,
  type IconName,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useTicketQueueCount } from '../../hooks/ticketing/use-ticket-queue';
import { useSession } from '../../stores/session.store';

const MENU = [
  {
    group: 'travellers',
    role: 'agent',
    entries: {
      StaffBookings: 'book-search-outline',
      StaffTicketDesk: 'ticket-confirmation-outline',
      StaffInbox: 'inbox-outline',
      StaffNotice: 'bullhorn-outline',
      StaffRuns: 'train-variant',
      StaffRefunds: 'cash-refund',
      StaffReports: 'clipboard-list-outline',
      StaffDelays: 'airplane-clock',
      StaffDeletions: 'account-remove-outline',
    },
  },
  {
    group: 'catalog',
    role: 'agent',
    entries: {
      StaffProducts: 'bag-suitcase-outline',
      StaffLegs: 'train',
      StaffAccommodations: 'bed-outline',
      StaffSheets: 'file-table-outline',
      StaffDestinations: 'map-marker-outline',
      StaffAreas: 'home-city-outline',
    },
  },
  {
    group: 'content',
    role: 'editor',
    entries: {
      StaffArticles: 'newspaper-variant-outline',
      StaffCoupons: 'ticket-percent-outline',
    },
  },
] as const satisfies {
  group: string;
  role: Role;
  entries: Record<string, IconName>;
}[];

type KeysOfEach<Union> = Union extends unknown ? keyof Union : never;
type MenuRoute = KeysOfEach<(typeof MENU)[number]['entries']>;

export function StaffMenuScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSession((session) => session.user);
  const counts: Partial<Record<MenuRoute, string>> = {
    StaffTicketDesk: useTicketQueueCount(),
  };
  return (
    <Screen title={t('staff.title')}>
      {MENU.filter(({ role }) => role === user?.role).map(
        ({ group, entries }) => (
          <Section key={group} title={t(`staff.menuGroups.${group}`)}>
            <Column gap="none">
              {(Object.entries(entries) as [MenuRoute, IconName][]).map(
                ([route, icon]) => (
                  <ListRow
                    key={route}
                    icon={icon}
                    title={t(`staff.menu.${route}.title`)}
                    subtitle={t(`staff.menu.${route}.hint`)}
                    value={counts[route]}
                    onPress={() => navigation.navigate(route)}
                  />
                ),
              )}
            </Column>
          </Section>
        ),
      )}
      <MissingParticulars />
      <Text variant="small" color="secondaryText">
        {t('staff.signedInAs', { email: user?.email })}
      </Text>
    </Screen>
  );
}
