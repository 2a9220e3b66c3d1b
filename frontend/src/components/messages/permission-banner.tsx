import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/messages/use-notification-permission';
import { Banner } from '../ui';

/** Explains notifications before the device asks. With `explainRefusal` it also says when they are off. */
export function PermissionBanner({
  explainRefusal,
}: {
  explainRefusal?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { permission, ask, openSettings } = useNotificationPermission();
  if (permission === 'denied' && explainRefusal) {
    return (
      <Banner
        tone="neutral"
        icon="bell-off-outline"
        message={t('messages.permission.refused')}
        action={
          openSettings && {
            label: t('messages.permission.openSettings'),
            onPress: openSettings,
          }
        }
      />
    );
  }
  if (permission !== 'undetermined') return null;
  return (
    <Banner
      icon="bell-outline"
      message={t('messages.permission.offer')}
      action={{ label: t('messages.permission.turnOn'), onPress: () => ask() }}
    />
  );
}
