import type { NotificationSettingsDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../components/messages/permission-banner';
import {
  Column,
  ErrorBanner,
  Screen,
  SwitchRow,
  Text,
} from '../../components/ui';
import {
  useAccountChange,
  useSwitchesUnderWay,
} from '../../hooks/account/use-account';
import { useFreshUser } from '../../hooks/account/use-fresh-user';
import { updateMe } from '../../services/session-service';
import { useSession } from '../../stores/session.store';

const KINDS: (keyof NotificationSettingsDto)[] = [
  'bookings',
  'messages',
  'itinerary',
  'reminders',
];

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const saved = useSession((session) => session.user?.notifications);
  useFreshUser({ staleTime: 0 });
  const underWay = useSwitchesUnderWay();
  const change = useAccountChange(updateMe);
  const shown = saved && { ...saved, ...underWay };
  return (
    <Screen title={t('account.notifications.title')}>
      <Text color="secondaryText">{t('account.notifications.lead')}</Text>
      <PermissionBanner explainRefusal />
      <ErrorBanner error={change.error} />
      <Column gap="sm">
        {shown &&
          KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              label={t(`account.notifications.${kind}`)}
              hint={t(`account.notifications.${kind}Hint`)}
              value={shown[kind]}
              onChange={(on) =>
                change.mutate({ notifications: { [kind]: on } })
              }
            />
          ))}
      </Column>
    </Screen>
  );
}
